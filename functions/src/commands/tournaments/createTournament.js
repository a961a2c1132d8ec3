import {
  createListSchema,
  createObjectSchema,
  DAY_MS,
  getPublicName,
  LIMITS,
  timeZoneSchema,
  tournamentFields,
  venueFields,
} from '@cupside/domain';
import { buildMembership } from '../../firestore/memberships.js';
import { checkRateLimit } from '../../firestore/rateLimits.js';
import { getMembershipsRef, getTournamentRef, getVenuesRef } from '../../firestore/refs.js';
import { requireRegisteredUser } from '../authorization.js';
import { deriveTournamentFields } from './deriveTournamentFields.js';

const TOURNAMENTS_PER_USER = { limitName: 'tournamentsPerDay', limit: LIMITS.tournamentsPerDay, windowMs: DAY_MS };

export const createTournament = {
  paramsSchema: createObjectSchema({
    ...tournamentFields,
    timeZone: timeZoneSchema,
    venues: createListSchema(createObjectSchema(venueFields), LIMITS.venues),
  }),
  authorizeCaller: requireRegisteredUser,
  async executeCommand(context) {
    const { firestore, transaction, user, params, now } = context;
    const { venues, ...fields } = params;
    const recordCreation = await checkRateLimit(context, { ...TOURNAMENTS_PER_USER, subject: user.id });
    const scope = { tournamentId: firestore.collection('tournaments').doc().id };

    recordCreation();
    transaction.create(getTournamentRef(firestore, scope), {
      ...fields,
      ...deriveTournamentFields(fields),
      id: scope.tournamentId,
      organizerId: user.id,
      organizerName: getPublicName(user),
      status: 'draft',
      isListed: true,
      isHidden: false,
      createdAt: now,
    });
    transaction.create(
      getMembershipsRef(firestore, scope).doc(user.id),
      buildMembership({ ...scope, user, role: 'organizer', state: 'approved', now }),
    );
    for (const venue of venues) {
      const venueRef = getVenuesRef(firestore, scope).doc();
      transaction.create(venueRef, { ...venue, ...scope, id: venueRef.id, isDeleted: false });
    }
    return scope;
  },
};
