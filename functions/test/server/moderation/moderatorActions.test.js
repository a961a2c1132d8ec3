import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { Timestamp } from 'firebase-admin/firestore';
import { addRosterUser } from '../../../../dev/backend/addRosterUser.js';
import {
  buildProfileTarget,
  buildStoryTarget,
  buildTournamentTarget,
  sendReport,
} from '../../../../dev/seed/moderation.js';
import { uploadSample, writeStory } from '../../../../dev/seed/stories.js';
import { createTournament } from '../../../../dev/seed/tournaments.js';
import { setModeratorRole } from '../../../src/moderation/setModeratorRole.js';
import { createWebSession, deleteWebSession } from '../../../src/web/webSessions.js';
import { assertRefused, backend } from '../backend.js';

const { firestore, services } = backend;
const [moderator, organizer] = await Promise.all([
  backend.createUserClient({ isModerator: true }),
  backend.createUserClient(),
]);
const createDraft = () => createTournament(organizer, { teamCount: 0, hasFixtures: false });
const { tournamentId, teams } = await createTournament(organizer, { teamCount: 1, hasFixtures: false });

const applyAction = (actionName, target, params) =>
  moderator.runCommand('applyModerationAction', { actionName, target, ...params });
const readUser = ({ userId }) => backend.readDocument(`users/${userId}`);
const readStory = ({ id }) => backend.readDocument(`tournaments/${tournamentId}/stories/${id}`);
const readTournament = ({ targetId }) => backend.readDocument(`tournaments/${targetId}`);

async function listByTarget(collectionName, { targetId }) {
  const { docs } = await firestore.collection(collectionName).where('targetId', '==', targetId).get();
  return docs.map((snapshot) => snapshot.data());
}

async function listQueueItems(queueName, { targetId }) {
  const queues = await moderator.runCommand('getModerationQueues', {});
  return queues[queueName].filter(({ target }) => target.targetId === targetId);
}

async function createReportedPlayer(fields) {
  const client = await backend.createUserClient(fields);
  await addRosterUser(backend, { tournamentId, teamId: teams[0].id, user: client.user });
  const target = buildProfileTarget(client);
  await sendReport(organizer, target);
  return { ...client, target };
}

async function createUserWithHeldPhoto() {
  const client = await backend.createUserClient();
  const photoSubmission = { id: 'photo-2', url: await uploadSample(client), moderation: 'pending', createdAt: 1 };
  await firestore.doc(`users/${client.userId}`).update({ photoSubmission });
  return { ...client, photoSubmission, target: buildProfileTarget(client) };
}

describe('reports', () => {
  test('the queue groups reports by target', async () => {
    const { target } = await createReportedPlayer();
    await sendReport(await backend.createUserClient(), target, { reason: 'hate' });

    const items = await listQueueItems('reported', target);

    assert.deepEqual(
      items.map(({ reports }) => reports.map(({ reason }) => reason)),
      [['hate', 'spam']],
    );
  });

  test('the queue does not identify a reporter', async () => {
    const { target } = await createReportedPlayer();

    const [item] = await listQueueItems('reported', target);

    assert.doesNotMatch(JSON.stringify(item), new RegExp(organizer.userId));
  });

  test('dismissing closes the reports and leaves the target unchanged', async () => {
    const player = await createReportedPlayer();

    await applyAction('dismissReports', player.target);

    assert.equal((await listByTarget('reports', player.target))[0].state, 'dismissed');
    assert.deepEqual(await readUser(player), player.user);
  });

  test('a repeated decision is refused as already handled', async () => {
    const { target } = await createReportedPlayer();
    await applyAction('dismissReports', target);

    await assertRefused(applyAction('dismissReports', target), 'already-handled');
  });

  test('an action is logged with ids only', async () => {
    const { target, userId } = await createReportedPlayer();

    await applyAction('resetName', target);

    const [{ id, createdAt, ...fields }] = await listByTarget('auditLog', target);
    const expected = { ...target, tournamentId: null, userId, moderatorId: moderator.userId, actionName: 'resetName' };
    assert.deepEqual(fields, expected);
  });
});

