import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { PageList } from '../../../components/PageScroll.js';
import { Column } from '../../../components/Stack.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { useMemberSearch } from '../../../queries/member/useMemberSearch.js';
import { useRosterPhotos } from '../../../queries/moderation/rosterPhotoQueries.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { spacing } from '../../../theme/tokens.js';
import { MemberRow } from './MemberRow.js';
import { MemberSearchField } from './MemberSearchField.js';

/** What follows the rows of `result`, from `useMemberSearch`, while more may exist. */
function LoadingFooter({ result }) {
  const { t } = useTranslation();
  if (result.error) {
    return (
      <Banner
        tone="warning"
        icon="account-search-outline"
        title={t('member.search.incomplete')}
        message={getErrorMessage(result.error)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: result.refetch }}
      />
    );
  }
  if (result.isPartial) return <Button variant="text" isLoading label={t('member.search.searching')} />;
  if (!result.hasNextPage) return null;
  return (
    <Button
      variant="link"
      isLoading={result.isLoadingNextPage}
      label={t('common.showMore')}
      onPress={result.loadNextPage}
    />
  );
}

/**
 * The searchable, paged members of `list`, which is one of the lists in `query`, a loaded `useMemberDirectoryQuery`.
 * `header` stands above the search field, `footer` under the rows, and `emptyState` replaces the rows if there are none.
 */
export function MemberList({
  query,
  list,
  excludedUserId,
  header,
  footer,
  emptyState,
  trailingIcon = 'chevron-right',
  onSelect,
}) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [searchText, setSearchText] = useState('');
  const result = useMemberSearch(list, searchText);
  const { tournament, rosterById } = query.data;
  // The photos of `list` stay observed during a search, so that clearing it does not load them again.
  const rosterEntries = [...list.members, ...result.members].map((member) => rosterById.get(member.playerId));
  const { photoUrlsByPlayerId, refetchPhotos } = useRosterPhotos(tournament.id, rosterEntries);
  const isListed = (member) => member.userId !== excludedUserId;
  const members = result.members
    .filter(isListed)
    .map((member) => ({ ...member, photoUrl: photoUrlsByPlayerId.get(member.playerId) }));
  const hasMembers = list.members.some(isListed);
  const noResultsState = result.isPartial ? null : (
    <EmptyState
      icon="account-search-outline"
      title={t('member.search.emptyTitle')}
      message={t('member.search.emptyMessage')}
    />
  );

  return (
    <PageList
      data={members}
      contentContainerStyle={styles.content}
      onRefresh={() => Promise.all([query.refetch(), result.refetch(), refetchPhotos()])}
      onEndReached={() => result.hasNextPage && result.loadNextPage()}
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      renderItem={({ item, index }) => (
        <MemberRow
          member={item}
          directory={query.data}
          isOwnRow={item.userId === userId}
          isFirst={index === 0}
          isLast={index === members.length - 1}
          trailingIcon={trailingIcon}
          onPress={() => onSelect(item)}
        />
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
          {hasMembers && <MemberSearchField value={searchText} onChange={setSearchText} />}
        </Column>
      }
      ListEmptyComponent={hasMembers ? noResultsState : emptyState}
      ListFooterComponent={
        <Column style={styles.footer}>
          <LoadingFooter result={result} />
          {footer}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
