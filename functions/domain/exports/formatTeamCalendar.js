import ICAL from 'ical.js';
import { MINUTE_MS } from '../durations.js';
import { getEffectiveKickoff, hasTeam, isAwarded } from '../match/index.js';

const formatInstant = (instant) => new Date(instant).toISOString().replace(/\.\d+Z$/, 'Z');

/** The matches of `teamId` that belong in a calendar: those with a kickoff, unless the result was awarded. */
export function listCalendarMatches({ matches, teamId }) {
  return matches.filter((match) => hasTeam(match, teamId) && match.kickoff !== null && !isAwarded(match));
}

function buildEvent({ tournament, match, title, venue, now }) {
  const kickoff = getEffectiveKickoff(match);
  const venueProperties = venue
    ? [
        ['location', {}, 'text', venue.name],
        ['geo', {}, 'float', [venue.lat, venue.lng]],
      ]
    : [];
  const properties = [
    // The uid and the sequence let a later import move the entry instead of repeating it.
    ['uid', {}, 'text', `${tournament.id}-${match.id}@cupside`],
    ['sequence', {}, 'integer', match.scheduleVersion],
    ['dtstamp', {}, 'date-time', formatInstant(now)],
    ['dtstart', {}, 'date-time', formatInstant(kickoff)],
    ['dtend', {}, 'date-time', formatInstant(kickoff + tournament.matchMinutes * MINUTE_MS)],
    ['summary', {}, 'text', title],
    ['description', {}, 'text', tournament.name],
    ...venueProperties,
  ];
  return ['vevent', properties, []];
}

/** A team's fixtures as iCalendar text. `getMatchTitle(match)` returns the title of each entry. */
export function formatTeamCalendar({ tournament, teamId, matches, venuesById, getMatchTitle, now }) {
  const events = listCalendarMatches({ matches, teamId }).map((match) =>
    buildEvent({ tournament, match, title: getMatchTitle(match), venue: venuesById.get(match.venueId), now }),
  );
  return ICAL.stringify([
    'vcalendar',
    [
      ['version', {}, 'text', '2.0'],
      ['prodid', {}, 'text', '-//Cupside//Fixtures//EN'],
    ],
    events,
  ]);
}
