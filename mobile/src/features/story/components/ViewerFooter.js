import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button.js';
import { IconButton } from '../../../components/IconButton.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useStyles } from '../../../theme/ThemeContext.js';

/** A button for each gesture's action. Without `onReport`, the story is the user's own. */
export function ViewerFooter({ isHeld, hasPrevious, onPrevious, onNext, onResume, onReport }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (isHeld) {
    return (
      <Row gap="sm" style={styles.footer}>
        {onReport && (
          <Button
            isCompact
            variant="secondary"
            icon="flag-outline"
            label={t('story.viewer.report')}
            onPress={onReport}
            style={[styles.flexible, styles.report]}
          />
        )}
        <Button isCompact icon="play" label={t('story.viewer.resume')} onPress={onResume} style={styles.flexible} />
      </Row>
    );
  }
  return (
    <Row style={styles.footer}>
      <IconButton
        icon="chevron-left"
        variant="onImage"
        label={t('story.viewer.previous')}
        disabled={!hasPrevious}
        onPress={onPrevious}
      />
      <Text variant="label" weight={500} align="center" maxFontSizeMultiplier={1.3} style={styles.flexible}>
        {t(onReport ? 'story.viewer.holdToReport' : 'story.viewer.holdToPause')}
      </Text>
      <IconButton icon="chevron-right" variant="onImage" label={t('story.viewer.next')} onPress={onNext} />
    </Row>
  );
}

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    footer: { padding: spacing.md },
    flexible: { flex: 1 },
    report: { backgroundColor: colors.scrim },
  });
