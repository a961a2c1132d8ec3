import { hasBothTeams, hasResult, isPlayed, listPreviousMeetings, listTeamResults } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { FormGuide } from '../../../components/football/FormGuide.js';
import { MatchCard } from '../../../components/football/MatchCard.js';
import { NameText } from '../../../components/football/NameText.js';
import { Section } from '../../../components/Section.js';
import { Column, Row } from '../../../components/Stack.js';
import { formatMatchName, getMatchSides } from '../../../i18n/matchNames.js';

/** Each team's recent results, and their other meetings in this tournament. */
export function MatchForm({ match, sides, matches, teamsById, onMatchPress }) {
  const { t } = useTranslation();
  const teams = [sides.homeTeam, sides.awayTeam].filter(Boolean);

  // Once a match is under way, an empty form guide says nothing.
  const hasForm = isPlayed(match)
    ? matches.some((other) => other.id !== match.id && hasResult(other))
    : teams.length > 0;
  const meetings = hasBothTeams(match) ? listPreviousMeetings({ matches, match }) : [];
  return (
    <>
      {hasForm && (
        <Section title={t('tournament.match.form')}>
          <RowGroup>
            {teams.map((team) => (
              <Column key={team.id} gap="sm" padding="md">
                <Row gap="sm">
                  <Crest team={team} />
                  <NameText name={team.name} variant="bodyStrong" maxFontSizeMultiplier={1.6} style={styles.teamName} />
                </Row>
                <FormGuide results={listTeamResults({ matches, teamId: team.id })} teamsById={teamsById} />
              </Column>
            ))}
          </RowGroup>
        </Section>
      )}
      {meetings.length > 0 && (
        <Section title={t('tournament.match.previousMeetings')}>
          {meetings.map((meeting) => (
            <MatchCard
              key={meeting.id}
              match={meeting}
              {...getMatchSides(meeting, { matches, teamsById })}
              title={formatMatchName(meeting, matches)}
              onPress={onMatchPress}
            />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ teamName: { flex: 1 } });
