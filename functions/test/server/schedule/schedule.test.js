import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getExpectedState, HOUR_MS } from '@cupside/domain';
import { switchNotificationsOn } from '../../../../dev/seed/notifications.js';
import { buildScheduleOptions } from '../../../../dev/seed/scheduleOptions.js';
import { addFollower, createTournament, editMatch, listMatches } from '../../../../dev/seed/tournaments.js';
import { listSlots } from '../../../src/commands/schedule/listSlots.js';
import { assertRefused, backend } from '../backend.js';

const listKickoffs = (matches) => matches.map(({ kickoff }) => kickoff);

/** A league of 3 teams on 2 venues: 3 matches, no two of which can be played at once. */
async function createScenario(optionFields) {
  const organizer = await backend.createUserClient();
  const { tournamentId, venues, matches } = await createTournament(organizer, { teamCount: 3 });
  const options = buildScheduleOptions({ venueIds: venues.map(({ id }) => id), ...optionFields });
  const runCommand = (commandName, params) => organizer.runCommand(commandName, { tournamentId, ...params });
  const previewSchedule = () => runCommand('previewSchedule', { options });
  const saveSchedule = async (plan) =>
    runCommand('saveSchedule', { options, planHash: (plan ?? (await previewSchedule())).planHash });
  return {
    organizer,
    tournamentId,
    matches,
    previewSchedule,
    saveSchedule,
    readMatches: () => listMatches(organizer, tournamentId),
    shiftMatches: (shift, targetMatches) =>
      runCommand('shiftMatches', {
        shift,
        targets: targetMatches.map((match) => ({ matchId: match.id, expected: getExpectedState(match) })),
      }),
  };
}

async function createScheduledScenario() {
  const scenario = await createScenario();
  await scenario.saveSchedule();
  return { ...scenario, matches: await scenario.readMatches() };
}

describe('slots', () => {
  const tournament = {
    startDate: '2027-03-21',
    endDate: '2027-03-28',
    startsAt: Date.parse('2027-03-20T23:00Z'),
    endsAt: Date.parse('2027-03-28T22:00Z'),
    timeZone: 'Europe/Madrid',
  };
  const options = buildScheduleOptions({
    repeat: 'weekly',
    startDate: '2027-03-21',
    weekdays: [0],
    lastKickoff: '10:00',
  });
  const listStarts = (now, changes) =>
    listSlots({ tournament, options: { ...options, ...changes }, now }).map(({ start }) =>
      new Date(start).toISOString(),
    );

  test('Sundays at 10:00 keep their local time across a clock change', () => {
    assert.deepEqual(listStarts(0), ['2027-03-21T09:00:00.000Z', '2027-03-28T08:00:00.000Z']);
  });

  test('kickoffs are in the time zone of the options', () => {
    assert.equal(listStarts(0, { timeZone: 'Europe/London' })[0], '2027-03-21T10:00:00.000Z');
  });

  test('a slot that another time zone moves before the tournament is left out', () => {
    assert.deepEqual(listStarts(0, { timeZone: 'Pacific/Auckland' }), ['2027-03-27T21:00:00.000Z']);
  });

  test('a slot in the past is left out', () => {
    assert.deepEqual(listStarts(Date.parse('2027-03-21T09:01Z')), ['2027-03-28T08:00:00.000Z']);
  });
});

describe('automatic scheduling', () => {
  test('saving stores the preview and raises only scheduleVersion', async () => {
    const { previewSchedule, saveSchedule, readMatches } = await createScenario();
    const plan = await previewSchedule();

    await saveSchedule(plan);

    assert.deepEqual(
      (await readMatches()).map(({ id, kickoff, venueId, version, scheduleVersion }) => ({
        matchId: id,
        kickoff,
        venueId,
        version,
        scheduleVersion,
      })),
      plan.assignments.map((assignment) => ({ ...assignment, version: 0, scheduleVersion: 1 })),
    );
  });

  test('a preview is refused after a match was rescheduled', async () => {
    const { organizer, matches, previewSchedule, saveSchedule } = await createScenario();
    const plan = await previewSchedule();
    await editMatch(organizer, matches[0], { type: 'setSchedule', kickoff: Date.now(), venueId: null });

    await assertRefused(saveSchedule(plan), 'schedule-changed');
  });

  test('the other matches fit around one that has a time', async () => {
    const { organizer, matches, previewSchedule } = await createScenario();
    const [{ kickoff, venueId }] = (await previewSchedule()).assignments;
    await editMatch(organizer, matches[2], { type: 'setSchedule', kickoff: kickoff + HOUR_MS, venueId });

    const { assignments } = await previewSchedule();

    assert.deepEqual(listKickoffs(assignments), [kickoff + 4 * HOUR_MS, kickoff + 6 * HOUR_MS]);
  });

  test('a schedule that does not fit its dates is counted and refused', async () => {
    const { previewSchedule, saveSchedule } = await createScenario({ lastKickoff: '12:00' });

    assert.equal((await previewSchedule()).unassignedCount, 1);
    await assertRefused(saveSchedule(), 'dates-too-short');
  });
});

describe('shiftMatches', () => {
  test("a delay adds to each match's own", async () => {
    const { matches, shiftMatches, readMatches } = await createScheduledScenario();
    await shiftMatches({ type: 'delay', minutes: 10 }, matches.slice(2));

    await shiftMatches({ type: 'delay', minutes: 30 }, (await readMatches()).slice(1));

    assert.deepEqual(
      (await readMatches()).map(({ delayMinutes }) => delayMinutes),
      [0, 30, 40],
    );
  });

  test('a postponement changes nothing if one of its matches has started', async () => {
    const { organizer, matches, shiftMatches, readMatches } = await createScheduledScenario();
    await editMatch(organizer, matches[1], { type: 'start', startedAt: Date.now() });

    await assertRefused(shiftMatches({ type: 'postpone' }, matches), 'version-conflict');

    assert.deepEqual(listKickoffs(await readMatches()), listKickoffs(matches));
  });

  test('a follower gets one notification for all postponed matches', async () => {
    const { organizer, tournamentId, matches, shiftMatches } = await createScheduledScenario();
    await backend.waitForJobs({ tournamentId });
    const follower = await backend.createUserClient();
    await addFollower(organizer, follower, tournamentId);
    await switchNotificationsOn(follower, tournamentId);

    await shiftMatches({ type: 'postpone' }, matches);
    await backend.waitForJobs({ tournamentId });

    const { docs } = await backend.firestore.collection(`users/${follower.userId}/notifications`).get();
    const scheduleEntries = docs.filter(({ id }) => id.startsWith('schedule-'));
    assert.deepEqual(
      scheduleEntries.map((entry) => entry.get('matchCount')),
      [3],
    );
  });

  test('a notification about several matches names the first of their rounds', async () => {
    const { organizer, tournamentId, matches, shiftMatches } = await createScheduledScenario();
    await backend.waitForJobs({ tournamentId });
    const follower = await backend.createUserClient();
    await addFollower(organizer, follower, tournamentId);
    await switchNotificationsOn(follower, tournamentId);

    await shiftMatches({ type: 'postpone' }, matches.slice(1));
    await backend.waitForJobs({ tournamentId });

    const { docs } = await backend.firestore.collection(`users/${follower.userId}/notifications`).get();
    assert.equal(docs.find(({ id }) => id.startsWith('schedule-')).get('round'), 2);
  });
});
