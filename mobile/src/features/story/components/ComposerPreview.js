import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../../theme/ThemeContext.js';
import { DurationBadge } from './DurationBadge.js';
import { StoryPicture } from './StoryPicture.js';

export function ComposerPreview({ media }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.frame}>
      <StoryPicture uri={media.files.image.uri} label={t('story.composer.preview')} />
      {media.mediaType === 'video' && <DurationBadge durationMs={media.durationMs} />}
    </View>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    frame: {
      flexGrow: 1,
      minHeight: 280,
      alignItems: 'flex-start',
      padding: spacing.md,
      borderRadius: radii.lg,
      backgroundColor: colors.panel,
      overflow: 'hidden',
    },
  });
