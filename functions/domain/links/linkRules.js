import { DAY_MS } from '../durations.js';
import { buildMessage, createEnumSchema, createIntegerSchema, idSchema, makeNullable } from '../schemas/index.js';

export const LINK_KINDS = ['access', 'team', 'captain'];
export const LINK_VALIDITY_DAYS = { min: 1, max: 30, default: 7 };

export const linkFields = {
  kind: createEnumSchema(LINK_KINDS),
  teamId: makeNullable(idSchema).test('team-matches-kind', (teamId, { parent, createError }) => {
    const hasTeam = Boolean(teamId);
    if (hasTeam === (parent.kind !== 'access')) return true;
    return createError({ message: buildMessage(hasTeam ? 'invalid' : 'required') });
  }),
  validityDays: createIntegerSchema(LINK_VALIDITY_DAYS.min, LINK_VALIDITY_DAYS.max).default(LINK_VALIDITY_DAYS.default),
};

export const getLinkExpiry = (validityDays, now) => now + validityDays * DAY_MS;

/** `teamId` is `null` for an access link. `uses` counts the users whose membership, team or claim it changed. */
export function buildLink({ id, tournamentId, token, kind, teamId = null, validityDays, createdBy, now }) {
  return {
    id,
    tournamentId,
    token,
    kind,
    teamId,
    expiresAt: getLinkExpiry(validityDays, now),
    revoked: false,
    uses: 0,
    createdBy,
    createdAt: now,
  };
}

/** `active`, `expired` or `revoked`. */
export function getLinkStatus(link, now) {
  if (link.revoked) return 'revoked';
  return now < link.expiresAt ? 'active' : 'expired';
}

export const isLinkActive = (link, now) => getLinkStatus(link, now) === 'active';

/** The link of `kind` and `teamId` that expires last, or `null` if none stays active for another day. */
export function findCurrentLink(links, { kind, teamId, now }) {
  const [link = null] = links
    .filter((candidate) => candidate.kind === kind && candidate.teamId === teamId)
    .filter((candidate) => isLinkActive(candidate, now + DAY_MS))
    .sort((first, second) => second.expiresAt - first.expiresAt);
  return link;
}
