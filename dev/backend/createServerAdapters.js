import { createSmtpMailer } from '../../functions/src/adapters/createSmtpMailer.js';
import { HOST } from '../environment.js';
import { createFakePushGateway } from '../fakes/createFakePushGateway.js';
import { createFakeModerator, createServerMediaStore } from '../fakes/mediaAdapters.js';

export function createServerAdapters(environment) {
  const { ports } = environment;
  return {
    mailer: createSmtpMailer({ smtpUrl: `smtp://${HOST}:${ports.smtp}`, from: 'Cupside <no-reply@cupside.example>' }),
    mediaStore: createServerMediaStore(environment),
    moderator: createFakeModerator(environment),
    pushGateway: createFakePushGateway(environment),
    settings: {
      signInCodeSecret: 'emulator-only',
      appleTeamId: 'EMULATOR00',
      appStoreUrl: 'https://app-store.example/cupside',
      androidCertificateFingerprints: 'AA:01, BB:02',
    },
  };
}
