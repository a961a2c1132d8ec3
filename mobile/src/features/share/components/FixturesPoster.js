import { getCurrentRound, getEffectiveKickoff, hasStarted, listRounds } from '@cupside/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { formatMatchStatus } from '../../../components/football/describeMatch.js';
import { NameText } from '../../../components/football/NameText.js';
import { RoundChips } from '../../../components/football/RoundChips.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatDay, formatTime } from '../../../i18n/formatDates.js';
import { formatRoundName, formatScore, formatShortRoundName, getMatchSides } from '../../../i18n/matchNames.js';
import { TournamentPosterPreview } from './TournamentPosterPreview.js';

// An image outlives "Today", so the day is always spelled out.
function FixtureRow({ match, homeTeam, awayTeam, homeName, awayName, venue }) {
  const { t } = useTranslation();
  const kickoff = getEffectiveKickoff(match);
  const scheduleText = kickoff ? formatTime(kickoff) : t('football.versusMark');
  const details = [
    match.status !== 'scheduled' && formatMatchStatus(match),
    kickoff && formatDay(kickoff),
    venue?.name,
  ].filter(Boolean);
  return (
    <Column gap="xs" padding="md">
      <Row gap="sm">
        <NameText name={homeName} align="right" style={styles.name} />
        <Crest team={homeTeam} />
        <Text variant="bodyStrong" weight={800} color="accent" align="center" isTabular style={styles.center}>
          {hasStarted(match) ? formatScore(match) : scheduleText}
        </Text>
        <Crest team={awayTeam} />
        <NameText name={awayName} style={styles.name} />
      </Row>
      {details.length > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {details.join(' · ')}
        </Text>
      )}
    </Column>
  );
}

export function FixturesPoster({ data: { tournament, matches, teamsById, venuesById }, ...previewProps }) {
  const [round, setRound] = useState(() => getCurrentRound(matches));
  const roundName = formatRoundName(round, matches);
  const options = listRounds(matches).map((option) => ({
    round: option,
    label: formatRoundName(option, matches),
    shortLabel: formatShortRoundName(option, matches),
  }));
  return (
    <>
      <RoundChips options={options} selectedRound={round} onSelect={setRound} />
      <TournamentPosterPreview {...previewProps} tournament={tournament} subtitle={roundName}>
        <RowGroup>
          {matches
            .filter((match) => match.round === round)
            .map((match) => (
              <FixtureRow
                key={match.id}
                match={match}
                {...getMatchSides(match, { matches, teamsById })}
                venue={venuesById.get(match.venueId)}
              />
            ))}
        </RowGroup>
      </TournamentPosterPreview>
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, center: { minWidth: 52, maxWidth: 84 } });
