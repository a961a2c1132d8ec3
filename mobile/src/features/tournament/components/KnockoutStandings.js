import { findFinal, getChampionId, getCurrentRound, listByeTeamIds, listRounds } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bracket, BRACKET_ROUND_COUNT } from '../../../components/football/Bracket.js';
import { ByeRow } from '../../../components/football/ByeRow.js';
import { ChampionCard } from '../../../components/football/ChampionCard.js';
import { MatchCard } from '../../../components/football/MatchCard.js';
import { RoundChips } from '../../../components/football/RoundChips.js';
import { PageScroll } from '../../../components/PageScroll.js';
import { formatMatchName, formatRoundName, getMatchSides } from '../../../i18n/matchNames.js';
import { spacing } from '../../../theme/tokens.js';

function EarlyRound({ round, matches, teamsById, myTeamId, isStale, onMatchPress }) {
  return (
    <>
      {matches
        .filter((match) => match.round === round)
        .map((match) => (
          <MatchCard
            key={match.id}
            {...{ match, myTeamId, isStale }}
            {...getMatchSides(match, { matches, teamsById })}
            title={formatMatchName(match, matches)}
            onPress={onMatchPress}
          />
        ))}
      {listByeTeamIds({ matches, round })
        .filter((teamId) => teamsById.has(teamId))
        .map((teamId) => (
          <ByeRow key={teamId} team={teamsById.get(teamId)} />
        ))}
    </>
  );
}

/** The bracket of the last eight teams, and a chip for each round before it. */
export function KnockoutStandings({ notice, onRefresh, ...bracketProps }) {
  const { t } = useTranslation();
  const { matches, teamsById } = bracketProps;
  const [pickedRound, setPickedRound] = useState(null);
  const firstBracketRound = findFinal(matches).round - BRACKET_ROUND_COUNT + 1;
  const earlyRounds = listRounds(matches).filter((round) => round < firstBracketRound);
  const selectedRound = Math.min(pickedRound ?? getCurrentRound(matches), firstBracketRound);
  const isEarlyRound = earlyRounds.includes(selectedRound);
  const champion = teamsById.get(getChampionId({ matches }));
  const options = [
    ...earlyRounds.map((round) => ({ round, label: formatRoundName(round, matches) })),
    { round: firstBracketRound, label: t('football.bracket.lastEight') },
  ];
  return (
    <>
      {earlyRounds.length > 0 && (
        <RoundChips options={options} selectedRound={selectedRound} onSelect={setPickedRound} />
      )}
      <PageScroll
        key={selectedRound}
        gap="sm"
        onRefresh={onRefresh}
        contentContainerStyle={!isEarlyRound && styles.bracket}
      >
        {champion && <ChampionCard team={champion} />}
        {notice}
        {isEarlyRound ? <EarlyRound round={selectedRound} {...bracketProps} /> : <Bracket {...bracketProps} />}
      </PageScroll>
    </>
  );
}

const styles = StyleSheet.create({ bracket: { paddingHorizontal: spacing.md } });
