import { createObjectSchema, getPublicName } from '@cupside/domain';
import { loadOwnerDeletionPlan } from '../../deletion/ownedTournaments.js';
import { requireExistingUser } from '../authorization.js';

async function previewTournament(context, tournament) {
  const { outcome, successor } = await loadOwnerDeletionPlan(context, tournament);
  return { id: tournament.id, name: tournament.name, outcome, successorName: successor && getPublicName(successor) };
}

/** What deleting the caller's account would do to each tournament that they own. */
export const getDeletionPreview = {
  paramsSchema: createObjectSchema({}),
  authorizeCaller: requireExistingUser,
  runsWithoutTransaction: true,
  async executeCommand(context) {
    const { firestore, reader, userId } = context;
    const tournaments = await reader.listDocuments(
      firestore.collection('tournaments').where('organizerId', '==', userId),
    );
    tournaments.sort((first, second) => second.createdAt - first.createdAt);
    return {
      ownedTournaments: await Promise.all(tournaments.map((tournament) => previewTournament(context, tournament))),
    };
  },
};
