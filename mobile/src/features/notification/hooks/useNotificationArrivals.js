import { getNotificationCategory, MAX_LIVE_DELAY_MS } from '@cupside/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';
import { useInboxQuery } from '../../../queries/notification/inboxQueries.js';

/**
 * Calls `onArrival` once for each notification that is written while the app is open. Earlier ones stay in the inbox:
 * a push may already have shown them, and after a long loss of signal they are stale.
 */
export function useNotificationArrivals(onArrival) {
  const notifications = useInboxQuery().data;
  const knownIdsRef = useRef(null);
  const activeSinceRef = useRef(0);
  const handleArrival = useEffectEvent(onArrival);

  useEffect(() => {
    activeSinceRef.current = Date.now();
    let previousAppState = AppState.currentState;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (previousAppState === 'background') activeSinceRef.current = Date.now();
      previousAppState = appState;
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!notifications) return;
    knownIdsRef.current ??= new Set(notifications.map(({ id }) => id));
    const earliestCreatedAt = Math.max(activeSinceRef.current, Date.now() - MAX_LIVE_DELAY_MS);
    for (const notification of notifications.filter(({ id }) => !knownIdsRef.current.has(id)).reverse()) {
      knownIdsRef.current.add(notification.id);
      const isNewAndUnread = !notification.readAt && notification.createdAt >= earliestCreatedAt;
      if (isNewAndUnread && getNotificationCategory(notification)) handleArrival(notification);
    }
  }, [notifications]);
}
