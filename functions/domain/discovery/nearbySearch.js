export const NEARBY_RADIUS_METERS = 20_000;
/** Rounding moves a position by less than 800 m, so a search this wide around the rounded point misses nothing. */
export const SEARCH_RADIUS_METERS = 21_000;

const EARTH_RADIUS_METERS = 6_371_000;
const convertToRadians = (degrees) => (degrees * Math.PI) / 180;
const roundCoordinate = (degrees) => Math.round(degrees * 100) / 100;

/** The haversine distance between two `{ lat, lng }` points. */
export function getDistanceMeters(from, to) {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounds to 0.01 degrees, about 1 km: the only form in which the device position leaves the phone. */
export function roundPosition({ lat, lng }) {
  return { lat: roundCoordinate(lat), lng: roundCoordinate(lng) };
}

/** The tournaments within `radiusMeters` of `position`, nearest first, each with its `distanceMeters`. */
export function listNearbyTournaments(tournaments, position, radiusMeters = NEARBY_RADIUS_METERS) {
  return tournaments
    .map((tournament) => ({ ...tournament, distanceMeters: getDistanceMeters(position, tournament) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
