import { LocationError } from '../../../mobile/src/adapters/LocationError.js';

const PERMISSIONS_BY_STATE = { granted: 'granted', prompt: 'requestable', denied: 'blocked' };

function getPosition() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => {
        const code = error.code === error.PERMISSION_DENIED ? 'location-denied' : 'location-unavailable';
        reject(new LocationError(code, error.message));
      },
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
