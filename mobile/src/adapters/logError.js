/** For unexpected errors only; expected ones reach the user. */
export function logError(error) {
  console.error(error);
}
