/** An outage of an external service. It is not a refusal, so it has no receipt and the app sends the command again. */
export class AdapterError extends Error {
  constructor(methodName, cause) {
    super(`methodName=${methodName} failed`, { cause });
    this.name = 'AdapterError';
  }
}
