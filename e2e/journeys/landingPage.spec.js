import { createLink } from '../../dev/seed/links.js';
import { createTournament } from '../../dev/seed/tournaments.js';
import { expect, test } from '../support/fixtures.js';

const TOURNAMENT_NAME = 'Deptford Winter Cup';

async function openLandingPage({ page, backend }) {
  const organizer = await backend.createUserClient();
  const { tournamentId } = await createTournament(organizer, {
    name: TOURNAMENT_NAME,
    teamCount: 0,
    hasFixtures: false,
  });
  const { token } = await createLink(organizer, { tournamentId, kind: 'access' });
  const requestTexts = [];
  page.on('request', (request) => requestTexts.push(`${request.url().split('#')[0]} ${request.postData()}`));
  await page.goto(`${backend.environment.joinUrl}#${token}`);
  await expect(page.getByRole('link', { name: 'Open in Cupside' })).toHaveAttribute('href', `cupside://join#${token}`);
  return { token, requestTexts };
}

test('the landing page does not name the tournament', async ({ page, backend }) => {
  await openLandingPage({ page, backend });

  expect(await page.content()).not.toContain(TOURNAMENT_NAME);
});

test('loading the landing page sends the token to no server', async ({ page, backend }) => {
  const { token, requestTexts } = await openLandingPage({ page, backend });

  expect(requestTexts.join('\n')).not.toContain(token);
});
