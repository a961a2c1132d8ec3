import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, before, describe, test } from 'node:test';
import { addRosterUser } from '../../../../dev/backend/addRosterUser.js';
import { readSignInCode } from '../../../../dev/backend/readSignInCode.js';
import { createLink, redeemLink } from '../../../../dev/seed/links.js';
import { recordHomeGoals, writeMembership } from '../../../../dev/seed/members.js';
import { buildEditParams, buildEventEdit, createTournament, editMatch } from '../../../../dev/seed/tournaments.js';
import { createReader } from '../../../src/firestore/createReader.js';
import { mergeGuest } from '../../../src/jobs/mergeGuest.js';
import { mergePlayerEvents } from '../../../src/jobs/mergePlayerEvents.js';
import { assertRefused, backend } from '../backend.js';

let organizer;
/** `{ tournamentId, teamId, matches }`, where `matches` are the two live matches of `teamId`. */
let league;
let otherLeague;

async function createLiveLeague() {
  const { tournamentId, teams, matches } = await createTournament(organizer, { teamCount: 3 });
  const teamId = teams[0].id;
  const teamMatches = matches.filter((match) => [match.homeTeamId, match.awayTeamId].includes(teamId));
  for (const match of teamMatches) await recordHomeGoals(organizer, match, []);
  return { tournamentId, teamId, matches: teamMatches };
}

before(async () => {
  organizer = await backend.createUserClient();
  league = await createLiveLeague();
  otherLeague = await createLiveLeague();
});

// The tests share both leagues, so a job that outlived its test would contend with the next test for their match records.
afterEach(() => Promise.all([league, otherLeague].map(({ tournamentId }) => backend.waitForJobs({ tournamentId }))));

const getPath = ({ tournamentId }, ...segments) => ['tournaments', tournamentId, ...segments].join('/');
const readDocument = (...pathParts) => backend.readDocument(getPath(...pathParts));
const mergePlayer = (playerId, { userId }) =>
  organizer.runCommand('mergePlayer', { tournamentId: league.tournamentId, playerId, userId });
const addGoal = ({ teamId, matches }, playerId, matchIndex = 0) =>
  editMatch(organizer, matches[matchIndex], buildEventEdit({ teamId, playerId }));

async function addNameOnlyPlayer() {
  const { tournamentId, teamId } = league;
  const playerId = randomUUID();
  await organizer.runCommand('addPlayer', { tournamentId, teamId, playerId, name: 'Dan O', shirtNumber: 7 });
  return playerId;
}

async function addMember(fields) {
  const client = await backend.createUserClient();
  await writeMembership(backend, { tournamentId: league.tournamentId, user: client.user, ...fields });
  return client;
}

async function addGuestPlayer(leagues = [league]) {
  const guest = await backend.createGuestClient();
  for (const { tournamentId, teamId } of leagues)
    await addRosterUser(backend, { tournamentId, teamId, user: guest.user });
  return guest;
}

/** The `[appearanceCount, goalCount]` of `playerId` once the tournament's jobs have finished, or `null`. */
async function readTotals({ tournamentId }, playerId) {
  await backend.waitForJobs({ tournamentId });
  const { rows } = await readDocument({ tournamentId }, 'stats', 'players');
  const row = rows.find((candidate) => candidate.playerId === playerId);
  return row ? [row.appearanceCount, row.goalCount] : null;
}

/** Runs `job` in this process. Its transactions and its deletion of a sign-in are steps; step `failingStepIndex` fails. */
function runJob(job, params, failingStepIndex = null) {
  const { firestore, auth } = backend.services;
  let stepCount = 0;
  function interceptStep(service, methodName) {
    async function executeStep(...args) {
      stepCount += 1;
      if (stepCount - 1 === failingStepIndex) throw new Error(`interrupted at stepIndex=${failingStepIndex}`);
      return service[methodName](...args);
    }
    return Object.create(service, { [methodName]: { value: executeStep } });
  }
  const services = { firestore: interceptStep(firestore, 'runTransaction'), auth: interceptStep(auth, 'deleteUser') };
  return job({ ...backend.services, ...services, reader: createReader(firestore), params, now: Date.now() });
}

