export { createGuest } from './createGuest.js';
export { sendSignInCode } from './sendSignInCode.js';
export { verifySignInCode } from './verifySignInCode.js';
