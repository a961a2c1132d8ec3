import { getEffectiveKickoff, getElapsedMs } from '@cupside/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { formatMatchStatus } from '../../../components/football/describeMatch.js';
import { PulsingDot } from '../../../components/football/PulsingDot.js';
import { Scoreboard } from '../../../components/football/Scoreboard.js';
import { Header } from '../../../components/Header.js';
import { Icon } from '../../../components/Icon.js';
import { IconButton } from '../../../components/IconButton.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useNow } from '../../../components/useNow.js';
import { formatRelativeDay, formatTime } from '../../../i18n/formatDates.js';
import { formatMatchName, getMatchSides, hasShootout } from '../../../i18n/matchNames.js';
import { ThemeScope, useStyles } from '../../../theme/ThemeContext.js';

function formatClock(elapsedMs) {
  const seconds = Math.floor(elapsedMs / 1000);
  return [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

function MatchClock({ match }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const time = formatClock(getElapsedMs(match, useNow(1000)));
  const isPaused = match.clockPausedAt !== null;
  return (
    <Row
      accessible
      role="timer"
      aria-label={t(isPaused ? 'match.clock.paused' : 'match.clock.running', { time })}
      style={[styles.clock, isPaused && styles.pausedClock]}
    >
      {isPaused ? <Icon name="pause" size={16} color="white" /> : <PulsingDot />}
      <Text variant="bodyStrong" weight={700} isTabular maxFontSizeMultiplier={1.3}>
        {time}
      </Text>
    </Row>
  );
}

function MatchStatus({ match }) {
  const { t } = useTranslation();
  const kickoff = getEffectiveKickoff(match);
  if (match.status === 'live') return <MatchClock match={match} />;
  if (match.status === 'scheduled')
    return <Badge tone="strong" label={kickoff === null ? t('football.noTime') : formatRelativeDay(kickoff)} />;
  if (match.status === 'postponed') return <Badge tone="warning" label={t('football.status.postponed')} />;
  if (hasShootout(match)) return <Badge tone="brand" label={t('football.shootoutScore', match)} />;
  return <Badge tone="brand" label={formatMatchStatus(match)} />;
}

export function ConsoleScoreboard({ matchData }) {
  const styles = useStyles(createStyles);
  const { match } = matchData;
  const kickoff = getEffectiveKickoff(match);
  return (
    <ThemeScope scheme="dark">
      <View style={[styles.panel, styles.scoreboard]}>
        <Scoreboard
          isCompact
          match={match}
          {...getMatchSides(match, matchData)}
          headline={kickoff && formatTime(kickoff)}
        >
          <MatchStatus match={match} />
        </Scoreboard>
      </View>
    </ThemeScope>
  );
}

export function ConsoleHeader({ matchData: { match, matches, venuesById }, onOpenMenu }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <ThemeScope scheme="dark">
      <View style={styles.panel}>
        <Header
          isCentered
          title={t('match.title')}
          subtitle={[formatMatchName(match, matches), venuesById.get(match.venueId)?.name].filter(Boolean).join(' · ')}
          actions={onOpenMenu && <IconButton icon="dots-vertical" label={t('match.menu')} onPress={onOpenMenu} />}
        />
      </View>
    </ThemeScope>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    panel: { backgroundColor: colors.panel },
    scoreboard: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
    clock: {
      minHeight: 28,
      gap: 6,
      paddingHorizontal: 10,
      borderRadius: radii.sm,
      backgroundColor: colors.live,
    },
    pausedClock: { backgroundColor: colors.draw },
  });
