import { buildTimeline, isKnockoutMatch, isPlayed } from '@cupside/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PageScroll } from '../../../components/PageScroll.js';
import { StaleDataBanner, useIsQueryOffline } from '../../../components/QueryState.js';
import { Section } from '../../../components/Section.js';
import { Column } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { getMatchSides } from '../../../i18n/matchNames.js';
import { useScoreAnnouncements } from '../hooks/useScoreAnnouncements.js';
import { MatchForm } from './MatchForm.js';
import { MatchLineUps } from './MatchLineUps.js';
import { MatchNotices } from './MatchNotices.js';
import { MatchStandings } from './MatchStandings.js';
import { MatchSummary } from './MatchSummary.js';
import { MatchTimeline } from './MatchTimeline.js';

/** `query` is the loaded query of the match screen. */
export function MatchDetail({ tournamentId, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStale = useIsQueryOffline(query);
  const { record, matches, teamsById, venuesById, rosterById } = query.data;
  const { match } = record;
  const sides = getMatchSides(match, { matches, teamsById });
  const timeline = buildTimeline(record);
  const openTeam = (teamId) => navigation.navigate('Team', { tournamentId, teamId });
  useScoreAnnouncements({ matches: [match], teamsById });

  return (
    <PageScroll onRefresh={query.refetch} contentContainerStyle={styles.content}>
      <MatchSummary
        {...{ match, sides, timeline, rosterById, isStale }}
        venue={venuesById.get(match.venueId)}
        onTeamPress={openTeam}
      />
      <StaleDataBanner query={query} />
      <Column gap="lg" padding="lg">
        <MatchNotices match={match} sides={sides} />
        {(isPlayed(match) || timeline.length > 0) && (
          <Section title={t('tournament.match.timeline')}>
            <MatchTimeline
              {...{ match, sides, timeline, rosterById }}
              onPlayerPress={(playerId) => navigation.navigate('PlayerCard', { playerId, tournamentId })}
            />
            {match.status === 'live' && timeline.length === 0 && (
              <Text variant="detail" color="textSecondary" align="center">
                {t('tournament.match.noEvents')}
              </Text>
            )}
          </Section>
        )}
        <MatchLineUps {...{ record, sides, rosterById }} />
        {!isKnockoutMatch(match) && <MatchStandings {...{ tournamentId, match, teamsById }} onTeamPress={openTeam} />}
        <MatchForm
          {...{ match, sides, matches, teamsById }}
          onMatchPress={({ id }) => navigation.push('Match', { tournamentId, matchId: id })}
        />
      </Column>
    </PageScroll>
  );
}

const styles = StyleSheet.create({ content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 } });
