import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAdapters } from '../../adapters/AdaptersContext.js';

const PERMISSION_KEY = ['notificationPermission'];

/** `isGranted` is `undefined` until checked, and is checked again whenever the app returns to the foreground. */
export function useNotificationPermission() {
  const { notifier } = useAdapters();
  const queryClient = useQueryClient();
  const { data: isGranted } = useQuery({ queryKey: PERMISSION_KEY, queryFn: () => notifier.checkPermission() });

  async function requestPermission() {
    const isNowGranted = await notifier.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, isNowGranted);
    return isNowGranted;
  }

  /** After a denial the system shows no prompt, and only its settings can grant the permission. */
  async function requestOrOpenSettings() {
    if (!(await requestPermission())) await notifier.openSettings();
  }

  return { isGranted, requestPermission, requestOrOpenSettings };
}
