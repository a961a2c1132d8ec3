import { getTeamsRef } from '../../firestore/refs.js';
import { requireOrganizer, requireTeamManager } from '../authorization.js';

/** Organizers manage every link; a captain manages the links of their own team. An access link has no `teamId`. */
export async function requireLinkManager(context, teamId) {
  const { firestore, reader, params } = context;
  if (teamId) requireTeamManager(context, await reader.findDocument(getTeamsRef(firestore, params).doc(teamId)));
  else requireOrganizer(context);
}
