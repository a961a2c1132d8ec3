import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { check, openSettings, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { LocationError } from './LocationError.js';

// On Android, a request for fine location reads as denied when the user picks Approximate.
const PERMISSION = Platform.select({
  ios: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
  android: PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
});
const POSITION_OPTIONS = {
  accuracy: { android: 'balanced', ios: 'hundredMeters' },
  timeout: 15_000,
  maximumAge: 60_000,
  forceRequestLocation: true,
};
// Keyed by the library's `PositionError`: 1 is PERMISSION_DENIED and 5 is SETTINGS_NOT_SATISFIED.
const ERROR_CODES = { 1: 'location-denied', 5: 'location-off' };

export const deviceLocation = {
  /** Resolves to `granted`, `requestable` or `blocked`, without a prompt. Android reports `blocked` as `requestable`. */
  async checkPermission() {
    const result = await check(PERMISSION);
    if (result === RESULTS.GRANTED) return 'granted';
    return result === RESULTS.DENIED ? 'requestable' : 'blocked';
  },

  /** Shows the system prompt where the system still allows one. Resolves to whether the permission is granted. */
  async requestPermission() {
    return (await request(PERMISSION)) === RESULTS.GRANTED;
  },

  /** Resolves to `{ lat, lng }`, or rejects with a `LocationError`. With `canPrompt`, Android offers to turn location on. */
  getPosition({ canPrompt }) {
    return new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        ({ code, message }) => reject(new LocationError(ERROR_CODES[code] ?? 'location-unavailable', message)),
        { ...POSITION_OPTIONS, showLocationDialog: canPrompt },
      );
    });
  },

  openSettings: () => openSettings('application'),
};
