import { DomainError } from '../DomainError.js';
import { LIMITS, requireWithinLimit } from '../limits.js';
import { booleanSchema, createListSchema, createObjectSchema, getNameKey, idSchema } from '../schemas/index.js';
import { createTeam } from '../teams/createTeam.js';
import { listTeamPlayers } from '../teams/rosterRules.js';
import { createRosterEntry } from '../tournaments/rosterEntry.js';
import { playerFields, teamFields } from '../tournaments/tournamentSchemas.js';
import { requireOpenTournament } from '../tournaments/tournamentStatus.js';

const importedTeamSchema = createObjectSchema({
  teamId: idSchema,
  isNew: booleanSchema,
  ...teamFields,
  players: createListSchema(createObjectSchema({ playerId: idSchema, ...playerFields }), LIMITS.playersPerTeam),
});

export const importTeamsParamsSchema = createObjectSchema({
  tournamentId: idSchema,
  teams: createListSchema(importedTeamSchema, LIMITS.teams).min(1),
});

function planTeam({ name, players }, { teams, rosterEntries, newTeamId }) {
  const existingTeam = teams.find((team) => getNameKey(team.name) === getNameKey(name)) ?? null;
  const currentPlayers = existingTeam ? listTeamPlayers(rosterEntries, existingTeam.id) : [];
  const currentNameKeys = new Set(currentPlayers.map((player) => getNameKey(player.name)));
  const newPlayers = players.filter((player) => !currentNameKeys.has(getNameKey(player.name)));
  return {
    teamId: existingTeam?.id ?? newTeamId,
    name: existingTeam?.name ?? name,
    existingTeam,
    newPlayers,
    skippedPlayerCount: players.length - newPlayers.length,
    excessPlayerCount: Math.max(0, currentPlayers.length + newPlayers.length - LIMITS.playersPerTeam),
  };
}

/**
 * What `parsedTeams` adds to a tournament. A team that is already entered gains only the players that it lacks.
 * New teams get their ids from `importId` here, because a crest is derived from the id and the preview shows it.
 */
export function planTeamImport({ tournament, teams, rosterEntries, parsedTeams, importId }) {
  const plannedTeams = parsedTeams.map((parsedTeam, index) =>
    planTeam(parsedTeam, { teams, rosterEntries, newTeamId: `${importId}-${index}` }),
  );
  const newTeamCount = plannedTeams.filter((team) => !team.existingTeam).length;
  const newPlayerCount = plannedTeams.flatMap((team) => team.newPlayers).length;
  const excessTeamCount = Math.max(0, teams.length + newTeamCount - tournament.maxTeams);
  const isWithinLimits = excessTeamCount === 0 && plannedTeams.every((team) => team.excessPlayerCount === 0);
  return {
    plannedTeams,
    newTeamCount,
    newPlayerCount,
    excessTeamCount,
    canImport: isWithinLimits && newTeamCount + newPlayerCount > 0,
  };
}

/** The `{ newTeams, newRosterEntries }` that the params of an `importTeams` command create, or throws. */
export function buildImportedDocuments({ tournament, teams, rosterEntries, params }) {
  requireOpenTournament(tournament);
  const newTeams = [];
  const newRosterEntries = [];
  for (const { teamId, isNew, name, players } of params.teams) {
    if (isNew) newTeams.push(createTeam({ tournament, teams: [...teams, ...newTeams], teamId, name }));
    else if (!teams.some((team) => team.id === teamId)) {
      throw new DomainError('team-not-found', `teamId=${teamId} does not exist`);
    }
    newRosterEntries.push(
      ...players.map((player) => createRosterEntry({ tournamentId: tournament.id, teamId, ...player })),
    );
    requireWithinLimit('playersPerTeam', listTeamPlayers([...rosterEntries, ...newRosterEntries], teamId).length);
  }
  if (new Set(newRosterEntries.map((entry) => entry.id)).size < newRosterEntries.length) {
    throw new DomainError('duplicate-id', 'params.teams repeats a playerId');
  }
  return { newTeams, newRosterEntries };
}
