import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Avatar } from '../../../components/Avatar.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { ListRow } from '../../../components/ListRow.js';
import { PageList } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useIsTextLarge } from '../../../components/useIsTextLarge.js';
import { formatDay } from '../../../i18n/formatDates.js';
import { useBlockActions, useBlockedUsersQuery } from '../../../queries/moderation/blockQueries.js';
import { NARROW_WIDTH, spacing } from '../../../theme/tokens.js';

function BlockedUserRow({ block }) {
  const { t } = useTranslation();
  const { unblockUser } = useBlockActions();
  const isTextLarge = useIsTextLarge();
  const hasAvatar = useWindowDimensions().width >= NARROW_WIDTH && !isTextLarge;
  const name = block.name ?? t('moderation.blockedUsers.unknownName');
  return (
    <Card padding="md">
      <Row gap="sm" justify="flex-end" isWrapped>
        <ListRow
          leading={hasAvatar && <Avatar id={block.playerId ?? block.blockedId} name={block.name} />}
          title={name}
          caption={
            block.isWaiting
              ? t('moderation.blockedUsers.waiting')
              : t('moderation.blockedUsers.since', { day: formatDay(block.createdAt) })
          }
          style={[styles.identity, isTextLarge && styles.fullWidth]}
        />
        <Button
          label={t('moderation.unblock.button')}
          aria-label={t('moderation.unblock.action', { name })}
          variant="link"
          onPress={() => unblockUser({ userId: block.blockedId, name })}
        />
      </Row>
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
                <Text variant="detail" color="textSecondary" style={styles.explanation}>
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

const styles = StyleSheet.create({
  identity: { flexGrow: 1, flexBasis: 0, minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  fullWidth: { flexBasis: '100%' },
  explanation: { marginBottom: spacing.sm },
});
