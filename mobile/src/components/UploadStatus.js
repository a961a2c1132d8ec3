import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../adapters/useIsOnline.js';
import { getErrorMessage } from '../i18n/errorMessages.js';
import { useStyles } from '../theme/ThemeContext.js';
import { Badge } from './Badge.js';
import { IconButton } from './IconButton.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';

const PHASE_BADGES = {
  queued: { icon: 'clock-outline', tone: 'neutral' },
  uploading: { icon: 'arrow-up', tone: 'accent' },
  failed: { icon: 'alert-circle-outline', tone: 'warning' },
  refused: { icon: 'alert-circle-outline', tone: 'error' },
  pending: { icon: 'shield-search', tone: 'info' },
  rejected: { icon: 'cancel', tone: 'error' },
};
const MIN_VISIBLE_PERCENT = 4;

function ProgressBar({ progress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('upload.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${Math.max(percent, MIN_VISIBLE_PERCENT)}%` }]} />
    </View>
  );
}

/** One unpublished photo or video. `phase` is that of an upload, or the server's `pending` or `rejected`. */
export function UploadStatus({ phase: givenPhase, progress, error, leading, onRetry, onDiscard }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  // Without a connection, a failed attempt is expected and a retry would not help.
  const phase = !useIsOnline() && givenPhase === 'failed' ? 'queued' : givenPhase;
  const canRetry = phase === 'failed' || phase === 'refused';
  return (
    <Row style={styles.row}>
      {leading}
      <Column isFlexible gap="xs" align="flex-start" role="status" style={styles.texts}>
        <Badge label={t(`upload.phases.${phase}.label`)} {...PHASE_BADGES[phase]} />
        {phase === 'uploading' ? (
          <ProgressBar progress={progress} />
        ) : (
          <Text variant="detail" color="textSecondary">
            {phase === 'refused' ? getErrorMessage(error) : t(`upload.phases.${phase}.caption`)}
          </Text>
        )}
      </Column>
      <Column style={styles.buttons}>
        {canRetry && <IconButton icon="refresh" variant="plain" label={t('upload.retry')} onPress={onRetry} />}
        {onDiscard && (
          <IconButton icon="trash-can-outline" variant="plain" label={t('upload.discard')} onPress={onDiscard} />
        )}
      </Column>
    </Row>
  );
}

const createStyles = ({ colors, spacing, radii }) =>
  StyleSheet.create({
    row: { paddingVertical: spacing.md, paddingLeft: spacing.md, paddingRight: spacing.xs },
    // Two stacked targets extend into the row's padding, so the row keeps its height when a retry appears.
    buttons: { marginVertical: -spacing.md },
    texts: { paddingRight: spacing.sm },
    track: {
      alignSelf: 'stretch',
      height: 6,
      marginTop: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.outline,
    },
    fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
  });
