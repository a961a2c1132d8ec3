// Web Mercator. World coordinates run from 0 to 1, from the north-west corner.
const EQUATOR_METERS = 40_030_174;
const MAX_LATITUDE = 85;

export function projectPoint({ lat, lng }) {
  const latitudeRadians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }) {
  const lat = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  return { lat, lng: (x - Math.floor(x) - 0.5) * 360 };
}

export function projectRadius({ center, radiusMeters }) {
  return radiusMeters / (EQUATOR_METERS * Math.cos((center.lat * Math.PI) / 180));
}
