import { getAnnouncementsRef } from '../firestore/refs.js';
import { deliverNotification } from '../notifications/deliverNotification.js';

export async function notifyAnnouncement(context) {
  const { firestore, reader, params, jobId } = context;
  const { announcementId } = params;
  if (!(await reader.findDocument(getAnnouncementsRef(firestore, params).doc(announcementId)))) return;
  await deliverNotification(context, {
    category: null,
    buildFields: () => ({ id: `announcement-${jobId}`, type: 'announcement', announcementId }),
  });
}
