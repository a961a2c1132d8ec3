import { searchMembers } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState.js';
import { PageList } from '../../../components/PageScroll.js';
import { Column } from '../../../components/Stack.js';
import { TextField } from '../../../components/TextField.js';
import { useSession } from '../../../queries/session/SessionContext.js';
import { spacing } from '../../../theme/tokens.js';
import { MemberRow } from './MemberRow.js';

/**
 * A searchable list of `members`. `query` is a loaded `useMemberDirectoryQuery`. `header` stands above the search
 * field, `footer` under the rows, and `emptyState` replaces the rows if there are no `members`.
 */
export function MemberList({ query, members, header, footer, emptyState, trailingIcon = 'chevron-right', onSelect }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [searchText, setSearchText] = useState('');
  const noResultsState = (
    <EmptyState
      icon="account-search-outline"
      title={t('member.search.emptyTitle')}
      message={t('member.search.emptyMessage')}
      action={{ label: t('member.search.clear'), variant: 'secondary', onPress: () => setSearchText('') }}
    />
  );

  return (
    <PageList
      data={searchMembers(members, searchText)}
      onRefresh={query.refetch}
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      renderItem={({ item }) => (
        <MemberRow
          member={item}
          directory={query.data}
          isOwnRow={item.userId === userId}
          trailingIcon={trailingIcon}
          onPress={() => onSelect(item)}
        />
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
          {members.length > 0 && (
            <TextField
              label={t('member.search.label')}
              icon="magnify"
              value={searchText}
              onChangeText={setSearchText}
              autoCorrect={false}
              returnKeyType="search"
            />
          )}
        </Column>
      }
      ListEmptyComponent={members.length > 0 ? noResultsState : emptyState}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.xs } });