describe("an organizer's merge", () => {
  test('a name-only record gives the member its goals and its team', async () => {
    const [playerId, member] = await Promise.all([addNameOnlyPlayer(), addMember()]);
    await addGoal(league, playerId);

    await mergePlayer(playerId, member);

    assert.deepEqual(await readTotals(league, member.user.playerId), [1, 1]);
    assert.equal((await readDocument(league, 'roster', member.user.playerId)).teamId, league.teamId);
    assert.equal((await readDocument(league, 'memberships', member.userId)).role, 'player');
  });

  test('a goal queued before the merge lands on the merged record', async () => {
    const [playerId, member] = await Promise.all([addNameOnlyPlayer(), addMember()]);
    const { match } = await addGoal(league, playerId);
    const queuedParams = buildEditParams(match, buildEventEdit({ teamId: league.teamId, playerId }));
    await mergePlayer(playerId, member);
    await backend.waitForJobs({ sourcePlayerId: playerId });

    await organizer.runCommand('editMatch', queuedParams);

    assert.deepEqual(await readTotals(league, member.user.playerId), [1, 2]);
  });

  test("a guest's record moves in that tournament only", async () => {
    const [guest, member] = await Promise.all([addGuestPlayer([league, otherLeague]), addMember()]);
    const { playerId } = guest.user;
    await Promise.all([addGoal(league, playerId), addGoal(otherLeague, playerId)]);

    await mergePlayer(playerId, member);

    assert.deepEqual([await readTotals(league, playerId), await readTotals(otherLeague, playerId)], [null, [1, 1]]);
  });

  test("a merged guest who returns does not get the member's card as their own", async () => {
    const { tournamentId } = league;
    const [guest, member] = await Promise.all([addGuestPlayer(), addMember()]);
    await mergePlayer(guest.user.playerId, member);
    await writeMembership(backend, { tournamentId, user: guest.user });

    const card = await guest.runCommand('getPlayerCard', { tournamentId, playerId: guest.user.playerId });

    assert.equal(card.userId, guest.userId);
  });

  test("a registered player's record is refused", async () => {
    const [player, member] = await Promise.all([backend.createUserClient(), addMember()]);
    await addRosterUser(backend, { tournamentId: league.tournamentId, teamId: league.teamId, user: player.user });

    await assertRefused(mergePlayer(player.user.playerId, member), 'player-not-mergeable');
  });

  test('a second merge redirects the first source', async () => {
    const [playerId, guest, member] = await Promise.all([addNameOnlyPlayer(), addGuestPlayer(), addMember()]);
    await mergePlayer(playerId, guest);

    await mergePlayer(guest.user.playerId, member);

    assert.equal((await readDocument(league, 'roster', playerId)).mergedIntoPlayerId, member.user.playerId);
  });

  // The steps are the two match records and the stats job.
  for (const stepIndex of [0, 1, 2]) {
    test(`moving events, interrupted at step ${stepIndex}, finishes with the same totals`, async () => {
      const [sourcePlayerId, targetPlayerId] = [await addNameOnlyPlayer(), await addNameOnlyPlayer()];
      await Promise.all([addGoal(league, sourcePlayerId, 0), addGoal(league, sourcePlayerId, 1)]);
      await backend.firestore
        .doc(getPath(league, 'roster', sourcePlayerId))
        .update({ mergedIntoPlayerId: targetPlayerId });
      const params = { tournamentId: league.tournamentId, sourcePlayerId };
      await assert.rejects(runJob(mergePlayerEvents, params, stepIndex), /interrupted/);

      await runJob(mergePlayerEvents, params);

      assert.deepEqual(await readTotals(league, targetPlayerId), [2, 2]);
    });
  }
});

