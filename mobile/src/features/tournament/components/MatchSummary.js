import { getEffectiveKickoff, getMatchMinute } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { formatMatchStatus } from '../../../components/football/describeMatch.js';
import { LiveBadge } from '../../../components/football/LiveBadge.js';
import { MatchBackdrop } from '../../../components/football/MatchBackdrop.js';
import { MatchScorers } from '../../../components/football/MatchScorers.js';
import { Scoreboard } from '../../../components/football/Scoreboard.js';
import { Icon } from '../../../components/Icon.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useNow } from '../../../components/useNow.js';
import { formatRelativeDay, formatTime } from '../../../i18n/formatDates.js';
import { hasShootout } from '../../../i18n/matchNames.js';
import { useStyles } from '../../../theme/ThemeContext.js';
import { GoalCelebration } from './GoalCelebration.js';

function StatusBadge({ match, isStale }) {
  const { t } = useTranslation();
  const now = useNow(10_000);
  const kickoff = getEffectiveKickoff(match);
  if (match.status === 'live') {
    return isStale ? <Badge label={t('football.wasLive')} /> : <LiveBadge minute={getMatchMinute(match, now)} />;
  }
  if (match.status === 'scheduled') {
    return <Badge tone="strong" label={kickoff === null ? t('football.noTime') : formatRelativeDay(kickoff)} />;
  }
  return <Badge tone={match.status === 'postponed' ? 'warning' : 'brand'} label={formatMatchStatus(match)} />;
}

/** The dark top of the match screen: score, status, scorers and venue. */
export function MatchSummary({ match, sides, timeline, rosterById, venue, isStale, onTeamPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const kickoff = getEffectiveKickoff(match);
  return (
    <MatchBackdrop match={match}>
      <Column gap="xl" style={styles.summary}>
        <Scoreboard
          {...sides}
          match={match}
          headline={kickoff === null ? undefined : formatTime(kickoff)}
          isStale={isStale && match.status === 'live'}
          onTeamPress={onTeamPress}
        >
          {hasShootout(match) && (
            <Text variant="label" color="accentText" maxFontSizeMultiplier={1.3}>
              {t('tournament.match.shootoutScore', match)}
            </Text>
          )}
          <StatusBadge match={match} isStale={isStale} />
        </Scoreboard>
        <MatchScorers timeline={timeline} rosterById={rosterById} />
      </Column>
      <Row gap="xs" justify="center" style={styles.venue}>
        <Icon name="map-marker-outline" size={15} color="textSecondary" />
        <Text variant="detail" size={13} color="textSecondary" maxFontSizeMultiplier={1.5} style={styles.venueName}>
          {venue?.name ?? t('tournament.match.noVenue')}
        </Text>
        <GoalCelebration match={match} sides={sides} />
      </Row>
    </MatchBackdrop>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    summary: { padding: spacing.md, paddingBottom: spacing.xl },
    venue: {
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
      borderBottomWidth: 2,
      borderColor: colors.accent,
      backgroundColor: colors.scrimLight,
    },
    venueName: { flexShrink: 1 },
  });
