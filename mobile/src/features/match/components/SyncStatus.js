import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner.js';
import { Icon } from '../../../components/Icon.js';
import { useIsQueryOffline } from '../../../components/QueryState.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatDayAndTime } from '../../../i18n/formatDates.js';
import { TONES } from '../../../theme/colors.js';
import { useTheme } from '../../../theme/ThemeContext.js';
import { spacing } from '../../../theme/tokens.js';

function StatusStrip({ tone, icon, text }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="sm" justify="center" role="status" style={[styles.strip, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="label" color={foreground} maxFontSizeMultiplier={1.4} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

/** Always shown, so that the controls below it do not move while an edit is sent. */
export function SyncStatus({ waitingCount, hasHeldEdits, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsQueryOffline(query);

  function reloadAndOpenQueue() {
    query.refetch();
    navigation.navigate('SyncQueue');
  }

  if (hasHeldEdits) {
    return (
      <Banner
        isFullWidth
        tone="error"
        icon="sync-alert"
        title={t('match.sync.heldTitle')}
        message={t('match.sync.heldMessage')}
        action={{ label: t('match.sync.reload'), icon: 'refresh', onPress: reloadAndOpenQueue }}
      />
    );
  }
  if (waitingCount > 0) {
    const icon = isOffline ? 'cloud-off-outline' : 'cloud-upload-outline';
    return (
      <StatusStrip
        tone={isOffline ? 'warning' : 'neutral'}
        icon={icon}
        text={t('match.sync.waiting', { count: waitingCount })}
      />
    );
  }
  if (isOffline || query.error) {
    const text = t(isOffline ? 'match.sync.offline' : 'common.lastUpdated', {
      time: formatDayAndTime(query.dataUpdatedAt),
    });
    return <StatusStrip tone="warning" icon="cloud-off-outline" text={text} />;
  }
  return <StatusStrip tone="neutral" icon="cloud-check-outline" text={t('match.sync.upToDate')} />;
}

const styles = StyleSheet.create({
  strip: { minHeight: 36, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  text: { flexShrink: 1 },
});
