/**
 * An expected refusal. The app maps `code` to text and interpolates `values` into it.
 * `message` is for developers and must hold no personal data.
 */
export class DomainError extends Error {
  constructor(code, message, values = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.values = values;
  }
}
