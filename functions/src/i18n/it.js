import { itNotificationTexts } from '@cupside/domain';

export const it = {
  ...itNotificationTexts,
  appName: 'Cupside',
  landingPage: {
    title: 'Hai un invito',
    message: 'Apri questo invito in Cupside per entrare in squadra o seguire il torneo. Non serve un account.',
    openApp: 'Apri in Cupside',
    incompleteTitle: 'Questo link è incompleto',
    incompleteMessage: 'Ne manca una parte. Chiedi all’organizzatore o al capitano di rimandartelo.',
    installTitle: 'Non hai ancora l’app?',
    installMessage: 'Installa Cupside gratis, poi tocca di nuovo il link in chat.',
    appStore: 'Scarica per iPhone',
    playStore: 'Scarica per Android',
  },
  signInMail: {
    subject: '{{code}} è il tuo codice Cupside',
    heading: 'Ecco il tuo codice',
    instruction: 'Inseriscilo in Cupside per accedere o completare la registrazione.',
    validity_one: 'Vale una sola volta, per {{count}} minuto.',
    validity_many: 'Vale una sola volta, per {{count}} minuti.',
    validity_other: 'Vale una sola volta, per {{count}} minuti.',
    warning:
      'Non l’hai chiesto tu? Ignora questa e-mail. Non dare mai il codice a nessuno, nemmeno a un organizzatore.',
    tagline: 'Il tuo torneo, live e sotto casa.',
  },
};
