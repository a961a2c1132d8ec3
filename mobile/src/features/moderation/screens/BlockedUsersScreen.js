import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { PageList } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { Text } from '../../../components/Text.js';
import { formatDay } from '../../../i18n/formatDates.js';
import { useBlockActions, useBlockedUsersQuery } from '../../../queries/moderation/blockQueries.js';

function BlockedUserRow({ block }) {
  const { t } = useTranslation();
  const { unblockUser } = useBlockActions();
  const name = block.name ?? t('moderation.blockedUsers.unknownName');
  return (
    <Card>
      <ListRow
        leading={<Avatar id={block.playerId ?? block.blockedId} name={block.name} />}
        title={name}
        caption={
          block.isWaiting
            ? t('moderation.blockedUsers.waiting')
            : t('moderation.blockedUsers.since', { day: formatDay(block.createdAt) })
        }
        trailing={
          <Button
            label={t('moderation.unblock.button')}
            aria-label={t('moderation.unblock.action', { name })}
            variant="secondary"
            isCompact
            onPress={() => unblockUser({ userId: block.blockedId, name })}
          />
        }
      />
    </Card>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlockedUsersQuery();
  return (
    <Screen>
      <Header title={t('moderation.blockedUsers.title')} />
      <QueryState query={query}>
        {(blocks) => (
          <PageList
            data={blocks}
            keyExtractor={(block) => block.blockedId}
            renderItem={({ item }) => <BlockedUserRow block={item} />}
            onRefresh={query.refetch}
            ListHeaderComponent={
              blocks.length > 0 ? (
                <Text variant="detail" color="textSecondary">
                  {t('moderation.block.message')}
                </Text>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icon="account-heart"
                title={t('moderation.blockedUsers.emptyTitle')}
                message={t('moderation.blockedUsers.emptyMessage')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
