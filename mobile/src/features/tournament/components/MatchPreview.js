import { dependsOnLeagueStage, hasBothTeams, hasResult, listPreviousMeetings, listTeamResults } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner.js';
import { RowGroup } from '../../../components/Card.js';
import { Crest } from '../../../components/football/Crest.js';
import { FormGuide } from '../../../components/football/FormGuide.js';
import { MatchCard } from '../../../components/football/MatchCard.js';
import { Section } from '../../../components/Section.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatMatchName, getMatchSides } from '../../../i18n/matchNames.js';

/** What there is to know about a match that has not been played: each team's form, and their earlier meetings. */
export function MatchPreview({ match, sides, matches, teamsById, onMatchPress }) {
  const { t } = useTranslation();
  const teams = [sides.homeTeam, sides.awayTeam].filter(Boolean);
  const needsTable = dependsOnLeagueStage(match) && teams.length === 0;
  const meetings = listPreviousMeetings({ matches, match });
  return (
    <>
      {!hasBothTeams(match) && !hasResult(match) && (
        <Banner
          icon="tournament"
          title={t(needsTable ? 'competition.qualifiers.matchNotice' : 'tournament.match.notice.undecided')}
        />
      )}
      {teams.length > 0 && (
        <Section title={t('tournament.match.form')}>
          <RowGroup>
            {teams.map((team) => (
              <Column key={team.id} gap="md" padding="md">
                <Row gap="sm">
                  <Crest team={team} />
                  <Text variant="bodyStrong" style={styles.teamName}>
                    {team.name}
                  </Text>
                </Row>
                <FormGuide results={listTeamResults({ matches, teamId: team.id })} teamsById={teamsById} />
              </Column>
            ))}
          </RowGroup>
        </Section>
      )}
      {hasBothTeams(match) && (
        <Section title={t('tournament.match.previousMeetings')}>
          {meetings.length === 0 && (
            <Text variant="detail" color="textSecondary">
              {t('tournament.match.firstMeeting')}
            </Text>
          )}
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
