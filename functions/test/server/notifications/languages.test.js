import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createIsolatedBackend } from '../../../../dev/backend/createIsolatedBackend.js';
import { executeAllJobs } from '../../../../dev/backend/executeAllJobs.js';
import { writeMembership } from '../../../../dev/seed/members.js';
import { switchNotificationsOn } from '../../../../dev/seed/notifications.js';
import { buildEventEdit, createTournament, editMatch } from '../../../../dev/seed/tournaments.js';
import { backend as sharedBackend } from '../backend.js';

// A Sunday, 10:30 in Madrid.
const KICKOFF = Date.parse('2099-03-15T09:30:00Z');

const EXPECTED_TEXTS_BY_LANGUAGE = {
  es: {
    scheduleTitle: 'Cambio de horario: Norte – Sur',
    scheduleBody: /^Inicio: dom,? 15 mar,? 10:30$/,
    goalTitle: '¡Gol! Norte 1–0 Sur',
    resultTitle: 'Final: Norte 1–0 Sur',
    mailSubject: /^\d{6} es tu código de Cupside$/,
    mailValidity: 'Sirve una sola vez, durante 10 minutos.',
  },
  it: {
    scheduleTitle: 'Cambio di programma: Norte – Sur',
    scheduleBody: /^Inizio: dom,? 15 mar,? 10:30$/,
    goalTitle: 'Gol! Norte 1–0 Sur',
    resultTitle: 'Finale: Norte 1–0 Sur',
    mailSubject: /^\d{6} è il tuo codice Cupside$/,
    mailValidity: 'Vale una sola volta, per 10 minuti.',
  },
};

const backend = createIsolatedBackend(sharedBackend);

/** Schedules and plays a match, and returns the pushes of a follower whose app is in `language`. */
async function listMatchPushes(language) {
  const [organizer, follower] = [await backend.createUserClient(), await backend.createGuestClient()];
  const { tournamentId, matches } = await createTournament(organizer, {
    teamNames: ['Norte', 'Sur'],
    timeZone: 'Europe/Madrid',
  });
  await writeMembership(backend, { tournamentId, user: follower.user });
  await switchNotificationsOn(follower, tournamentId);
  await follower.runCommand('setLanguage', { language });
  for (const edit of [
    { type: 'setSchedule', kickoff: KICKOFF, venueId: null },
    { type: 'start', startedAt: Date.now() },
    buildEventEdit({ teamId: matches[0].homeTeamId }),
    { type: 'finish' },
  ]) {
    await editMatch(organizer, matches[0], edit);
    await executeAllJobs(backend);
  }
  return backend.services.pushGateway.listSentPayloads(follower.userId);
}

async function requestSignInMail(language) {
  await backend.createSignedOutClient().runCommand('sendSignInCode', { email: `${language}@example.com`, language });
  return backend.sentMails.at(-1);
}

for (const [language, expected] of Object.entries(EXPECTED_TEXTS_BY_LANGUAGE)) {
  const pushes = await listMatchPushes(language);
  const mail = await requestSignInMail(language);

  describe(`language=${language}`, () => {
    test('pushes have translated titles', () => {
      assert.deepEqual(
        pushes.map(({ title }) => title),
        [expected.scheduleTitle, expected.goalTitle, expected.resultTitle],
      );
    });

    test("a pushed kickoff is in the language's format and the tournament's time zone", () => {
      assert.match(pushes[0].body, expected.scheduleBody);
    });

    test('the code e-mail has a translated subject', () => {
      assert.match(mail.subject, expected.mailSubject);
    });

    test('both parts of the code e-mail are translated', () => {
      assert.ok(mail.text.includes(expected.mailValidity), `text=${mail.text}`);
      assert.ok(mail.html.includes(expected.mailValidity), `html=${mail.html}`);
    });
  });
}

test("a regional language tag gets its language's e-mail", async () => {
  assert.match((await requestSignInMail('es-419')).html, /<html lang="es">/);
});
