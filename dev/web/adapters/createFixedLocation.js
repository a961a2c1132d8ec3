import { browserLocation } from './browserLocation.js';

/** A location that is always granted and always at `coordinates`, which is the text "lat,lng". */
export function createFixedLocation(coordinates) {
  const [lat, lng] = coordinates.split(',').map(Number);
  return { ...browserLocation, checkPermission: async () => 'granted', getPosition: async () => ({ lat, lng }) };
}
