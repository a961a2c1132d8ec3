const MESSAGES_BY_CODE = {
  'account-suspended': 'This account is suspended.',
  'already-handled': 'This was already handled, so nothing was changed.',
  'code-expired': 'That code has expired. Get a new one.',
  'code-locked': 'Too many wrong tries. Get a new code.',
  'code-wrong': 'That code isn’t right. Check the e-mail and try again.',
  'mail-unavailable': 'We couldn’t send the e-mail. Please try again.',
  'moderator-required': 'Only a moderator can do that.',
  'names-required': 'No Cupside account uses this address.',
  'network-unavailable': 'Cupside can’t be reached. Check your connection and try again.',
  'rate-limited': 'Too many tries. Please try again later.',
  'resend-too-soon': 'We’ve just sent you a code. You can ask for another in a minute.',
  'sign-in-required': 'Sign in again to continue.',
};

const MESSAGES_BY_INVALID_FIELD = {
  code: 'Enter the 6 digits from the e-mail.',
  email: 'Enter an e-mail address like name@example.com.',
};

export function getErrorMessage({ code, values }) {
  const message = code === 'invalid-params' ? MESSAGES_BY_INVALID_FIELD[values.field] : MESSAGES_BY_CODE[code];
  return message ?? 'Something went wrong on our side. Please try again.';
}
