import escapeHtml from 'escape-html';
import { Router } from 'express';
import { getTranslator } from '../i18n/getTranslator.js';
import { renderPage } from './renderPage.js';

// The iOS bundle identifier and the Android package in mobile/app.json.
const APP_ID = 'app.cupside';
const PLAY_STORE_URL = `https://play.google.com/store/apps/details?id=${APP_ID}`;

/** The same page for every link: the token is in the fragment, which only `join.js` sees. */
function renderLandingPage({ t, language }, { appStoreUrl }) {
  const getText = (key) => escapeHtml(t(`landingPage.${key}`));
  return renderPage({
    title: t('landingPage.title'),
    language,
    scriptName: 'join.js',
    stylesheetName: 'join.css',
    bodyHtml: `
<section id="invitation" class="stack">
  <img class="artwork" src="assets/invitation.svg" alt="" width="260" height="220">
  <h1>${getText('title')}</h1>
  <p class="secondary-text">${getText('message')}</p>
  <a id="open-app" class="button" href="cupside://join">${getText('openApp')}</a>
</section>
<section id="incomplete" class="stack" hidden>
  <img class="artwork" src="assets/invitation-invalid.svg" alt="" width="260" height="220">
  <h1>${getText('incompleteTitle')}</h1>
  <p class="secondary-text">${getText('incompleteMessage')}</p>
</section>
<section class="card stack">
  <h2>${getText('installTitle')}</h2>
  <p class="secondary-text">${getText('installMessage')}</p>
  <a class="button secondary" href="${escapeHtml(appStoreUrl)}">${getText('appStore')}</a>
  <a class="button secondary" href="${PLAY_STORE_URL}">${getText('playStore')}</a>
</section>`,
  });
}

function buildAppleAssociation({ appleTeamId }) {
  return { applinks: { details: [{ appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': '/join*' }] }] } };
}

function buildAndroidAssociation({ androidCertificateFingerprints }) {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: androidCertificateFingerprints.split(',').map((fingerprint) => fingerprint.trim()),
      },
    },
  ];
}

/** The page for someone without the app, and the files that let Android and iOS open `/join` in it. */
export function createLinkRouter({ settings }) {
  const router = Router({ strict: true });
  router.get('/join', (request, response) => {
    const translator = getTranslator(...request.acceptsLanguages());
    response.vary('Accept-Language').send(renderLandingPage(translator, settings));
  });
  router.get('/join/', (_request, response) => response.redirect('../join'));
  router.get('/.well-known/apple-app-site-association', (_request, response) =>
    response.json(buildAppleAssociation(settings)),
  );
  router.get('/.well-known/assetlinks.json', (_request, response) => response.json(buildAndroidAssociation(settings)));
  return router;
}
