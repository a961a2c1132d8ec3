import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { inspect } from 'node:util';
import { DEFAULT_FIXTURE_OPTIONS, DomainError } from '@cupside/domain';
import { createIsolatedBackend } from '../../../../dev/backend/createIsolatedBackend.js';
import { buildEditParams, buildEventEdit } from '../../../../dev/seed/tournaments.js';
import { backend as sharedBackend } from '../backend.js';
import { createFixture } from '../refusals/createFixture.js';
import { loadCommandCases } from '../refusals/loadCommandCases.js';
import { generateInvalidInputs, listNodes, replaceNode } from './generateInvalidInputs.js';
import { listWrittenPaths } from './listWrittenPaths.js';

const OPTIONAL_FIELDS_BY_COMMAND = {
  addPlayer: ['shirtNumber'],
  confirmQualifiers: ['teamIds.0', 'teamIds.1'],
  createLink: ['validityDays'],
  editMatch: [
    ...['expected.homeTeamId', 'expected.awayTeamId', 'edit.kickoff', 'edit.venueId', 'edit.shootout'],
    ...['edit.event.teamId', 'edit.event.playerId', 'edit.event.minute', 'edit.event.note'],
  ],
  generateFixtures: ['options'],
  setPointsAdjustment: ['pointsAdjustment'],
  shiftMatches: ['targets.0.expected.homeTeamId', 'targets.0.expected.awayTeamId'],
  updatePlayer: ['shirtNumber'],
  updateTournament: ['changes.town'],
  verifySignInCode: ['names'],
};

// Any id is valid in these fields.
const FIELDS_WITHOUT_LOOKUP = [
  // A new venue's id is chosen on the phone.
  'saveVenue.venueId',
  // These skip a request or a team membership that has already ended.
  'decideAccessRequests.userIds.0',
  'leaveTeam.teamId',
  // A change of schedule does not depend on the teams.
  'editMatch.expected.homeTeamId',
  'editMatch.expected.awayTeamId',
  'shiftMatches.targets.0.expected.homeTeamId',
  'shiftMatches.targets.0.expected.awayTeamId',
];

const backend = createIsolatedBackend(sharedBackend);
const [fixture, otherFixture] = await Promise.all([createFixture(backend), createFixture(backend)]);
const { organizer } = fixture.clients;
await organizer.runCommand('acceptCommunityRules', {});

/** The shapes of params that the refusal tables, with one case a command, do not reach. */
function listParamVariants({ tournamentId, teams, teamId, playerId, venueId, match }) {
  const edits = [
    buildEventEdit({ type: 'incident', teamId, playerId, minute: 12, note: 'Floodlights failed' }),
    { type: 'setSchedule', kickoff: Date.now(), venueId },
    { type: 'setAppearances', teamId, playerIds: [playerId] },
    { type: 'enterFinalScore', homeScore: 1, awayScore: 1, shootout: { homeScore: 4, awayScore: 3 } },
    { type: 'recordForfeit', status: 'forfeit', absentTeamIds: [teamId] },
  ];
  const players = [{ playerId: 'imported-player', name: 'Noor Patel' }];
  return [
    ...edits.map((edit) => ['editMatch', buildEditParams(match, edit)]),
    ['generateFixtures', { tournamentId, teamIds: teams.map(({ id }) => id), options: DEFAULT_FIXTURE_OPTIONS }],
    ['importTeams', { tournamentId, teams: [{ teamId, isNew: false, name: teams[0].name, players }] }],
  ];
}

const validRequests = listParamVariants(fixture);
for (const [commandName, { buildParams }] of await loadCommandCases()) {
  validRequests.push([commandName, await buildParams(fixture)]);
}

/** `accepted`, the code of a refusal, or the text of an internal error. */
async function getOutcome(request) {
  try {
    await request;
    return 'accepted';
  } catch (error) {
    return error instanceof DomainError ? error.code : `internal error: ${error.message.slice(0, 100)}`;
  }
}

