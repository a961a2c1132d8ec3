import { listNextMatchIds } from '../match/advancement.js';

const listTeamIds = (match) => [match.homeTeamId, match.awayTeamId].filter(Boolean);

/** Whether the result of `match` decides a team of `laterMatch`. Play-offs depend on the whole league stage. */
function decidesTeams(match, laterMatch) {
  return (
    listNextMatchIds(match).includes(laterMatch.id) || (match.stage === 'league' && laterMatch.stage === 'knockout')
  );
}

/**
 * The times at which teams and venues are taken. A booking is `{ match, start, venueId }`, and a slot is
 * `{ start, dayStart, dayEnd }`. `matches` are those that still need a booking.
 */
export function createBookings({ matches, fixedBookings, slotLength, restSlotCount, isOneMatchPerDay }) {
  const bookings = [];
  const bookingsByMatchId = new Map();
  const bookingsByTeamId = new Map();
  const allMatches = [...matches, ...fixedBookings.map((booking) => booking.match)];
  const indexByMatchId = (listValues) => new Map(matches.map((match) => [match.id, listValues(match)]));
  const earlierMatchesById = indexByMatchId((match) => allMatches.filter((other) => decidesTeams(other, match)));
  const laterBookingsById = indexByMatchId((match) =>
    fixedBookings.filter((other) => decidesTeams(match, other.match)),
  );

  const isOnDay = ({ start }, slot) => start >= slot.dayStart && start < slot.dayEnd;
  const leavesRest = (booking, slot) =>
    Math.abs(booking.start - slot.start) >= (restSlotCount + 1) * slotLength &&
    !(isOneMatchPerDay && isOnDay(booking, slot));

  function addBooking(booking) {
    bookings.push(booking);
    bookingsByMatchId.set(booking.match.id, booking);
    for (const teamId of listTeamIds(booking.match)) {
      bookingsByTeamId.set(teamId, [booking, ...(bookingsByTeamId.get(teamId) ?? [])]);
    }
  }

  function canPlay(match, slot) {
    const isEarlier = (booking) => booking && booking.start < slot.start && leavesRest(booking, slot);
    const isLater = (booking) => booking.start > slot.start && leavesRest(booking, slot);
    const isRested = (teamId) => (bookingsByTeamId.get(teamId) ?? []).every((booking) => leavesRest(booking, slot));
    return (
      listTeamIds(match).every(isRested) &&
      laterBookingsById.get(match.id).every(isLater) &&
      earlierMatchesById.get(match.id).every(({ id }) => isEarlier(bookingsByMatchId.get(id)))
    );
  }

  function listFreeVenueIds(venueIds, slot) {
    const overlappingBookings = bookings.filter(({ start }) => Math.abs(start - slot.start) < slotLength);
    return venueIds.filter((venueId) => !overlappingBookings.some((booking) => booking.venueId === venueId));
  }

  const countDayBookings = (slot) => bookings.filter((booking) => isOnDay(booking, slot)).length;

  fixedBookings.forEach(addBooking);
  return { addBooking, canPlay, listFreeVenueIds, countDayBookings };
}
