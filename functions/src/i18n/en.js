import { enNotificationTexts } from '@cupside/domain';

export const en = {
  ...enNotificationTexts,
  appName: 'Cupside',
  landingPage: {
    title: 'You’re invited',
    message: 'Open this invitation in Cupside to join your team or follow the tournament. You don’t need an account.',
    openApp: 'Open in Cupside',
    incompleteTitle: 'This link is incomplete',
    incompleteMessage: 'Part of it is missing. Ask your organizer or captain to send it again.',
    installTitle: 'Don’t have the app yet?',
    installMessage: 'Install Cupside for free, then tap the link in your chat again.',
    appStore: 'Get it for iPhone',
    playStore: 'Get it for Android',
  },
  signInMail: {
    subject: '{{code}} is your Cupside code',
    heading: 'Here’s your code',
    instruction: 'Enter it in Cupside to sign in or finish registering.',
    validity_one: 'It works once, for {{count}} minute.',
    validity_other: 'It works once, for {{count}} minutes.',
    warning: 'Didn’t ask for it? You can ignore this e-mail. Never share the code, not even with an organizer.',
    tagline: 'Your league, live and local.',
  },
};
