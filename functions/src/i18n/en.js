import { enNotificationTexts } from '@cupside/domain';

export const en = {
  ...enNotificationTexts,
  appName: 'Cupside',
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
