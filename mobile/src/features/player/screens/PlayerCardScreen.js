import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useBlockedUserIds, useBlockedUsersQuery } from '../../../queries/moderation/blockQueries.js';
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

function BlockedCard({ name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="account-cancel"
      title={t('moderation.block.blockedTitle', { name })}
      message={t('moderation.block.blockedMessage')}
      action={{
        label: t('moderation.blockedUsers.title'),
        variant: 'secondary',
        onPress: () => navigation.navigate('BlockedUsers'),
      }}
    />
  );
}

/** The server gives no reason for withholding a card, so only the user's own blocks can explain it. */
function WithheldCard({ playerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: blocks, error } = useBlockedUsersQuery();
  if (!blocks && !error) return <PlayerCareerSkeleton />;
  const block = blocks?.find((candidate) => candidate.playerId === playerId);
  if (block) return <BlockedCard name={block.name} />;
  return (
    <EmptyState
      icon="account-off-outline"
      title={t('player.unavailableTitle')}
      message={t('player.unavailableMessage')}
      action={{ label: t('player.goBack'), variant: 'secondary', onPress: () => navigation.goBack() }}
    />
  );
}

function CardContent({ card }) {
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
  const blockedUserIds = useBlockedUserIds();
  // Once a block reaches the server, it withholds the card, and with it the user's id and name.
  const [lastCard, setLastCard] = useState(null);
  if (query.data && query.data !== lastCard) setLastCard(query.data);
  const { userId, name } = query.data ?? {};
  const isOtherUser = Boolean(userId) && userId !== user.id;

  function renderCard(card) {
    if (blockedUserIds.has(lastCard?.userId)) return <BlockedCard name={lastCard.name} />;
    return card ? <CardContent card={card} /> : <WithheldCard playerId={playerId} />;
  }

  return (
    <Screen>
      <Header title={t('player.cardTitle')} actions={isOtherUser && <ProfileMenu userId={userId} name={name} />} />
      <QueryState query={query} skeleton={<PlayerCareerSkeleton />}>
        {(card) => <PageScroll onRefresh={query.refetch}>{renderCard(card)}</PageScroll>}
      </QueryState>
    </Screen>
  );
}

export function PlayerCardScreen({ route }) {
  const { playerId, tournamentId } = route.params;
  return useSession().user.isGuest ? (
    <LockedCard />
  ) : (
    <UnlockedCard key={playerId} playerId={playerId} tournamentId={tournamentId} />
  );
}
