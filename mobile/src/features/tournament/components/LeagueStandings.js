import {
  buildInitialStandings,
  getChampionId,
  listLeagueMatches,
  listQualifyingTeamIds,
  splitByGroup,
} from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner.js';
import { ChampionCard } from '../../../components/football/ChampionCard.js';
import { StandingsTable } from '../../../components/football/StandingsTable.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { Section } from '../../../components/Section.js';
import { formatPointsAdjustment } from '../../../i18n/disciplineTexts.js';
import { formatGroupName } from '../../../i18n/matchNames.js';
import { spacing } from '../../../theme/tokens.js';
import { StandingsNote } from './StandingsNote.js';
import { StandingsRowDetails } from './StandingsRowDetails.js';

export function LeagueStandings({
  tournamentId,
  standingsRows,
  matches,
  teamsById,
  myTeamId,
  isStale,
  notice,
  onRefresh,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasResults = standingsRows.some((row) => row.matchCount > 0);
  // The stored table can lag behind the team list, which changes only before the first result.
  const rows = hasResults
    ? standingsRows.filter((row) => teamsById.has(row.teamId))
    : buildInitialStandings({ teams: [...teamsById.values()], matches });
  const championId = getChampionId({ matches, standingsRows: rows });
  const liveMatches = isStale ? [] : listLeagueMatches(matches).filter((match) => match.status === 'live');
  const qualifyingTeamIds = listQualifyingTeamIds({ matches, standingsRows: rows });
  // `undefined` until the first tap, and `null` when the user has collapsed every row.
  const [pickedTeamId, setPickedTeamId] = useState();
  const expandedTeamId = pickedTeamId === undefined && hasResults ? myTeamId : pickedTeamId;

  function renderTable(tableRows) {
    const adjustedTeams = tableRows.map((row) => teamsById.get(row.teamId)).filter((team) => team.pointsAdjustment);
    return (
      <>
        <StandingsTable
          {...{ teamsById, myTeamId, championId, qualifyingTeamIds, liveMatches, expandedTeamId }}
          rows={tableRows}
          onTeamPress={(teamId) => setPickedTeamId(teamId === expandedTeamId ? null : teamId)}
          renderDetails={(row) => (
            <StandingsRowDetails
              {...{ row, matches, teamsById }}
              rows={tableRows}
              onViewTeam={(teamId) => navigation.navigate('Team', { tournamentId, teamId })}
            />
          )}
        />
        {adjustedTeams.map((team) => (
          <StandingsNote key={team.id} icon="plus-minus-variant">
            {[team.name, formatPointsAdjustment(team.pointsAdjustment)].join(' · ')}
          </StandingsNote>
        ))}
      </>
    );
  }

  return (
    <PageScroll gap="md" onRefresh={onRefresh} contentContainerStyle={styles.content}>
      {championId && <ChampionCard team={teamsById.get(championId)} />}
      {notice}
      {!hasResults && <Banner icon="whistle-outline" title={t('tournament.standings.noResults')} />}
      {[...matches, ...teamsById.values()].some((document) => document.isWaiting) && (
        <Banner tone="warning" icon="clock-outline" title={t('tournament.includesWaiting')} />
      )}
      {splitByGroup(rows).map(({ groupIndex, items }) =>
        groupIndex === null ? (
          <Fragment key="league">{renderTable(items)}</Fragment>
        ) : (
          <Section key={groupIndex} title={formatGroupName(groupIndex)}>
            {renderTable(items)}
          </Section>
        ),
      )}
      {qualifyingTeamIds.length > 0 && (
        <StandingsNote icon="circle" iconColor="success">
          {t('football.table.qualifying')}
        </StandingsNote>
      )}
      <StandingsNote icon="information-outline">{t('tournament.standings.rules')}</StandingsNote>
    </PageScroll>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.md } });
