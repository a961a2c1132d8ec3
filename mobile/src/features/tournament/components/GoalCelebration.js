import { findScoringSide } from '@cupside/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Crest } from '../../../components/football/Crest.js';
import { Wedges } from '../../../components/Header.js';
import { useEntranceProgress } from '../../../components/overlay/Scrim.js';
import { Text } from '../../../components/Text.js';
import { useStyles, useTheme } from '../../../theme/ThemeContext.js';

const DURATION_MS = 5000;
const SLIDE_DISTANCE = 160;

function GoalStrip({ side, team }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const progress = useEntranceProgress();
  const startOffset = side === 'home' ? -SLIDE_DISTANCE : SLIDE_DISTANCE;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - progress.get()) * startOffset }] }));

  // `useScoreAnnouncements` speaks the goal.
  return (
    <Animated.View aria-hidden style={[styles.strip, fadeStyle]}>
      <Wedges color={colors.accentLight} />
      <Animated.View style={[styles.content, slideStyle]}>
        <Text variant="subheadline" weight={800} color="onAccent" maxFontSizeMultiplier={1.2}>
          {t('tournament.match.goalCelebration')}
        </Text>
        <Crest team={team} size={20} />
        <Text
          variant="label"
          weight={700}
          color="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.teamName}
        >
          {team.name}
        </Text>
      </Animated.View>
    </Animated.View>
  );
}

/** Covers its parent for a few seconds after a goal arrives, or until that goal is undone. */
export function GoalCelebration({ match, sides }) {
  const [previousMatch, setPreviousMatch] = useState(match);
  const [goal, setGoal] = useState(null);

  if (
    match.homeScore !== previousMatch.homeScore ||
    match.awayScore !== previousMatch.awayScore ||
    match.status !== previousMatch.status
  ) {
    const side = findScoringSide(previousMatch, match);
    setPreviousMatch(match);
    setGoal(side && { side, number: match.homeScore + match.awayScore });
  }

  useEffect(() => {
    if (!goal) return undefined;
    const timeoutId = setTimeout(() => setGoal(null), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [goal]);

  return goal && <GoalStrip key={goal.number} side={goal.side} team={sides[`${goal.side}Team`]} />;
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    strip: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.accent },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    teamName: { flexShrink: 1 },
  });
