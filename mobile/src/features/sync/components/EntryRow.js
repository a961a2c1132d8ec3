import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge.js';
import { IconButton } from '../../../components/IconButton.js';
import { IconTile } from '../../../components/IconTile.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { getErrorMessage } from '../../../i18n/errorMessages.js';
import { describeEntry } from '../describeEntry.js';

const STATUS_BADGES = {
  waiting: { icon: 'clock-outline', tone: 'neutral' },
  sending: { icon: 'cloud-upload-outline', tone: 'info' },
  held: { icon: 'pause', tone: 'warning' },
};

/** One queued edit. `error` says why it cannot be applied again; `onDiscard` replaces the status with a button. */
export function EntryRow({ entry, status, error, onDiscard }) {
  const { t } = useTranslation();
  const { icon, title, detail } = describeEntry(t, entry);
  const isRedCard = entry.eventType === 'red';
  return (
    <Row gap="md" padding="md">
      <IconTile icon={icon} tone={error ? 'neutral' : isRedCard ? 'error' : 'accent'} />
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
      </Column>
      {onDiscard ? (
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          label={t('sync.discardOne', { title })}
          onPress={onDiscard}
        />
      ) : (
        status && <Badge label={t(`sync.status.${status}`)} {...STATUS_BADGES[status]} />
      )}
    </Row>
  );
}
