import { LocationError } from '../../../mobile/src/adapters/LocationError.js';

const PERMISSIONS_BY_STATE = { granted: 'granted', prompt: 'requestable', denied: 'blocked' };
// Keyed by `GeolocationPositionError.code`: 1 is PERMISSION_DENIED and 2 is POSITION_UNAVAILABLE.
const ERROR_CODES = { 1: 'location-denied', 2: 'location-off' };

function getPosition() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, message }) => reject(new LocationError(ERROR_CODES[code] ?? 'location-unavailable', message)),
      { timeout: 15_000, maximumAge: 60_000 },
    );
  });
}

export const browserLocation = {
  async checkPermission() {
    return PERMISSIONS_BY_STATE[(await navigator.permissions.query({ name: 'geolocation' })).state];
  },
  // A browser prompts at the first read of the position, and `getPosition` reports a refusal.
  requestPermission: async () => true,
  getPosition,
  openSettings: async () => window.alert('A phone opens its settings here. Allow location in the site settings.'),
};
