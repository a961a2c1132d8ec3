import { MINUTE_MS } from '@cupside/domain';
import { roundToNearestMinutes } from 'date-fns';
import { createTournament, DEMO_POSITION, editMatch, getDateFromToday } from '../tournaments.js';
import { buildPlayEdits, buildScheduleEdit, getKickoff } from './matchEdits.js';

const CURRENT_ROUND = 4;
const MATCHES_PER_ROUND = 4;
const LIVE_MINUTE = 38;

// One entry a match, in fixture order; later matches are only scheduled.
// prettier-ignore
const OUTCOMES = [
  { status: 'finished', events: [[12, 'home', 6], [40, 'away', 2, 'yellow'], [55, 'home', 6], [81, 'away', 5]] },
  { status: 'finished', events: [[33, 'away', 6], [70, 'home', 5]] },
  { status: 'finished', events: [[61, 'away', 4]] },
  { status: 'finished', events: [[8, 'home', 6], [27, 'home', 5], [64, 'away', 3, 'red'], [77, 'home', 6]] },
  { status: 'finished', events: [[19, 'home', 3, 'yellow']] },
  { status: 'finished', events: [[22, 'away', 6], [48, 'away', 6], [88, 'home', 4]] },
  { status: 'forfeit' },
  { status: 'finished', events: [[51, 'home', 6], [73, 'home', 2, 'yellow']] },
  { status: 'finished', events: [[5, 'home', 6], [36, 'away', 6], [90, 'home', 5]] },
  { status: 'postponed' },
  { status: 'finished', events: [[15, 'away', 5], [58, 'away', 6]] },
  { status: 'finished', events: [[29, 'home', 6], [44, 'away', 2, 'yellow'], [67, 'away', 6]] },
  { status: 'finished', events: [[24, 'home', 6], [79, 'home', 4]] },
  { status: 'live', events: [[9, 'home', 6], [21, 'away', 5], [26, 'away', 2, 'yellow'], [34, 'home', 5]] },
];

/** Rounds are a week apart. Today's round is laid out around the live match. */
function getLeagueKickoff({ round }, index, liveKickoff) {
  const slotIndex = index % MATCHES_PER_ROUND;
  if (round === CURRENT_ROUND) return liveKickoff + (slotIndex - 1) * 120 * MINUTE_MS;
  return getKickoff((round - CURRENT_ROUND) * 7, slotIndex < 2 ? 10 : 12);
}

function buildOutcomeEdits({ match, teams, kickoff }, { status, events }) {
  if (status === 'postponed') return [{ type: 'postpone' }];
  if (status === 'forfeit') return [{ type: 'recordForfeit', status, absentTeamIds: [match.awayTeamId] }];
  const playEdits = buildPlayEdits({ match, teams, startedAt: kickoff, events });
  return status === 'live' ? playEdits : [...playEdits, { type: 'finish' }];
}

/** A league in its fourth round of seven, with a live match. */
export async function seedLeague({ clients: { organizer } }) {
  const league = await createTournament(organizer, {
    name: 'Ashcombe Community League',
    lat: DEMO_POSITION.lat + 0.012,
    teamCount: 8,
    maxTeams: 8,
    playersPerTeam: 6,
    startDate: getDateFromToday(-21),
    endDate: getDateFromToday(28),
  });
  const { teams, venues, matches } = league;
  const liveKickoff = roundToNearestMinutes(Date.now() - LIVE_MINUTE * MINUTE_MS, {
    nearestTo: 5,
    roundingMethod: 'floor',
  }).getTime();

  for (const [index, match] of matches.entries()) {
    const kickoff = getLeagueKickoff(match, index, liveKickoff);
    const outcomeEdits = OUTCOMES[index] ? buildOutcomeEdits({ match, teams, kickoff }, OUTCOMES[index]) : [];
    await editMatch(organizer, match, buildScheduleEdit(kickoff, venues[index % venues.length]), ...outcomeEdits);
  }
  return { league };
}
