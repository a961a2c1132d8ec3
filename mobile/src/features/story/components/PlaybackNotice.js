import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { IconTile } from '../../../components/IconTile.js';
import { Text } from '../../../components/Text.js';
import { useTheme } from '../../../theme/ThemeContext.js';

/** Why the story is not playing, if it is not. */
export function PlaybackNotice({ mediaStatus, isHeld, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (mediaStatus === 'failed') {
    return (
      <Card gap="md" padding="xxl" align="center" role="alert">
        <IconTile icon="image-off-outline" size={56} />
        <Text variant="heading" align="center">
          {t('story.viewer.loadFailed')}
        </Text>
        <Button isCompact icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </Card>
    );
  }
  if (isHeld) return <Badge tone="strong" icon="pause" label={t('story.viewer.paused')} />;
  return (
    mediaStatus === 'loading' && (
      <ActivityIndicator size="large" color={colors.white} aria-label={t('common.loading')} />
    )
  );
}
