import assert from 'node:assert/strict';
import { test } from 'node:test';
import nodeIcal from 'node-ical';
import { createMatch, formatTeamCalendar } from '../index.js';

const KICKOFF = Date.parse('2027-03-28T08:00:00Z');
const VENUE = { id: 'venue', name: 'Riverside Park, Pitch 1', lat: 51.48, lng: -0.01 };

function readEvents(matchFieldsList, title = 'Lions v Rovers') {
  const text = formatTeamCalendar({
    tournament: { id: 'tournament', name: 'Sunday League', matchMinutes: 60 },
    teamId: 'lions',
    matches: matchFieldsList.map((fields, index) =>
      createMatch({ id: `match-${index}`, homeTeamId: 'lions', awayTeamId: 'rovers', kickoff: KICKOFF, ...fields }),
    ),
    venuesById: new Map([[VENUE.id, VENUE]]),
    getMatchTitle: () => title,
    now: KICKOFF,
  });
  return Object.values(nodeIcal.parseICS(text)).filter(({ type }) => type === 'VEVENT');
}

test('an entry runs from kickoff plus delay for the match length', () => {
  const [event] = readEvents([{ delayMinutes: 15 }]);

  assert.deepEqual(
    [event.start.toISOString(), event.end.toISOString()],
    ['2027-03-28T08:15:00.000Z', '2027-03-28T09:15:00.000Z'],
  );
});

test('an entry has the name and the point of its venue', () => {
  const [event] = readEvents([{ venueId: VENUE.id }]);

  assert.deepEqual([event.location, event.geo], [VENUE.name, { lat: 51.48, lon: -0.01 }]);
});

test('other teams’ matches, unscheduled ones and forfeits are left out', () => {
  const events = readEvents([{ homeTeamId: 'town' }, { kickoff: null }, { status: 'forfeit' }, {}]);

  assert.deepEqual(
    events.map(({ uid }) => uid),
    ['tournament-match-3@cupside'],
  );
});

test('a long name with calendar syntax stays the title', () => {
  const title = `${'Ñandú; '.repeat(12)}\nEND:VEVENT, Rovers`;

  assert.deepEqual(
    readEvents([{}], title).map(({ summary }) => summary),
    [title],
  );
});