/** Describes each of `invalidInputs` that `sendInput` does not answer with `invalid-params`. */
async function listUnexpectedOutcomes(invalidInputs, sendInput) {
  const descriptions = [];
  for (const { field, value, input } of invalidInputs) {
    const outcome = await getOutcome(sendInput(input));
    if (outcome === 'invalid-params') continue;
    descriptions.push(`${field}=${inspect(value, { maxStringLength: 20, breakLength: Infinity })}: ${outcome}`);
  }
  return descriptions;
}

function sendInvalidParams(commandName) {
  const invalidInputs = validRequests
    .filter(([name]) => name === commandName)
    .flatMap(([, params]) => generateInvalidInputs(params, OPTIONAL_FIELDS_BY_COMMAND[commandName]));
  return listUnexpectedOutcomes(invalidInputs, (params) => organizer.runCommand(commandName, params));
}

const unexpectedOutcomesByCommand = new Map();
const pathsWrittenByInvalidParams = await listWrittenPaths(backend, async () => {
  for (const commandName of new Set(validRequests.map(([name]) => name))) {
    unexpectedOutcomesByCommand.set(commandName, await sendInvalidParams(commandName));
  }
});

describe('malformed input', () => {
  for (const [commandName, unexpectedOutcomes] of unexpectedOutcomesByCommand) {
    test(`${commandName} refuses it as invalid-params`, () => {
      assert.deepEqual(unexpectedOutcomes, []);
    });
  }

  test('no command writes anything for it', () => {
    assert.deepEqual(pathsWrittenByInvalidParams, []);
  });

  test('a malformed envelope is refused', async () => {
    const invalidEnvelopes = generateInvalidInputs({
      commandId: 'command-1',
      commandName: 'deleteAccount',
      params: {},
    });

    assert.deepEqual(await listUnexpectedOutcomes(invalidEnvelopes, organizer.sendEnvelope), []);
  });

  test('the name of an inherited property is not a command', async () => {
    assert.equal(await getOutcome(organizer.runCommand('constructor', {})), 'unknown-command');
  });
});

describe("another tournament's ids", () => {
  const listIds = ({ teams, venueId, match, clients }) => [
    ...teams.flatMap(({ id, players }) => [id, ...players.map(({ playerId }) => playerId)]),
    ...Object.values(clients).flatMap(({ userId }) => userId ?? []),
    venueId,
    match.id,
  ];
  const otherIds = listIds(otherFixture);
  const otherIdsById = new Map(listIds(fixture).map((id, index) => [id, otherIds[index]]));
  const scopedRequests = validRequests.filter(([, params]) => params.tournamentId);

  test('every command for members refuses the other tournamentId and writes nothing', async () => {
    const publicCommandNames = ['getTournamentPreview', 'requestAccess', 'withdrawAccessRequest'];
    const memberRequests = scopedRequests.filter(([commandName]) => !publicCommandNames.includes(commandName));

    const writtenPaths = await listWrittenPaths(backend, async () => {
      for (const [commandName, params] of memberRequests) {
        const request = organizer.runCommand(commandName, { ...params, tournamentId: otherFixture.tournamentId });
        assert.equal(await getOutcome(request), 'access-required', `commandName=${commandName}`);
      }
    });

    assert.deepEqual(writtenPaths, []);
  });

  test('a team, player, venue, match or member of the other tournament is refused, and nothing is written', async () => {
    const requests = scopedRequests.flatMap(([commandName, params]) =>
      listNodes(params)
        .filter(({ value }) => otherIdsById.has(value))
        .map(({ keys, value }) => ({
          field: [commandName, ...keys].join('.'),
          commandName,
          params: replaceNode(params, keys, otherIdsById.get(value)),
        }))
        .filter(({ field }) => !FIELDS_WITHOUT_LOOKUP.includes(field)),
    );
    const failures = [];

    const writtenPaths = await listWrittenPaths(backend, async () => {
      for (const { field, commandName, params } of requests) {
        const outcome = await getOutcome(organizer.runCommand(commandName, params));
        if (/^(accepted|internal error)/.test(outcome)) failures.push(`${field}: ${outcome}`);
      }
    });

    assert.deepEqual({ failures, writtenPaths }, { failures: [], writtenPaths: [] });
  });
});
