import { getEffectiveKickoff, hasTeam } from '@cupside/domain';
import { getTeamsRef, getVenuesRef } from '../firestore/refs.js';

/** What an inbox entry keeps of each of `matches`, as it is now. */
export async function loadMatchSummaries({ firestore, reader, params }, matches) {
  const getTeamRef = (teamId) => teamId && getTeamsRef(firestore, params).doc(teamId);
  const getVenueRef = (venueId) => venueId && getVenuesRef(firestore, params).doc(venueId);
  const refs = matches
    .flatMap((match) => [getTeamRef(match.homeTeamId), getTeamRef(match.awayTeamId), getVenueRef(match.venueId)])
    .filter(Boolean);
  await reader.prefetchDocuments([...new Map(refs.map((ref) => [ref.path, ref])).values()]);
  const findName = async (ref) => (ref ? ((await reader.findDocument(ref))?.name ?? null) : null);

  return Promise.all(
    matches.map(async (match) => ({
      id: match.id,
      status: match.status,
      homeTeamId: match.homeTeamId,
      awayTeamId: match.awayTeamId,
      homeName: await findName(getTeamRef(match.homeTeamId)),
      awayName: await findName(getTeamRef(match.awayTeamId)),
      venueName: await findName(getVenueRef(match.venueId)),
      homeScore: match.homeScore,
      awayScore: match.awayScore,
      homeShootoutScore: match.homeShootoutScore,
      awayShootoutScore: match.awayShootoutScore,
      effectiveKickoff: getEffectiveKickoff(match),
      delayMinutes: match.delayMinutes,
    })),
  );
}

export const isFollowedMatch = (match, onlyTeamId) => !onlyTeamId || hasTeam(match, onlyTeamId);
