export { createGuest } from './createGuest.js';
export { getPlayerCard } from './getPlayerCard.js';
export { sendSignInCode } from './sendSignInCode.js';
export { updateProfile } from './updateProfile.js';
export { verifySignInCode } from './verifySignInCode.js';
