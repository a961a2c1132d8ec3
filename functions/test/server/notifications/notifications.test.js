import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { hasTeam, HOUR_MS, NOTIFICATION_LIFETIME_MS } from '@cupside/domain';
import { addRosterUser } from '../../../../dev/backend/addRosterUser.js';
import { createLink, redeemLink } from '../../../../dev/seed/links.js';
import { switchNotificationsOn } from '../../../../dev/seed/notifications.js';
import { addFollower, buildEventEdit, createTournament, editMatch } from '../../../../dev/seed/tournaments.js';
import { enqueueDueReminders } from '../../../src/scheduled/enqueueDueReminders.js';
import { backend } from '../backend.js';

const { firestore, services } = backend;

const listPushes = ({ userId }) => services.pushGateway.listSentPayloads(userId);
const listPushedTypes = async (client) => (await listPushes(client)).map(({ data }) => data.type);

async function listInbox({ userId }, type) {
  const { docs } = await firestore.collection(`users/${userId}/notifications`).where('type', '==', type).get();
  return docs.map((snapshot) => snapshot.data());
}

/** A tournament whose `editAndWait` resolves after the edit's jobs. */
async function createFixture(options) {
  const organizer = await backend.createUserClient();
  const tournament = await createTournament(organizer, { teamNames: ['Foundry', 'Millbrook'], ...options });
  const { tournamentId } = tournament;
  const waitForJobs = () => backend.waitForJobs({ tournamentId });
  return {
    ...tournament,
    organizer,
    waitForJobs,
    async addSubscriber(changes) {
      const client = await backend.createUserClient();
      await addFollower(organizer, client, tournamentId);
      await switchNotificationsOn(client, tournamentId, changes);
      return client;
    },
    async editAndWait(...edits) {
      await editMatch(organizer, tournament.matches[0], ...edits);
      await waitForJobs();
    },
  };
}

describe('a match with one goal', () => {
  const clients = {};
  let scorer;
  let match;

  before(async () => {
    const fixture = await createFixture({ teamNames: ['Foundry', 'Millbrook', 'Canal'], playersPerTeam: 1 });
    const { organizer, tournamentId, teams, addSubscriber } = fixture;
    [match] = fixture.matches;
    [scorer] = teams.find(({ id }) => id === match.homeTeamId).players;
    clients.organizer = organizer;
    await switchNotificationsOn(organizer, tournamentId);
    clients.withoutBell = await backend.createUserClient();
    await addFollower(organizer, clients.withoutBell, tournamentId);
    for (const name of ['follower', 'removed', 'suspended']) clients[name] = await addSubscriber();
    clients.resultsOnly = await addSubscriber({ goals: false });
    const teamIds = { homePlayer: match.homeTeamId, otherPlayer: teams.find(({ id }) => !hasTeam(match, id)).id };
    for (const [name, teamId] of Object.entries(teamIds)) {
      clients[name] = await addSubscriber({ onlyMyTeam: true });
      await addRosterUser(services, { tournamentId, teamId, user: clients[name].user });
    }
    clients.homeFollower = await addSubscriber({ onlyMyTeam: true, followedTeamId: teamIds.homePlayer });
    clients.otherFollower = await addSubscriber({ onlyMyTeam: true, followedTeamId: teamIds.otherPlayer });
    clients.deletedTeamFollower = await addSubscriber({ onlyMyTeam: true, followedTeamId: 'deleted-team' });
    await firestore
      .doc(`tournaments/${tournamentId}/memberships/${clients.removed.userId}`)
      .update({ state: 'removed' });
    await firestore.doc(`users/${clients.suspended.userId}`).update({ suspendedAt: Date.now() });

    await fixture.editAndWait(
      { type: 'start', startedAt: Date.now() },
      buildEventEdit({ teamId: match.homeTeamId, playerId: scorer.playerId, minute: 23 }),
    );
    await fixture.editAndWait({ type: 'finish' });
    await fixture.editAndWait({ type: 'resume' }, { type: 'finish' });
  });

  test('pushes the goal with its score and scorer', async () => {
    const [{ title, body }] = await listPushes(clients.follower);

    assert.match(title, /^Goal! \w+ 1–0 \w+$/);
    assert.equal(body, `${scorer.name} 23′`);
  });

  test('pushes the result with its scorers', async () => {
    const [, { title, body }] = await listPushes(clients.follower);

    assert.match(title, /^Full time: \w+ 1–0 \w+$/);
    assert.equal(body, `${scorer.name} 23′`);
  });

  test('a push has the id of its inbox entry and names its match', async () => {
    const [[push], [entry]] = [await listPushes(clients.follower), await listInbox(clients.follower, 'goal')];

    assert.deepEqual([push.id, push.data.matchId], [entry.id, match.id]);
  });

  test('finishing again with the same score adds no entry', async () => {
    assert.equal((await listInbox(clients.follower, 'result')).length, 1);
  });

  test('an inbox entry holds neither the scorer’s name nor their id', async () => {
    const [entry] = await listInbox(clients.follower, 'goal');

    assert.doesNotMatch(JSON.stringify(entry), new RegExp(`${scorer.name}|${scorer.playerId}`));
  });

  test('an inbox entry expires after 30 days', async () => {
    const [{ createdAt, deleteAt }] = await listInbox(clients.follower, 'goal');

    assert.equal(deleteAt.toMillis() - createdAt, NOTIFICATION_LIFETIME_MS);
  });

  test('a preference that is off stops only its own category', async () => {
    assert.deepEqual(new Set(await listPushedTypes(clients.resultsOnly)), new Set(['result']));
  });

  test('"only my team" includes the player’s own match', async () => {
    assert.equal((await listInbox(clients.homePlayer, 'goal')).length, 1);
  });

  test('"only my team" includes the match of a followed team', async () => {
    assert.equal((await listInbox(clients.homeFollower, 'goal')).length, 1);
  });

  test('"only my team" has no effect once the followed team is deleted', async () => {
    assert.equal((await listInbox(clients.deletedTeamFollower, 'goal')).length, 1);
  });

  const UNREACHED_CLIENTS = {
    otherFollower: 'another team’s follower with "only my team"',
    withoutBell: 'a member who never tapped the bell',
    removed: 'a removed member',
    suspended: 'a suspended user',
    otherPlayer: 'another team’s player with "only my team"',
    organizer: 'the organizer who recorded it',
  };
  for (const [name, description] of Object.entries(UNREACHED_CLIENTS)) {
    test(`${description} gets nothing`, async () => {
      assert.deepEqual([await listPushes(clients[name]), await listInbox(clients[name], 'goal')], [[], []]);
    });
  }
});

