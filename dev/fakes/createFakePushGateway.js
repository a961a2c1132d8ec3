const REQUEST_TIMEOUT_MS = 10_000;

/** Both halves of `PushGateway`: a phone calls `register` and `unregister`, and the server calls `send`. */
export function createFakePushGateway({ devServerUrl }) {
  let token = null;

  async function requestService(path, options) {
    const response = await fetch(`${devServerUrl}/push/${path}`, options);
    if (!response.ok) throw new Error(`The fake push service answered path=${path} with status=${response.status}`);
    return response;
  }

  return {
    async register() {
      token ??= (await (await requestService('tokens', { method: 'POST' })).json()).token;
      return token;
    },
    async unregister() {
      token = null;
    },
    async send(userId, payload) {
      await requestService('sends', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ userId, payload }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
    },
    /** For tests: the payloads sent to `userId`, oldest first. */
    async listSentPayloads(userId) {
      const sends = await (await requestService(`sends?userId=${encodeURIComponent(userId)}`)).json();
      return sends.map(({ payload }) => payload);
    },
  };
}
