import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Row } from '../../../components/Stack.js';
import { useStyles } from '../../../theme/ThemeContext.js';

const MAX_SEGMENT_COUNT = 20;

/** One segment per story. A long list is shown in pages, since more segments would be too narrow to read. */
export function ProgressSegments({ storyIndex, storyCount, progress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const currentIndex = storyIndex % MAX_SEGMENT_COUNT;
  const segmentCount = Math.min(MAX_SEGMENT_COUNT, storyCount - (storyIndex - currentIndex));
  const label = t('story.viewer.position', { number: storyIndex + 1, total: storyCount });
  return (
    <Row gap="xs" accessible role="progressbar" aria-label={label} style={styles.segments}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < currentIndex && styles.playedSegment]}>
          {index === currentIndex && <Animated.View style={[styles.fill, fillStyle]} />}
        </View>
      ))}
    </Row>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    segments: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    segment: { flex: 1, height: 3, borderRadius: 2, backgroundColor: colors.fieldOutline, overflow: 'hidden' },
    playedSegment: { backgroundColor: colors.white },
    fill: { flex: 1, backgroundColor: colors.accent, transformOrigin: 'left' },
  });
