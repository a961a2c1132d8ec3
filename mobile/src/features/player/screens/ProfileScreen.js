import { getDisplayName } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { PlayerCard } from '../../../components/football/PlayerCard.js';
import { GuestStatsNote } from '../../../components/GuestStatsNote.js';
import { RootHeader } from '../../../components/Header.js';
import { IconButton } from '../../../components/IconButton.js';
import { ListRow } from '../../../components/ListRow.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useOwnPlayerCardQuery } from '../../../queries/player/playerQueries.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { PlayerCareer, PlayerCareerSkeleton } from '../components/PlayerCareer.js';
import { RegistrationPrompt } from '../components/RegistrationPrompt.js';

function GuestProfile({ user, query }) {
  return (
    <PageScroll onRefresh={query.refetch}>
      <PlayerCard name={getDisplayName(user)} isLocked />
      <RegistrationPrompt />
      <GuestStatsNote totals={query.data?.totals} />
    </PageScroll>
  );
}

function RegisteredProfile({ user, query }) {
  const { t } = useTranslation();
  return (
    <QueryState query={query} skeleton={<PlayerCareerSkeleton />}>
      {(card) => (
        <PageScroll onRefresh={query.refetch}>
          <PlayerCareer card={{ ...card, name: getDisplayName(user), photoUrl: user.photoUrl }}>
            {card.tournaments.length === 0 && (
              <Card variant="inset">
                <ListRow icon="tshirt-crew-outline" title={t('player.emptyTitle')} caption={t('player.emptyMessage')} />
              </Card>
            )}
          </PlayerCareer>
        </PageScroll>
      )}
    </QueryState>
  );
}

export function ProfileScreen({ navigation, headerActions }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const query = useOwnPlayerCardQuery();
  return (
    <Screen>
      <RootHeader
        title={t('tabs.profile')}
        actions={
          <>
            {headerActions}
            <IconButton
              icon="pencil-outline"
              label={t('player.edit.title')}
              onPress={() => navigation.navigate('EditProfile')}
            />
            <IconButton
              icon="cog-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      {user.isGuest ? <GuestProfile user={user} query={query} /> : <RegisteredProfile user={user} query={query} />}
    </Screen>
  );
}
