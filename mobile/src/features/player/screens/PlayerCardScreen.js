import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { usePlayerCardQuery } from '../../../queries/player/playerQueries.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { PlayerCareer, PlayerCareerSkeleton } from '../components/PlayerCareer.js';
import { RegistrationPrompt } from '../components/RegistrationPrompt.js';

function AccountTypeNote({ accountType }) {
  const { t } = useTranslation();
  return (
    <Card variant="inset">
      <ListRow
        icon="information-outline"
        title={t(`player.accountTypes.${accountType}.title`)}
        caption={t(`player.accountTypes.${accountType}.message`)}
      />
    </Card>
  );
}

function LockedContent() {
  const { t } = useTranslation();
  return (
    <PageScroll>
      <EmptyState icon="lock" title={t('player.lockedTitle')} message={t('player.lockedMessage')}>
        <RegistrationPrompt />
      </EmptyState>
    </PageScroll>
  );
}

function CardContent({ playerId, tournamentId, onBack }) {
  const { t } = useTranslation();
  const query = usePlayerCardQuery({ playerId, tournamentId });
  return (
    <QueryState query={query} skeleton={<PlayerCareerSkeleton />}>
      {(card) => (
        <PageScroll onRefresh={query.refetch}>
          {card ? (
            <PlayerCareer card={card}>
              {card.accountType !== 'registered' && <AccountTypeNote accountType={card.accountType} />}
            </PlayerCareer>
          ) : (
            <EmptyState
              icon="account-off-outline"
              title={t('player.unavailableTitle')}
              message={t('player.unavailableMessage')}
              action={{ label: t('player.goBack'), variant: 'secondary', onPress: onBack }}
            />
          )}
        </PageScroll>
      )}
    </QueryState>
  );
}

export function PlayerCardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { playerId, tournamentId } = route.params;
  return (
    <Screen>
      <Header title={t('player.cardTitle')} />
      {user.isGuest ? (
        <LockedContent />
      ) : (
        <CardContent playerId={playerId} tournamentId={tournamentId} onBack={() => navigation.goBack()} />
      )}
    </Screen>
  );
}
