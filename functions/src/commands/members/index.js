export { decideAccessRequests } from './decideAccessRequests.js';
export { requestAccess } from './requestAccess.js';
export { withdrawAccessRequest } from './withdrawAccessRequest.js';
