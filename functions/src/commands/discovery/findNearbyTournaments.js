import {
  createObjectSchema,
  latitudeSchema,
  listNearbyTournaments,
  longitudeSchema,
  SEARCH_RADIUS_METERS,
} from '@cupside/domain';
import { geohashQueryBounds } from 'geofire-common';
import { requireActiveUser } from '../authorization.js';
import { pickPublicFields } from './publicTournament.js';

// geofire's ranges can miss points just inside the requested radius.
const QUERY_RADIUS_METERS = SEARCH_RADIUS_METERS + 1000;

/** Runs without a transaction, so no receipt or other document records the position. */
export const findNearbyTournaments = {
  paramsSchema: createObjectSchema({ lat: latitudeSchema, lng: longitudeSchema }),
  authorizeCaller: requireActiveUser,
  runsWithoutTransaction: true,
  async executeCommand({ firestore, reader, params }) {
    const listedQuery = firestore.collection('tournaments').where('isListed', '==', true).orderBy('geohash');
    const rangeResults = await Promise.all(
      geohashQueryBounds([params.lat, params.lng], QUERY_RADIUS_METERS).map(([startHash, endHash]) =>
        reader.listDocuments(listedQuery.startAt(startHash).endAt(endHash)),
      ),
    );
    // The ranges can overlap.
    const tournamentsById = new Map(rangeResults.flat().map((tournament) => [tournament.id, tournament]));
    return listNearbyTournaments([...tournamentsById.values()], params, SEARCH_RADIUS_METERS).map(pickPublicFields);
  },
};
