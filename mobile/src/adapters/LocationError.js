/** `code` is `location-denied`, `location-off` or `location-unavailable`. */
export class LocationError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'LocationError';
    this.code = code;
  }
}