describe('media', () => {
  test('approving publishes a held story', async () => {
    const story = await writeStory(services, organizer, { tournamentId, moderation: 'pending' });
    const [{ target }] = await listQueueItems('held', buildStoryTarget(story));

    await applyAction('approveMedia', target);

    assert.equal((await readStory(story)).moderation, 'approved');
  });

  test('removing a reported story rejects it and marks its reports as actioned', async () => {
    const story = await writeStory(services, await createReportedPlayer(), { tournamentId });
    const target = buildStoryTarget(story);
    await sendReport(organizer, target);

    await applyAction('removeMedia', target);

    assert.equal((await readStory(story)).moderation, 'rejected');
    assert.equal((await listByTarget('reports', target))[0].state, 'actioned');
  });

  test('approving publishes a held profile photo', async () => {
    const user = await createUserWithHeldPhoto();
    const [{ heldPhoto }] = await listQueueItems('held', user.target);

    await applyAction('approveMedia', user.target, { photoId: heldPhoto.id });

    assert.equal((await readUser(user)).photoUrl, user.photoSubmission.url);
  });

  test('an approval does not apply to a photo that replaced the one reviewed', async () => {
    const { target } = await createUserWithHeldPhoto();

    await assertRefused(applyAction('approveMedia', target, { photoId: 'photo-1' }), 'already-handled');
  });

  test('resetting a photo clears it', async () => {
    const user = await createUserWithHeldPhoto();
    await applyAction('approveMedia', user.target, { photoId: user.photoSubmission.id });

    await applyAction('resetPhoto', user.target);

    assert.equal((await readUser(user)).photoUrl, null);
  });
});

describe('users', () => {
  test('resetting a name also replaces its roster copy', async () => {
    const { target, user } = await createReportedPlayer({ firstName: 'Rude' });

    await applyAction('resetName', target);

    await backend.waitForJobs({ userId: user.id });
    const entry = await backend.readDocument(`tournaments/${tournamentId}/roster/${user.playerId}`);
    assert.match(entry.name, /^Player \w{4}$/);
  });

  test('a suspension applies at once to a signed-in client', async () => {
    const player = await createReportedPlayer();

    await applyAction('suspendUser', player.target);

    await assertRefused(player.runCommand('acceptCommunityRules', {}), 'account-suspended');
    await assertRefused(player.api.readSource({ path: `tournaments/${tournamentId}` }), 'permission-denied');
  });

  test('lifting a suspension restores access', async () => {
    const player = await createReportedPlayer();
    await applyAction('suspendUser', player.target);

    await applyAction('unsuspendUser', player.target);

    assert.equal((await player.api.readSource({ path: `tournaments/${tournamentId}` })).id, tournamentId);
  });

  test('a moderator cannot suspend their own account', async () => {
    await assertRefused(applyAction('suspendUser', buildProfileTarget(moderator)), 'already-handled');
  });
});

describe('tournaments', () => {
  test('a hidden tournament is unavailable to non-members', async () => {
    const draft = await createDraft();

    await applyAction('hideTournament', buildTournamentTarget(draft));

    const params = { tournamentId: draft.tournamentId };
    await assertRefused(moderator.runCommand('getTournamentPreview', params), 'tournament-unavailable');
  });

  for (const [status, isListed] of Object.entries({ draft: true, cancelled: false })) {
    test(`unhiding a ${status} tournament sets isListed=${isListed}`, async () => {
      const target = buildTournamentTarget(await createDraft());
      await applyAction('hideTournament', target);
      await firestore.doc(`tournaments/${target.targetId}`).update({ status });

      await applyAction('unhideTournament', target);

      assert.equal((await readTournament(target)).isListed, isListed);
    });
  }

  test('resetting a tournament’s name replaces it', async () => {
    const target = buildTournamentTarget(await createDraft());

    await applyAction('resetTournamentName', target);

    assert.match((await readTournament(target)).name, /^Tournament \w{4}$/);
  });
});

describe('web sessions', () => {
  const createSession = ({ userId }) => createWebSession(firestore, { userId, now: Date.now() });

  async function getQueuesOutcome(sessionToken) {
    const response = await fetch(`${backend.environment.httpFunctionUrl}/api/commands`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Session-Token': sessionToken },
      body: JSON.stringify({ commandId: 'command-1', commandName: 'getModerationQueues', params: {} }),
    });
    return (await response.json()).error?.code ?? 'accepted';
  }

  test('an open session follows each change of the moderator role', async () => {
    const client = await backend.createUserClient();
    const sessionToken = await createSession(client);

    const outcomes = [];
    for (const isModerator of [true, false]) {
      await setModeratorRole(services, { email: client.user.email, isModerator });
      outcomes.push(await getQueuesOutcome(sessionToken));
    }

    assert.deepEqual(outcomes, ['accepted', 'moderator-required']);
  });

  test('a deleted session is refused', async () => {
    const sessionToken = await createSession(moderator);

    await deleteWebSession(firestore, sessionToken);

    assert.equal(await getQueuesOutcome(sessionToken), 'sign-in-required');
  });

  test('an expired session is refused before Firestore deletes it', async () => {
    const client = await backend.createUserClient({ isModerator: true });
    const sessionToken = await createSession(client);
    const { docs } = await firestore.collection('webSessions').where('userId', '==', client.userId).get();

    await docs[0].ref.update({ deleteAt: Timestamp.now() });

    assert.equal(await getQueuesOutcome(sessionToken), 'sign-in-required');
  });
});
