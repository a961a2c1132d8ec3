export { createGuest } from './createGuest.js';
export { deleteAccount } from './deleteAccount.js';
export { getDeletionPreview } from './getDeletionPreview.js';
export { getPlayerCard } from './getPlayerCard.js';
export { sendSignInCode } from './sendSignInCode.js';
export { setLanguage } from './setLanguage.js';
export { updateProfile } from './updateProfile.js';
export { verifySignInCode } from './verifySignInCode.js';
