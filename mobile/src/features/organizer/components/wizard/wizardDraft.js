/** `values` are the params of `createTournament`. After `hasReachedReview`, Next skips the steps that are still valid. */
export const EMPTY_DRAFT = {
  stepIndex: 0,
  hasReachedReview: false,
  values: {
    name: '',
    town: '',
    lat: null,
    lng: null,
    startDate: null,
    endDate: null,
    format: 'league',
    maxTeams: 8,
    matchMinutes: 60,
    venues: [],
  },
};

export const isSamePoint = (first, second) => first.lat === second.lat && first.lng === second.lng;

/** Venues that were left at the town point follow it when it moves. */
export function mergeDraftValues(values, changes) {
  const nextValues = { ...values, ...changes };
  const { lat, lng } = nextValues;
  const venues = nextValues.venues.map((venue) => (isSamePoint(venue, values) ? { ...venue, lat, lng } : venue));
  return { ...nextValues, venues };
}
