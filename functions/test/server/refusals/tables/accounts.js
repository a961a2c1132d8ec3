import { randomUUID } from 'node:crypto';
import { ACTIVE_USERS_ONLY, PUBLIC, REGISTERED_USERS_ONLY } from '../roles.js';

export const createGuest = { buildParams: () => ({ playerId: randomUUID() }), refusedRoles: ACTIVE_USERS_ONLY };

export const sendSignInCode = { buildParams: () => ({ email: `${randomUUID()}@example.com` }), refusedRoles: PUBLIC };

export const verifySignInCode = {
  buildParams: () => ({
    email: `${randomUUID()}@example.com`,
    code: '123456',
    names: { firstName: 'Maya', lastName: 'Lindqvist' },
  }),
  refusedRoles: PUBLIC,
};

export const getPlayerCard = { buildParams: ({ playerId }) => ({ playerId }), refusedRoles: REGISTERED_USERS_ONLY };

export const updateProfile = {
  buildParams: () => ({ firstName: 'Maya', lastName: 'Lindqvist' }),
  refusedRoles: ACTIVE_USERS_ONLY,
};

export const setLanguage = { buildParams: () => ({ language: 'es' }), refusedRoles: ACTIVE_USERS_ONLY };

export const getDeletionPreview = {
  buildParams: () => ({}),
  refusedRoles: { signedOut: 'sign-in-required', deleted: 'sign-in-required' },
};

export const deleteAccount = { buildParams: () => ({}), refusedRoles: { signedOut: 'sign-in-required' } };
