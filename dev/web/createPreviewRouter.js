import { Router } from 'express';
import { TEST_LOGINS } from '../seed/testLogins.js';
import { DEMO_POSITION } from '../seed/tournaments.js';

const getPhoneUrl = ({ appUrl }) => `${appUrl}/?position=${DEMO_POSITION.lat},${DEMO_POSITION.lng}`;

function renderPreviewPage(environment) {
  const loginLinks = TEST_LOGINS.map(
    ({ email, description }) =>
      `<a href="/sign-in?email=${email}" target="phone">${description}<small>${email}</small></a>`,
  );
  return `<!doctype html><meta charset="utf-8"><title>Cupside preview</title>
<style>
body{margin:0;min-height:100vh;display:flex;gap:40px;align-items:center;justify-content:center;background:#d9dde3;font:15px system-ui;color:#111}
iframe{border:0;background:#fff}#phone{width:390px;height:min(844px,94vh);border:10px solid #111;border-radius:44px}
aside{width:340px;display:grid;gap:8px}h1,p{margin:0 0 4px}#inbox{height:280px;width:100%;border-radius:14px}
a{display:grid;padding:10px 14px;border-radius:14px;background:#fff;color:inherit;font-weight:600;text-decoration:none}a:hover{background:#fc0}small{font-weight:400}
</style>
<iframe id="phone" name="phone" title="Cupside" src="${getPhoneUrl(environment)}" allow="clipboard-write; web-share"></iframe>
<aside><h1>Cupside preview</h1><p>Use the app as a new user, or sign in as:</p>${loginLinks.join('')}
<p>For a second phone, open this page in a private window.</p><iframe id="inbox" title="Inbox" src="/inbox"></iframe></aside>`;
}

/** The phone frame, and one-click sign-in for the test logins. */
export function createPreviewRouter(environment, { firestore, auth }) {
  const router = Router();
  router.get('/', (_request, response) => response.send(renderPreviewPage(environment)));
  router.get('/sign-in', async (request, response) => {
    const { docs } = await firestore.collection('users').where('email', '==', String(request.query.email)).get();
    if (docs.length === 0) return response.status(404).type('text').send('This test login does not exist.');
    return response.redirect(`${getPhoneUrl(environment)}&signInToken=${await auth.createCustomToken(docs[0].id)}`);
  });
  return router;
}
