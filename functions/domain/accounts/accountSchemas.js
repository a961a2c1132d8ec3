import { buildMessage, createStringSchema, createTextSchema } from '../schemas/index.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_RESEND_DELAY_MS = 60_000;

const MAX_NAME_LENGTH = 40;

const personNameSchema = createTextSchema(MAX_NAME_LENGTH).required();
export const personNameFields = { firstName: personNameSchema, lastName: personNameSchema };
export const guestNameFields = { firstName: personNameSchema, lastName: createTextSchema(MAX_NAME_LENGTH).defined() };

export const emailSchema = createStringSchema((email) => email.trim().toLowerCase())
  .max(254)
  .required()
  .email()
  .matches(/@.+\../, { message: buildMessage('email'), excludeEmptyString: true });

export const signInCodeSchema = createStringSchema((code) => code.replace(/[\s-]/g, ''))
  .required()
  .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), { message: buildMessage('sign-in-code') });
