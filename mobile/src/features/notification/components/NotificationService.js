import { buildNotificationData, getNotificationCategory, NOTIFICATION_CATEGORIES } from '@cupside/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../adapters/AdaptersContext.js';
import { logError } from '../../../adapters/logError.js';
import { getDetailsQueryOptions } from '../../../queries/notification/detailQueries.js';
import { usePushRegistration } from '../../../queries/notification/usePushRegistration.js';
import { formatNotification } from '../formatNotification.js';
import { useNotificationArrivals } from '../hooks/useNotificationArrivals.js';
import { useNotificationPresses } from '../hooks/useNotificationPresses.js';
import { useOpenNotification } from '../hooks/useOpenNotification.js';
import { NotificationBanner } from './NotificationBanner.js';

function useChannels() {
  const { t } = useTranslation();
  const { notifier } = useAdapters();
  useEffect(() => {
    const channels = NOTIFICATION_CATEGORIES.map((id) => ({ id, name: t(`notification.categories.${id}.title`) }));
    notifier.createChannels(channels).catch(logError);
  }, [notifier, t]);
}

/** Displays arriving notifications through the system, or in a banner if the permission is denied, and opens taps. */
export function NotificationService() {
  const { api, notifier } = useAdapters();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();
  const [bannerNotification, setBannerNotification] = useState(null);
  const closeBanner = useCallback(() => setBannerNotification(null), []);

  async function displayNotification(notification) {
    if (!(await notifier.checkPermission())) {
      setBannerNotification(notification);
      return;
    }
    // A prefetch does not throw, so a failed read costs only the scorers' names.
    const detailsOptions = getDetailsQueryOptions(api, notification);
    await queryClient.prefetchQuery(detailsOptions);
    await notifier.displayNotification({
      ...formatNotification(notification, queryClient.getQueryData(detailsOptions.queryKey)),
      id: notification.id,
      subtitle: notification.tournamentName,
      category: getNotificationCategory(notification),
      data: buildNotificationData(notification),
    });
  }

  function handleBannerPress() {
    closeBanner();
    openNotification(buildNotificationData(bannerNotification));
  }

  useChannels();
  usePushRegistration();
  useNotificationPresses();
  useNotificationArrivals((notification) => displayNotification(notification).catch(logError));

  if (!bannerNotification) return null;
  return (
    <NotificationBanner
      key={bannerNotification.id}
      notification={bannerNotification}
      onPress={handleBannerPress}
      onClose={closeBanner}
    />
  );
}
