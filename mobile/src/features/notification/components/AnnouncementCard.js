import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card.js';
import { IconButton } from '../../../components/IconButton.js';
import { IconTile } from '../../../components/IconTile.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { formatDayAndTime } from '../../../i18n/formatDates.js';

export function AnnouncementCard({ announcement: { text, createdAt, isWaiting }, onDelete }) {
  const { t } = useTranslation();
  return (
    <Card padding="md" gap="sm">
      <Row gap="md">
        <IconTile icon="bullhorn-outline" />
        <Column isFlexible>
          <Text variant="label">{t('notification.announcements.author')}</Text>
          <Text variant="caption" color={isWaiting ? 'warning' : 'textSecondary'}>
            {isWaiting ? t('notification.announcements.waiting') : formatDayAndTime(createdAt)}
          </Text>
        </Column>
        {onDelete && (
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={t('notification.announcements.delete')}
            onPress={onDelete}
          />
        )}
      </Row>
      <Text selectable>{text}</Text>
    </Card>
  );
}
