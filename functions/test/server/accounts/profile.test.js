import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, describe, test } from 'node:test';
import { addRosterUser } from '../../../../dev/backend/addRosterUser.js';
import { registerAccount } from '../../../../dev/seed/accounts.js';
import { buildEventEdit, createTournament, editMatch } from '../../../../dev/seed/tournaments.js';
import { assertRefused, backend } from '../backend.js';

let organizer;
let scorer;
let league;
let cup;

/** A tournament in which `scorer` has scored `goalCount` goals in one match. */
async function createScoredTournament({ goalCount, ...fields }) {
  const { tournamentId, teams, matches } = await createTournament(organizer, { teamCount: 2, ...fields });
  const teamId = teams[0].id;
  await addRosterUser(backend, { tournamentId, teamId, user: scorer.user });
  const goals = Array.from({ length: goalCount }, () => buildEventEdit({ teamId, playerId: scorer.user.playerId }));
  await editMatch(organizer, matches[0], { type: 'start', startedAt: Date.now() }, ...goals);
  await backend.waitForJobs({ tournamentId });
  return { tournamentId, teamId, teams };
}

async function joinLeague(client) {
  await addRosterUser(backend, { ...league, user: client.user });
  return client;
}

async function readCopies({ user }) {
  await backend.waitForJobs({ userId: user.id });
  const path = `tournaments/${league.tournamentId}`;
  const { displayName, isGuest } = await backend.readDocument(`${path}/memberships/${user.id}`);
  const { name } = await backend.readDocument(`${path}/roster/${user.playerId}`);
  return { displayName, isGuest, name };
}

const getCard = (viewer, playerId, scope) => viewer.runCommand('getPlayerCard', { playerId, ...scope });

before(async () => {
  [organizer, scorer] = await Promise.all([backend.createUserClient(), backend.createUserClient()]);
  league = await createScoredTournament({ goalCount: 2, playersPerTeam: 1 });
  cup = await createScoredTournament({ goalCount: 1, name: 'Harvest Cup', teamNames: ['Dockside', 'Old Oak'] });
});

describe('updateProfile', () => {
  test('a guest’s first name reaches the membership and the roster', async () => {
    const guest = await joinLeague(await backend.createGuestClient());

    await guest.runCommand('updateProfile', { firstName: ' 大輔 ', lastName: '' });

    assert.deepEqual(await readCopies(guest), { displayName: '大輔', isGuest: true, name: '大輔' });
  });

  test('registration refreshes the copies too', async () => {
    const guest = await joinLeague(await backend.createGuestClient());
    const account = { email: `${randomUUID()}@example.com`, firstName: 'Sam', lastName: 'Ito' };

    await registerAccount(backend.environment, account, guest);

    assert.deepEqual(await readCopies(guest), { displayName: 'Sam Ito', isGuest: false, name: 'Sam Ito' });
  });

  test('an owner’s new name becomes the tournament’s public organizer name', async () => {
    await organizer.runCommand('updateProfile', { firstName: 'Maria', lastName: 'Keane' });

    await backend.waitForJobs({ userId: organizer.userId });
    assert.equal((await backend.readDocument(`tournaments/${cup.tournamentId}`)).organizerName, 'Maria K.');
  });

  test('a registered user needs a last name', () =>
    assert.rejects(scorer.runCommand('updateProfile', { firstName: 'Martin', lastName: ' ' }), {
      values: { field: 'lastName', rule: 'required' },
    }));

  test('a name of 41 characters is refused', () =>
    assertRefused(
      scorer.runCommand('updateProfile', { firstName: 'a'.repeat(41), lastName: 'Hale' }),
      'invalid-params',
    ));

  test('a server-written field is refused', () =>
    assertRefused(
      scorer.runCommand('updateProfile', { firstName: 'Martin', lastName: 'Hale', isModerator: true }),
      'invalid-params',
    ));
});

describe('getPlayerCard', () => {
  test('a player’s own card adds up every tournament', async () => {
    const { totals } = await getCard(scorer, scorer.user.playerId);

    assert.deepEqual(totals, { appearanceCount: 2, goalCount: 3, yellowCardCount: 0, redCardCount: 0 });
  });

  test('another’s card counts only the viewer’s tournaments', async () => {
    const viewer = await joinLeague(await backend.createUserClient());

    const { totals, tournaments } = await getCard(viewer, scorer.user.playerId);

    assert.equal(totals.goalCount, 2);
    assert.deepEqual(
      tournaments.map(({ id }) => id),
      [league.tournamentId],
    );
  });

  test('the card shows the team of the requested tournament', async () => {
    for (const { tournamentId, teamId } of [league, cup]) {
      const { team } = await getCard(organizer, scorer.user.playerId, { tournamentId });

      assert.equal(team.id, teamId);
    }
  });

  test('a viewer without a shared tournament gets no card', async () => {
    const viewer = await backend.createUserClient();

    assert.equal(await getCard(viewer, scorer.user.playerId, { tournamentId: league.tournamentId }), null);
  });

  test('a member without a roster entry has a card for fellow members', async () => {
    const card = await getCard(scorer, organizer.user.playerId, { tournamentId: league.tournamentId });

    assert.equal(card.userId, organizer.userId);
  });

  test('a name-only player has a card under the roster name', async () => {
    const [player] = league.teams[0].players;

    const { accountType, name } = await getCard(scorer, player.playerId);

    assert.deepEqual({ accountType, name }, { accountType: 'nameOnly', name: player.name });
  });

  test('a suspended player has no card', async () => {
    const player = await joinLeague(await backend.createUserClient({ suspendedAt: 1 }));

    assert.equal(await getCard(scorer, player.user.playerId), null);
  });

  test('a guest reads their own totals', async () => {
    const guest = await backend.createGuestClient();

    assert.equal((await getCard(guest, guest.user.playerId)).totals.goalCount, 0);
  });
});
