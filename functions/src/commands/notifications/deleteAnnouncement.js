import { createObjectSchema, idSchema } from '@cupside/domain';
import { getAnnouncementsRef } from '../../firestore/refs.js';
import { requireOrganizer } from '../authorization.js';

export const deleteAnnouncement = {
  paramsSchema: createObjectSchema({ tournamentId: idSchema, announcementId: idSchema }),
  authorizeCaller: requireOrganizer,
  isQueued: true,
  executeCommand({ firestore, transaction, params }) {
    transaction.delete(getAnnouncementsRef(firestore, params).doc(params.announcementId));
  },
};
