export { createLink } from './createLink.js';
export { decideCaptaincyClaims } from './decideCaptaincyClaims.js';
export { leaveTeam } from './leaveTeam.js';
export { redeemLink } from './redeemLink.js';
export { revokeLink } from './revokeLink.js';
