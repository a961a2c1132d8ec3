import { LIMITS } from '../limits.js';
import { buildMessage, createIntegerSchema, createObjectSchema, createTextSchema } from '../schemas/index.js';

export const MAX_RED_CARD_BAN_LENGTH = 5;
export const MIN_YELLOW_CARD_LIMIT = 2;
export const MAX_YELLOW_CARD_LIMIT = 10;
export const MAX_POINTS_ADJUSTMENT = 99;

/** A red card costs `redCardBanLength` matches, and every `yellowCardLimit` yellows cost one. 0 turns either off. */
export const NO_BAN_RULES = { redCardBanLength: 0, yellowCardLimit: 0 };

export const banRulesSchema = createObjectSchema({
  redCardBanLength: createIntegerSchema(0, MAX_RED_CARD_BAN_LENGTH).required(),
  yellowCardLimit: createIntegerSchema(0, MAX_YELLOW_CARD_LIMIT)
    .required()
    .test('yellow-card-limit', buildMessage('invalid'), (limit) => limit === 0 || limit >= MIN_YELLOW_CARD_LIMIT),
});

export const getBanRules = (tournament) => tournament.banRules ?? NO_BAN_RULES;
export const hasBans = (rules) => rules.redCardBanLength > 0 || rules.yellowCardLimit > 0;

export const pointsAdjustmentSchema = createObjectSchema({
  points: createIntegerSchema(-MAX_POINTS_ADJUSTMENT, MAX_POINTS_ADJUSTMENT)
    .required()
    .notOneOf([0], buildMessage('invalid')),
  reason: createTextSchema(LIMITS.noteLength).required(),
});
