import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createMemoryStorage } from '../../test/createMemoryStorage.js';
import { AdaptersContext } from '../adapters/AdaptersContext.js';
import { DeviceSettingsProvider, useDeviceSettings } from './DeviceSettings.js';

async function renderSettings(storage) {
  const adapters = { storage };
  const Providers = ({ children }) => (
    <AdaptersContext value={adapters}>
      <DeviceSettingsProvider>{children}</DeviceSettingsProvider>
    </AdaptersContext>
  );
  const hook = renderHook(useDeviceSettings, { wrapper: Providers });
  await waitFor(() => expect(hook.result.current).not.toBeNull());
  return hook;
}

test.each([
  ['appearance', 'dark'],
  ['language', 'es'],
  ['pendingLink', { token: 'abc123', openedAt: 1 }],
])('the setting %s is kept after a restart', async (name, value) => {
  const storage = createMemoryStorage();
  const firstLaunch = await renderSettings(storage);
  await act(async () => firstLaunch.result.current.updateSettings({ [name]: value }));
  firstLaunch.unmount();

  const secondLaunch = await renderSettings(storage);

  expect(secondLaunch.result.current.settings[name]).toEqual(value);
});
