import { buildLinkUrl } from '@cupside/domain';
import { createLink, expireLink, redeemLink, revokeLink } from '../links.js';

const CLAIMANT_NAMES = { firstName: 'Rafael', lastName: 'Soares' };

/** The captain and the player logins join the league's first team by link, and a claim waits for the organizer. */
export async function seedLinks({ environment, services, clients, registerUser, league, notes }) {
  const { organizer, captain, player } = clients;
  const { tournamentId, teams } = league;
  const [ownTeam, otherTeam] = teams;
  const createLeagueLink = (client, kind, team) => createLink(client, { tournamentId, kind, teamId: team?.id ?? null });

  const captainLink = await createLeagueLink(organizer, 'captain', ownTeam);
  await redeemLink(captain, captainLink);
  await redeemLink(await registerUser(CLAIMANT_NAMES), captainLink);
  const teamLink = await createLeagueLink(captain, 'team', ownTeam);
  await redeemLink(player, teamLink);
  // They take over the records of the team's two forwards, so that their player cards have goals.
  for (const [index, { userId }] of [player, captain].entries()) {
    const { playerId } = ownTeam.players.slice(-2)[index];
    await organizer.runCommand('mergePlayer', { tournamentId, userId, playerId });
  }

  const expiredLink = await createLeagueLink(organizer, 'access');
  await expireLink(services.firestore, expiredLink);
  const revokedLink = await createLeagueLink(organizer, 'access');
  await revokeLink(organizer, revokedLink);

  const linksByDescription = {
    Access: await createLeagueLink(organizer, 'access'),
    [`Team, ${ownTeam.name}`]: teamLink,
    [`Captain, ${otherTeam.name}`]: await createLeagueLink(organizer, 'captain', otherTeam),
    Expired: expiredLink,
    Revoked: revokedLink,
  };
  notes.push(
    '\nLinks to the league (paste one under "I have a link"):',
    ...Object.entries(linksByDescription).map(
      ([description, { token }]) => `  ${description.padEnd(28)}${buildLinkUrl('cupside://join', token)}`,
    ),
    `  ${'Landing page'.padEnd(28)}${buildLinkUrl(environment.joinUrl, teamLink.token)}`,
  );
}
