import { addDays, set } from 'date-fns';
import { buildEventEdit } from '../tournaments.js';

export const getKickoff = (dayOffset, hours) =>
  set(addDays(new Date(), dayOffset), { hours, minutes: 0, seconds: 0, milliseconds: 0 }).getTime();

export const buildScheduleEdit = (kickoff, venue) => ({ type: 'setSchedule', kickoff, venueId: venue.id });

/** The edits that start a match and record `events`, each of which is `[minute, side, shirtNumber, type = 'goal']`. */
export function buildPlayEdits({ match, teams, startedAt, events }) {
  const findTeam = (side) => teams.find(({ id }) => id === match[`${side}TeamId`]);
  const eventEdits = events.map(([minute, side, shirtNumber, type = 'goal']) => {
    const team = findTeam(side);
    const { playerId } = team.players.find((player) => player.shirtNumber === shirtNumber);
    return buildEventEdit({ type, minute, teamId: team.id, playerId });
  });
  return [{ type: 'start', startedAt }, ...eventEdits];
}
