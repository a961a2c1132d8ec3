import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext.js';
import { createId } from '../core/createId.js';
import { useSession } from '../session/SessionContext.js';
import { useNotificationPermission } from './useNotificationPermission.js';

const runTokenCommand = (api, commandName, token) =>
  api.runCommand({ commandId: createId(), commandName, params: { token } });

/** Keeps this phone's push token on the user until sign-out. A failed registration is retried on reconnect or focus. */
export function usePushRegistration() {
  const { api, network, notifier, pushGateway } = useAdapters();
  const { user, registerSignOutTask } = useSession();
  const { isGranted } = useNotificationPermission();

  const { data: token } = useQuery({
    queryKey: ['pushRegistration'],
    async queryFn() {
      const deviceToken = await pushGateway.register();
      if (!user.pushTokens?.includes(deviceToken)) await runTokenCommand(api, 'registerPushToken', deviceToken);
      return deviceToken;
    },
    enabled: Boolean(pushGateway && isGranted),
  });

  useEffect(
    () =>
      registerSignOutTask(() =>
        Promise.allSettled([
          notifier.clearNotifications(),
          pushGateway?.unregister(),
          token && network.getIsOnline() && runTokenCommand(api, 'unregisterPushToken', token),
        ]),
      ),
    [api, network, notifier, pushGateway, registerSignOutTask, token],
  );
}
