import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useMarkAsRead } from '../../../queries/notification/inboxQueries.js';
import { getNotificationRoute } from '../getNotificationRoute.js';

/** Returns a function that marks a notification as read and opens its screen. It takes `buildNotificationData`'s result. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const markAsRead = useMarkAsRead();
  return useCallback(
    (data) => {
      markAsRead([data.id]);
      // `navigate` would reuse an open screen of the same name, with the state of another tournament or match.
      navigation.dispatch(StackActions.push(...getNotificationRoute(data)));
    },
    [markAsRead, navigation],
  );
}
