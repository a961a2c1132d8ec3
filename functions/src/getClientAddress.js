/**
 * The IP address of an HTTP request's sender. Google's front end appends its peer's address to `X-Forwarded-For`, so
 * only the last entry is trustworthy. `request.ip` is the first entry, because the Functions Framework trusts every hop.
 */
export function getClientAddress({ headers, socket }) {
  return headers['x-forwarded-for']?.split(',').at(-1).trim() ?? socket.remoteAddress;
}
