const INTERNAL_ERROR = { status: 'INTERNAL', message: 'injected by failCommand', details: { code: 'internal' } };

const sendInternalError = (route) => route.fulfill({ status: 500, json: { error: INTERNAL_ERROR } });

export const failAllCommands = ({ page }) => page.route('**/runCommand', sendInternalError);

/** Answers every request for `commandName` with an internal server error. */
export function failCommand({ page }, commandName) {
  return page.route('**/runCommand', (route) =>
    route.request().postDataJSON()?.data.commandName === commandName ? sendInternalError(route) : route.fallback(),
  );
}