describe('a withdrawal that forfeits two matches', () => {
  let fixture;
  let follower;

  async function setWithdrawal(isWithdrawn) {
    const { organizer, tournamentId, teams, waitForJobs } = fixture;
    await organizer.runCommand('setTeamWithdrawal', { tournamentId, teamId: teams[0].id, isWithdrawn });
    await waitForJobs();
  }

  before(async () => {
    fixture = await createFixture({ teamNames: ['Foundry', 'Millbrook', 'Canal'] });
    follower = await fixture.addSubscriber();
    await setWithdrawal(true);
  });

  test('is one push that names the team', async () => {
    const titles = (await listPushes(follower)).map(({ title }) => title);

    assert.deepEqual(titles, ['Foundry has withdrawn']);
  });

  test('sends nothing more when it is undone', async () => {
    await setWithdrawal(false);

    assert.deepEqual(await listPushedTypes(follower), ['withdrawal']);
  });
});

describe('reminders', () => {
  // Far from the kickoffs of other tests, which share the database.
  const KICKOFF = Date.UTC(2080, 0, 7, 14);

  async function createScheduledFixture() {
    const fixture = await createFixture({ timeZone: 'Europe/Rome' });
    await fixture.editAndWait({ type: 'setSchedule', kickoff: KICKOFF, venueId: null });
    const follower = await fixture.addSubscriber();
    async function countRemindersAt(now) {
      await enqueueDueReminders(services, now);
      await fixture.waitForJobs();
      return (await listInbox(follower, 'reminder')).length;
    }
    return { ...fixture, follower, countRemindersAt };
  }

  test('a match gets one reminder however often the task runs', async () => {
    const { countRemindersAt } = await createScheduledFixture();

    await countRemindersAt(KICKOFF - HOUR_MS);

    assert.equal(await countRemindersAt(KICKOFF - HOUR_MS / 2), 1);
  });

  test('a moved kickoff moves its reminder', async () => {
    const { editAndWait, countRemindersAt } = await createScheduledFixture();

    await editAndWait({ type: 'setSchedule', kickoff: KICKOFF + 3 * HOUR_MS, venueId: null });

    assert.equal(await countRemindersAt(KICKOFF - HOUR_MS), 0);
    assert.equal(await countRemindersAt(KICKOFF + 2 * HOUR_MS), 1);
  });

  test('a delay is pushed with the new time in the tournament’s time zone', async () => {
    const { editAndWait, follower } = await createScheduledFixture();

    await editAndWait({ type: 'setDelay', delayMinutes: 20 });

    const [{ title, body }] = await listPushes(follower);
    assert.match(`${title} ${body}`, /^Delayed: .* 3:20\sPM$/);
  });
});

describe('inbox-only entries', () => {
  let fixture;
  let member;

  before(async () => {
    fixture = await createFixture();
    member = await fixture.addSubscriber();
    await switchNotificationsOn(fixture.organizer, fixture.tournamentId);
  });

  test('a request reaches the organizer and is not pushed', async () => {
    const [{ requesterId }] = await listInbox(fixture.organizer, 'accessRequested');

    assert.deepEqual([requesterId, await listPushes(fixture.organizer)], [member.userId, []]);
  });

  test('an approval reaches the requester', async () => {
    assert.equal((await listInbox(member, 'accessApproved')).length, 1);
  });

  test('a denial reaches the requester', async () => {
    const { organizer, tournamentId } = fixture;
    const requester = await backend.createGuestClient();
    await requester.runCommand('requestAccess', { tournamentId });

    await organizer.runCommand('decideAccessRequests', { tournamentId, userIds: [requester.userId], state: 'denied' });

    assert.equal((await listInbox(requester, 'accessDenied')).length, 1);
  });

  test('an announcement reaches a member’s inbox and is not pushed', async () => {
    const { organizer, tournamentId } = fixture;

    await organizer.runCommand('postAnnouncement', { tournamentId, announcementId: 'kits', text: 'Bring both kits.' });
    await fixture.waitForJobs();

    const [{ announcementId }] = await listInbox(member, 'announcement');
    const { text } = await member.api.readSource({
      path: `tournaments/${tournamentId}/announcements/${announcementId}`,
    });
    assert.deepEqual([text, await listPushes(member)], ['Bring both kits.', []]);
  });

  test('a team’s captaincy claims are one entry for the organizer', async () => {
    const { organizer, tournamentId, teams } = fixture;
    const link = await createLink(organizer, { tournamentId, kind: 'captain', teamId: teams[0].id });

    for (let index = 0; index < 3; index += 1) await redeemLink(await backend.createUserClient(), link);

    assert.equal((await listInbox(organizer, 'captaincyClaimed')).length, 1);
  });
});
