import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { PageList } from '../../../components/PageScroll.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Column } from '../../../components/Stack.js';
import { LEADERBOARD_CATEGORIES } from '../../../queries/tournament/useLeaderboardQuery.js';
import { spacing } from '../../../theme/tokens.js';
import { buildLeaders } from '../buildLeaders.js';
import { LeaderRow } from './LeaderRow.js';
import { Podium, PODIUM_SIZE } from './Podium.js';

const CATEGORY_ICONS = { goals: 'soccer', appearances: 'tshirt-crew-outline', cards: 'cards-outline' };

/** `rows`, `teamsById` and `hasNextPage` are the data of `useLeaderboardQuery`. */
export function Leaderboard({
  rows,
  teamsById,
  hasNextPage,
  category,
  hasError,
  onCategoryChange,
  onLoadNextPage,
  onPlayerPress,
  onRefresh,
}) {
  const { t } = useTranslation();
  // Cards earn no podium, and neither does a first place that more players share than it could hold.
  const hasPodium = category !== 'cards' && rows.length > 0 && rows[PODIUM_SIZE]?.rank !== 1;
  const podiumLeaders = buildLeaders({ category, rows: rows.slice(0, PODIUM_SIZE), teamsById });
  const listedLeaders = buildLeaders({ category, rows: hasPodium ? rows.slice(PODIUM_SIZE) : rows, teamsById });
  const isPageLoaded = rows.every(({ entry }) => entry !== undefined);
  const hasMoreButton = hasNextPage && (isPageLoaded || !hasError);
  const options = LEADERBOARD_CATEGORIES.map((value) => ({ value, label: t(`tournament.stats.${value}.title`) }));

  return (
    <PageList
      data={listedLeaders}
      keyExtractor={(leader) => leader.playerId}
      renderItem={({ item, index }) => (
        <LeaderRow
          leader={item}
          category={category}
          isFirst={index === 0}
          isLast={index === listedLeaders.length - 1}
          onPress={onPlayerPress}
        />
      )}
      onRefresh={onRefresh}
      onEndReached={() => hasNextPage && isPageLoaded && onLoadNextPage()}
      onEndReachedThreshold={0.2}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <SegmentedControl options={options} value={category} onChange={onCategoryChange} />
          {hasPodium && <Podium leaders={podiumLeaders} category={category} onPress={onPlayerPress} />}
        </Column>
      }
      ListFooterComponent={
        hasMoreButton ? (
          <Column style={styles.footer}>
            <Button variant="link" isLoading={!isPageLoaded} label={t('common.showMore')} onPress={onLoadNextPage} />
          </Column>
        ) : null
      }
      ListEmptyComponent={
        rows.length > 0 ? null : (
          <EmptyState
            icon={CATEGORY_ICONS[category]}
            title={t(`tournament.stats.${category}.emptyTitle`)}
            message={t(`tournament.stats.${category}.emptyMessage`)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
