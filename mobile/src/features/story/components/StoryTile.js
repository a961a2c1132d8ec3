import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useStyles } from '../../../theme/ThemeContext.js';
import { formatStoryAge, getStoryLabel } from '../storyTexts.js';
import { DurationBadge } from './DurationBadge.js';
import { EdgeShade } from './EdgeShade.js';

export const TILE_COLUMN_COUNT = 3;

export function StoryTile({ story, now, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const textProps = { color: 'white', numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
  return (
    <Touchable aria-label={getStoryLabel(story, now)} onPress={onPress} style={styles.cell}>
      <View style={styles.picture}>
        <Image source={story.previewUrl} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        <EdgeShade edge="bottom" height={100} />
        <Row>{!story.isSeen && <Badge tone="brand" label={t('story.new')} />}</Row>
        <Column>
          {story.mediaType === 'video' && (
            <Row style={styles.duration}>
              <DurationBadge durationMs={story.durationMs} />
            </Row>
          )}
          <Text variant="captionStrong" {...textProps}>
            {story.author.name}
          </Text>
          <Text variant="caption" {...textProps}>
            {formatStoryAge(story, now)}
          </Text>
        </Column>
        {!story.isSeen && <View style={styles.ring} />}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    cell: { width: `${100 / TILE_COLUMN_COUNT}%`, paddingHorizontal: spacing.xs },
    picture: {
      aspectRatio: 0.62,
      justifyContent: 'space-between',
      padding: spacing.sm,
      borderRadius: radii.md,
      backgroundColor: colors.panelRaised,
      overflow: 'hidden',
    },
    duration: { marginBottom: spacing.xs },
    ring: { ...StyleSheet.absoluteFill, borderRadius: radii.md, borderWidth: 3, borderColor: colors.accent },
  });
