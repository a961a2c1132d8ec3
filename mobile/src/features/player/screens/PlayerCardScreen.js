import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useBlockActions, useBlockedUserIds } from '../../../queries/moderation/blockQueries.js';
import { usePlayerCardQuery } from '../../../queries/player/playerQueries.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { PlayerCareer, PlayerCareerSkeleton } from '../components/PlayerCareer.js';
import { ProfileMenu } from '../components/ProfileMenu.js';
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

function LockedCard() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('player.cardTitle')} />
      <PageScroll>
        <EmptyState icon="lock" title={t('player.lockedTitle')} message={t('player.lockedMessage')}>
          <RegistrationPrompt />
        </EmptyState>
      </PageScroll>
    </Screen>
  );
}

function CardContent({ card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blockedUserIds = useBlockedUserIds();
  const { unblockUser } = useBlockActions();

  if (!card) {
    return (
      <EmptyState
        icon="account-off-outline"
        title={t('player.unavailableTitle')}
        message={t('player.unavailableMessage')}
        action={{ label: t('player.goBack'), variant: 'secondary', onPress: () => navigation.goBack() }}
      />
    );
  }
  if (blockedUserIds.has(card.userId)) {
    return (
      <EmptyState
        icon="account-cancel"
        title={t('moderation.block.blockedTitle', { name: card.name })}
        message={t('moderation.block.blockedMessage')}
        action={{ label: t('moderation.unblock.button'), variant: 'secondary', onPress: () => unblockUser(card) }}
      />
    );
  }
  return (
    <PlayerCareer card={card}>
      {card.accountType !== 'registered' && <AccountTypeNote accountType={card.accountType} />}
    </PlayerCareer>
  );
}

function UnlockedCard({ playerId, tournamentId }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const query = usePlayerCardQuery({ playerId, tournamentId });
  const { userId, name } = query.data ?? {};
  const isOtherUser = Boolean(userId) && userId !== user.id;
  return (
    <Screen>
      <Header title={t('player.cardTitle')} actions={isOtherUser && <ProfileMenu userId={userId} name={name} />} />
      <QueryState query={query} skeleton={<PlayerCareerSkeleton />}>
        {(card) => (
          <PageScroll onRefresh={query.refetch}>
            <CardContent card={card} />
          </PageScroll>
        )}
      </QueryState>
    </Screen>
  );
}

export function PlayerCardScreen({ route }) {
  const { playerId, tournamentId } = route.params;
  return useSession().user.isGuest ? <LockedCard /> : <UnlockedCard playerId={playerId} tournamentId={tournamentId} />;
}
