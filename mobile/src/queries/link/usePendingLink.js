import { useDeviceSettings } from '../DeviceSettings.js';

/**
 * The link that was opened and has no answer from the server yet, as `{ token, openedAt }` or `null`.
 * It is stored on the phone, so it outlasts sign-in, a loss of signal and a restart.
 */
export function usePendingLink() {
  const { settings, updateSettings } = useDeviceSettings();
  return {
    pendingLink: settings.pendingLink ?? null,
    savePendingLink: (token) => updateSettings({ pendingLink: { token, openedAt: Date.now() } }),
    clearPendingLink: () => updateSettings({ pendingLink: null }),
  };
}
