import { computeStandings, getChampionId } from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner.js';
import { ChampionCard } from '../../../components/football/ChampionCard.js';
import { StandingsTable } from '../../../components/football/StandingsTable.js';
import { Icon } from '../../../components/Icon.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { spacing } from '../../../theme/tokens.js';
import { StandingsRowDetails } from './StandingsRowDetails.js';

export function LeagueStandings({ tournamentId, standingsRows, matches, teamsById, myTeamId, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasResults = standingsRows.some((row) => row.matchCount > 0);
  // The stored table can lag behind the team list, which changes only before the first result.
  const rows = hasResults
    ? standingsRows.filter((row) => teamsById.has(row.teamId))
    : computeStandings({ teams: [...teamsById.values()], matches: [], events: [] });
  const championId = getChampionId({ matches, standingsRows: rows });
  // `undefined` until the first tap, and `null` when the user has collapsed every row.
  const [pickedTeamId, setPickedTeamId] = useState();
  const expandedTeamId = pickedTeamId === undefined && hasResults ? myTeamId : pickedTeamId;

  return (
    <PageScroll gap="md" onRefresh={onRefresh} contentContainerStyle={styles.content}>
      {championId && <ChampionCard team={teamsById.get(championId)} />}
      {!hasResults && <Banner icon="whistle-outline" title={t('tournament.standings.noResults')} />}
      {matches.some((match) => match.isWaiting) && (
        <Banner tone="warning" icon="clock-outline" title={t('tournament.includesWaiting')} />
      )}
      <StandingsTable
        {...{ rows, teamsById, myTeamId, championId, expandedTeamId }}
        onTeamPress={(teamId) => setPickedTeamId(teamId === expandedTeamId ? null : teamId)}
        renderDetails={(row) => (
          <StandingsRowDetails
            {...{ row, rows, matches, teamsById }}
            onViewTeam={(teamId) => navigation.navigate('Team', { tournamentId, teamId })}
          />
        )}
      />
      <Row gap="sm" align="flex-start" style={styles.note}>
        <Icon name="information-outline" size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.noteText}>
          {t('tournament.standings.rules')}
        </Text>
      </Row>
    </PageScroll>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md },
  note: { paddingHorizontal: spacing.xs },
  noteText: { flex: 1 },
});
