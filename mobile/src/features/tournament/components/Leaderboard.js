import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState.js';
import { PageList } from '../../../components/PageScroll.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Column } from '../../../components/Stack.js';
import { spacing } from '../../../theme/tokens.js';
import { buildLeaders } from '../buildLeaders.js';
import { LeaderRow } from './LeaderRow.js';
import { Podium, PODIUM_SIZE } from './Podium.js';

const CATEGORY_ICONS = { goals: 'soccer', appearances: 'tshirt-crew-outline', cards: 'cards-outline' };

export function Leaderboard({ playerRows, rosterById, teamsById, onPlayerPress, onRefresh }) {
  const { t } = useTranslation();
  const [category, setCategory] = useState('goals');
  const leaders = buildLeaders({ category, playerRows, rosterById, teamsById });
  // Cards earn no podium, and neither does a first place that more players share than it could hold.
  const hasPodium = category !== 'cards' && leaders.length > 0 && leaders[PODIUM_SIZE]?.rank !== 1;
  const listedLeaders = hasPodium ? leaders.slice(PODIUM_SIZE) : leaders;
  const options = Object.keys(CATEGORY_ICONS).map((value) => ({ value, label: t(`tournament.stats.${value}.title`) }));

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
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <SegmentedControl options={options} value={category} onChange={setCategory} />
          {hasPodium && <Podium leaders={leaders.slice(0, PODIUM_SIZE)} category={category} onPress={onPlayerPress} />}
        </Column>
      }
      ListEmptyComponent={
        hasPodium ? null : (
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

const styles = StyleSheet.create({ content: { gap: 0 }, header: { marginBottom: spacing.md } });