describe("a guest's sign-in to an existing account", () => {
  async function requestCode(guest, { user: { email } }) {
    await guest.runCommand('sendSignInCode', { email });
    return { email, code: await readSignInCode(backend.environment, email) };
  }

  async function signIn(guest, account, mergesGuest) {
    await guest.runCommand('verifySignInCode', { ...(await requestCode(guest, account)), mergesGuest });
    await backend.waitForJobs({ userId: account.userId });
  }

  const createIdentities = () => Promise.all([addGuestPlayer(), backend.createUserClient()]);

  test('a guest with a record must choose', async () => {
    const [guest, account] = await createIdentities();

    await assert.rejects(signIn(guest, account), { code: 'merge-choice-required', values: { tournamentCount: 1 } });
  });

  test('declining leaves the record with the guest', async () => {
    const [guest, account] = await createIdentities();

    await signIn(guest, account, false);

    assert.equal((await readDocument(league, 'roster', guest.user.playerId)).userId, guest.userId);
  });

  test('a wrong code merges nothing', async () => {
    const [guest, account] = await createIdentities();
    const { email, code } = await requestCode(guest, account);
    const params = { email, code: code === '000000' ? '111111' : '000000', mergesGuest: true };

    await assertRefused(guest.runCommand('verifySignInCode', params), 'code-wrong');

    assert.equal((await backend.readDocument(`users/${guest.userId}`)).deletedAt, null);
  });

  test('the merged guest has no profile, membership or sign-in', async () => {
    const [guest, account] = await createIdentities();

    await signIn(guest, account, true);

    assert.deepEqual(Object.keys(await backend.readDocument(`users/${guest.userId}`)).sort(), ['deletedAt', 'id']);
    assert.equal(await readDocument(league, 'memberships', guest.userId), null);
    await assertRefused(backend.services.auth.getUser(guest.userId), 'auth/user-not-found');
  });

  test("the guest's notification preferences pass to the account", async () => {
    const [guest, account] = await createIdentities();
    await backend.firestore
      .doc(getPath(league, 'preferences', guest.userId))
      .set({ userId: guest.userId, goals: true });

    await signIn(guest, account, true);

    const preferences = await readDocument(league, 'preferences', account.userId);
    assert.deepEqual(preferences, { userId: account.userId, goals: true });
  });

  test("the guest's captaincy claim takes effect", async () => {
    const { tournamentId, teamId } = league;
    const [guest, account] = await createIdentities();
    await redeemLink(guest, await createLink(organizer, { tournamentId, kind: 'captain', teamId }));

    await signIn(guest, account, true);

    assert.equal((await readDocument(league, 'teams', teamId)).captainId, account.userId);
  });

  test("a removed account does not regain access or a team by the guest's", async () => {
    const [guest, account] = await Promise.all([addGuestPlayer(), addMember({ state: 'removed' })]);

    await signIn(guest, account, true);

    const { state } = await readDocument(league, 'memberships', account.userId);
    const { teamId } = await readDocument(league, 'roster', account.user.playerId);
    assert.deepEqual({ state, teamId }, { state: 'removed', teamId: null });
  });

  test("a removed guest's account is removed and leaves its team", async () => {
    const { tournamentId } = league;
    const [guest, account] = await Promise.all([backend.createGuestClient(), backend.createUserClient()]);
    await writeMembership(backend, { tournamentId, user: guest.user, state: 'removed' });
    await addRosterUser(backend, { tournamentId, teamId: league.teamId, user: account.user });

    await signIn(guest, account, true);

    const { state } = await readDocument(league, 'memberships', account.userId);
    const { teamId } = await readDocument(league, 'roster', account.user.playerId);
    assert.deepEqual({ state, teamId }, { state: 'removed', teamId: null });
  });

  test("an account deleted during the merge leaves the guest's goals anonymous", async () => {
    const [guest, account] = await Promise.all([addGuestPlayer(), backend.createUserClient({ deletedAt: 1 })]);
    const { playerId } = guest.user;
    await addGoal(league, playerId);

    await runJob(mergeGuest, { guestId: guest.userId, guestPlayerId: playerId, userId: account.userId });

    const { events } = await readDocument(league, 'events', league.matches[0].id);
    assert.equal((await readDocument(league, 'roster', events.at(-1).playerId)).isDeleted, true);
  });

  // The steps are the two tournaments and the deletion of the guest's sign-in.
  for (const stepIndex of [0, 1, 2]) {
    test(`a merge interrupted at step ${stepIndex} finishes with the same totals`, async () => {
      const leagues = [league, otherLeague];
      const [guest, account] = await Promise.all([addGuestPlayer(leagues), backend.createUserClient()]);
      await Promise.all(leagues.map((scope) => addGoal(scope, guest.user.playerId)));
      const params = { guestId: guest.userId, guestPlayerId: guest.user.playerId, userId: account.userId };
      await assert.rejects(runJob(mergeGuest, params, stepIndex), /interrupted/);

      await runJob(mergeGuest, params);

      for (const scope of leagues) assert.deepEqual(await readTotals(scope, account.user.playerId), [1, 1]);
    });
  }
});
