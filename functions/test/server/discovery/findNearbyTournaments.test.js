import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listNearbyTournaments } from '@cupside/domain';
import { buildTournamentParams } from '../../../../dev/seed/tournaments.js';
import { assertRefused, backend } from '../backend.js';

const organizer = await backend.createUserClient();
const guest = await backend.createGuestClient();

async function createTournamentAt(point) {
  return (await organizer.runCommand('createTournament', buildTournamentParams(point))).tournamentId;
}

/** Other tests add tournaments to the same database, so the result is limited to `tournamentIds`. */
async function findAmong(tournamentIds, position) {
  const tournaments = await guest.runCommand('findNearbyTournaments', position);
  return tournaments.filter(({ id }) => tournamentIds.includes(id));
}

test('a search across the prime meridian lists the points within 20 km and no others', async () => {
  const position = { lat: 51.48, lng: -0.01 };
  const tournamentIds = [];
  for (const [lat, lng] of [
    [51.48, 0.01],
    [51.48, 0.27],
    [51.48, 0.29],
    [51.62, 0.21],
  ])
    tournamentIds.push(await createTournamentAt({ lat, lng }));

  const tournaments = listNearbyTournaments(await findAmong(tournamentIds, position), position);

  assert.deepEqual(
    tournaments.map(({ id }) => id),
    tournamentIds.slice(0, 2),
  );
});

test('the server searches 21 km, to allow for the rounded position', async () => {
  const insideId = await createTournamentAt({ lat: 10.188, lng: 10 });
  const outsideId = await createTournamentAt({ lat: 10.19, lng: 10 });

  const tournaments = await findAmong([insideId, outsideId], { lat: 10, lng: 10 });

  assert.deepEqual(
    tournaments.map(({ id }) => id),
    [insideId],
  );
});

test('a search reaches across the antimeridian', async () => {
  const tournamentId = await createTournamentAt({ lat: -16.8, lng: -179.95 });

  assert.equal((await findAmong([tournamentId], { lat: -16.8, lng: 179.95 })).length, 1);
});

test('a result holds the public fields only', async () => {
  const position = { lat: 20, lng: 20 };

  const [tournament] = await findAmong([await createTournamentAt(position)], position);

  const expectedFields = ['endDate', 'id', 'lat', 'lng', 'name', 'organizerName', 'startDate', 'town'];
  assert.deepEqual(Object.keys(tournament).sort(), expectedFields);
});

test('an unlisted tournament is not found', async () => {
  const position = { lat: 30, lng: 30 };
  const tournamentId = await createTournamentAt(position);
  await backend.firestore.doc(`tournaments/${tournamentId}`).update({ isListed: false });

  assert.deepEqual(await findAmong([tournamentId], position), []);
});

test('a latitude beyond the pole is refused', async () => {
  await assertRefused(guest.runCommand('findNearbyTournaments', { lat: 91, lng: 0 }), 'invalid-params');
});

test('a caller cannot choose the radius', async () => {
  await assertRefused(
    guest.runCommand('findNearbyTournaments', { lat: 0, lng: 0, radiusMeters: 1e6 }),
    'invalid-params',
  );
});
