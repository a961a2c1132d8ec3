import { buildNotificationData } from '@cupside/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState.js';
import { Header } from '../../../components/Header.js';
import { IconButton } from '../../../components/IconButton.js';
import { PageList } from '../../../components/PageScroll.js';
import { QueryState } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { Text } from '../../../components/Text.js';
import { formatRelativeDay } from '../../../i18n/formatDates.js';
import { useRefetchDetails } from '../../../queries/notification/detailQueries.js';
import { listUnreadIds, useInboxQuery, useMarkAsRead } from '../../../queries/notification/inboxQueries.js';
import { spacing } from '../../../theme/tokens.js';
import { NotificationRow } from '../components/NotificationRow.js';
import { PermissionBanner } from '../components/PermissionBanner.js';
import { useOpenNotification } from '../hooks/useOpenNotification.js';

function InboxList({ notifications, onRefresh, onOpenPreferences }) {
  const { t } = useTranslation();
  const openNotification = useOpenNotification();
  const handlePress = useCallback(
    (notification) => openNotification(buildNotificationData(notification)),
    [openNotification],
  );

  function renderItem({ item: notification, index }) {
    const isFirstOfDay = index === 0 || !isSameDay(notifications[index - 1].createdAt, notification.createdAt);
    return (
      <>
        {isFirstOfDay && (
          <Text variant="heading" role="heading" style={styles.day}>
            {formatRelativeDay(notification.createdAt)}
          </Text>
        )}
        <NotificationRow notification={notification} onPress={handlePress} />
      </>
    );
  }

  return (
    <PageList
      data={notifications}
      renderItem={renderItem}
      onRefresh={onRefresh}
      ListHeaderComponent={PermissionBanner}
      ListEmptyComponent={
        <EmptyState
          icon="inbox-outline"
          title={t('notification.inbox.emptyTitle')}
          message={t('notification.inbox.emptyMessage')}
          action={{ label: t('notification.inbox.choose'), onPress: onOpenPreferences }}
        />
      }
    />
  );
}

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useInboxQuery();
  const markAsRead = useMarkAsRead();
  const refetchDetails = useRefetchDetails();
  const refreshInbox = () => Promise.all([query.refetch(), refetchDetails()]);
  const unreadIds = listUnreadIds(query.data);
  const openPreferences = () => navigation.navigate('NotificationPreferences');

  return (
    <Screen>
      <Header
        title={t('notification.inbox.title')}
        subtitle={unreadIds.length > 0 && t('notification.inbox.unreadCount', { count: unreadIds.length })}
        actions={
          <>
            {unreadIds.length > 0 && (
              <IconButton
                icon="check-all"
                label={t('notification.inbox.markAllAsRead')}
                onPress={() => markAsRead(unreadIds)}
              />
            )}
            <IconButton icon="tune-variant" label={t('notification.inbox.preferences')} onPress={openPreferences} />
          </>
        }
      />
      <QueryState query={query}>
        {(notifications) => (
          <InboxList notifications={notifications} onRefresh={refreshInbox} onOpenPreferences={openPreferences} />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({ day: { marginVertical: spacing.sm } });
