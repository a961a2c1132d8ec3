import { createEnumSchema, createObjectSchema, idSchema, instantSchema, LANGUAGES } from '@cupside/domain';
import { createContext, useContext, useEffect, useState } from 'react';
import { useAdapters } from '../adapters/AdaptersContext.js';
import { logError } from '../adapters/logError.js';
import { pickValidFields, readStoredValues, serializeValue } from '../offline/storedValues.js';

const STORAGE_KEY = 'cupside/deviceSettings';
const DEFAULT_SETTINGS = { appearance: 'system', language: 'system' };
const SETTING_SCHEMAS = {
  appearance: createEnumSchema(['system', 'light', 'dark']),
  language: createEnumSchema(['system', ...LANGUAGES]),
  pendingLink: createObjectSchema({ token: idSchema, openedAt: instantSchema }),
};
const DeviceSettingsContext = createContext(null);

/** Settings of this phone, which outlast a sign-out. */
export function DeviceSettingsProvider({ children }) {
  const { storage } = useAdapters();
  const [settings, setSettings] = useState(null);

  useEffect(() => {
    readStoredValues(storage, STORAGE_KEY)
      .catch(logError)
      .then((storedValues) =>
        setSettings({ ...DEFAULT_SETTINGS, ...pickValidFields(storedValues?.[0]?.value, SETTING_SCHEMAS) }),
      );
  }, [storage]);

  function updateSettings(changes) {
    const nextSettings = { ...settings, ...changes };
    setSettings(nextSettings);
    storage.setItem(STORAGE_KEY, serializeValue(nextSettings)).catch(logError);
  }

  return settings && <DeviceSettingsContext value={{ settings, updateSettings }}>{children}</DeviceSettingsContext>;
}

export function useDeviceSettings() {
  return useContext(DeviceSettingsContext);
}
