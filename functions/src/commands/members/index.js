export { decideAccessRequests } from './decideAccessRequests.js';
export { requestAccess } from './requestAccess.js';
