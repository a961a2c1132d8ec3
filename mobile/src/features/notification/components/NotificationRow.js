import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Column, Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { formatTime } from '../../../i18n/formatDates.js';
import { useNotificationDetails } from '../../../queries/notification/detailQueries.js';
import { useStyles } from '../../../theme/ThemeContext.js';
import { formatNotification } from '../formatNotification.js';
import { NotificationIcon } from './NotificationIcon.js';

/** Puts a word joiner after the dash of a score, where a line could otherwise break. */
const preventScoreBreak = (text) => text.replace(/(\d)–(\d)/g, '$1–\u2060$2');

export const NotificationRow = memo(function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { title, body } = formatNotification(notification, useNotificationDetails(notification));
  const isUnread = !notification.readAt;
  const time = formatTime(notification.createdAt);
  const label = [isUnread && t('notification.inbox.unread'), title, body, notification.tournamentName, time];

  return (
    <Touchable aria-label={label.filter(Boolean).join(', ')} onPress={() => onPress(notification)}>
      <Card padding="md">
        <Row gap="md" align="flex-start">
          <NotificationIcon type={notification.type} />
          <Column isFlexible style={styles.texts}>
            <Row gap="sm">
              <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.tournamentName}>
                {notification.tournamentName}
              </Text>
              <Text variant="caption" color="textSecondary" isTabular>
                {time}
              </Text>
              {isUnread && <View style={styles.dot} />}
            </Row>
            <Text variant="bodyStrong" weight={isUnread ? 700 : 500}>
              {preventScoreBreak(title)}
            </Text>
            {Boolean(body) && (
              <Text variant="detail" color="textSecondary" numberOfLines={3}>
                {body}
              </Text>
            )}
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
});

const createStyles = ({ colors }) =>
  StyleSheet.create({
    texts: { gap: 2 },
    tournamentName: { flex: 1 },
    dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accentOutline },
  });
