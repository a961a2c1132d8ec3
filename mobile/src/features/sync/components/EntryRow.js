import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { Card } from '../../../components/Card.js';
import { EventIcon } from '../../../components/football/EventIcon.js';
import { IconButton } from '../../../components/IconButton.js';
import { IconTile } from '../../../components/IconTile.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useIsTextLarge } from '../../../components/useIsTextLarge.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { spacing } from '../../../theme/tokens.js';
import { describeEntry } from '../describeEntry.js';

const STATUS_BADGES = {
  waiting: { icon: 'clock-outline', tone: 'neutral' },
  sending: { icon: 'cloud-upload-outline', tone: 'info' },
  held: { icon: 'pause', tone: 'warning' },
};

function CardTile({ type }) {
  return (
    <Card variant="inset" align="center" justify="center" style={styles.cardTile}>
      <EventIcon type={type} size={22} />
    </Card>
  );
}

/** One queued edit. `error` says why it cannot be applied again; `onDiscard` replaces the status with a button. */
export function EntryRow({ entry, status, error, onDiscard }) {
  const { t } = useTranslation();
  const { icon, title, detail } = describeEntry(t, entry);
  const hasLargeText = useIsTextLarge();
  const badge = status && <Badge label={t(`sync.status.${status}`)} {...STATUS_BADGES[status]} />;
  return (
    <Row gap="md" padding="md">
      {icon === 'card' ? (
        <CardTile type={entry.eventType} />
      ) : (
        <IconTile icon={icon} tone={error ? 'neutral' : 'accent'} />
      )}
      <Column isFlexible>
        <Text variant="bodyStrong" color={error ? 'textSecondary' : 'text'}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="detail" color="textSecondary">
            {detail}
          </Text>
        )}
        {error && (
          <Text variant="caption" color="error">
            {t('sync.impossible', { reason: getErrorMessage(error) })}
          </Text>
        )}
        {hasLargeText && badge && <Row style={styles.badgeLine}>{badge}</Row>}
      </Column>
      {onDiscard ? (
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          label={t('sync.discardOne', { title })}
          onPress={onDiscard}
        />
      ) : (
        !hasLargeText && badge
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cardTile: { width: 40, height: 40, borderRadius: 12 },
  badgeLine: { marginTop: spacing.xs },
});
