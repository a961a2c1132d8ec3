const STORAGE_KEY = 'cupside.session';

/** `{ sessionToken, email }`, or `null`. It lasts as long as the browser tab. */
export function getSession() {
  return JSON.parse(sessionStorage.getItem(STORAGE_KEY));
}

function createRequestError({ code, values = {} }) {
  return Object.assign(new Error(`The request failed with code=${code}`), { code, values });
}

async function sendRequest(method, url, body) {
  const headers = { 'Content-Type': 'application/json', 'X-Session-Token': getSession()?.sessionToken ?? '' };
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) }).catch(() => {
    throw createRequestError({ code: 'network-unavailable' });
  });
  if (!response.headers.get('Content-Type')?.includes('json')) throw createRequestError({ code: 'internal' });
  const { result, error } = await response.json();
  if (error?.code === 'sign-in-required') sessionStorage.removeItem(STORAGE_KEY);
  if (error) throw createRequestError(error);
  return result;
}

/** Rejects with an error that has a `code`. After `sign-in-required` the page has no session. */
export function runCommand(commandName, params = {}, commandId = crypto.randomUUID()) {
  return sendRequest('POST', 'api/commands', { commandId, commandName, params });
}

export async function startSession({ email, code }) {
  const { sessionToken } = await sendRequest('POST', 'api/session', { email, code });
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ sessionToken, email }));
}

/** The tab forgets the token even if the server cannot be reached; the stored session then expires unused. */
export async function endSession() {
  await Promise.allSettled([sendRequest('DELETE', 'api/session', {})]);
  sessionStorage.removeItem(STORAGE_KEY);
}
