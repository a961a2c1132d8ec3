import { LIMITS } from '../limits.js';
import { createEnumSchema, createObjectSchema, createTextSchema, idSchema, makeNullable } from '../schemas/index.js';

const STORY_REASONS = ['harassment', 'hate', 'sexual', 'violence', 'privacy', 'spam', 'other'];

export const REPORT_REASONS_BY_TARGET_TYPE = {
  photo: STORY_REASONS,
  video: STORY_REASONS,
  profile: ['harassment', 'hate', 'sexual', 'impersonation', 'spam', 'other'],
  tournament: ['fake', 'hate', 'harassment', 'privacy', 'spam', 'other'],
};

export function isStoryTarget({ targetType }) {
  return targetType === 'photo' || targetType === 'video';
}

/** `targetId` is a story id, a user id or a tournament id. Only a story needs `tournamentId`. */
export const reportTargetSchema = createObjectSchema({
  targetType: createEnumSchema(Object.keys(REPORT_REASONS_BY_TARGET_TYPE)),
  targetId: idSchema,
  tournamentId: idSchema.when('targetType', ([targetType], schema) =>
    isStoryTarget({ targetType }) ? schema : makeNullable(schema),
  ),
});

export const reportFields = {
  reason: createEnumSchema([...new Set(Object.values(REPORT_REASONS_BY_TARGET_TYPE).flat())]),
  note: createTextSchema(LIMITS.noteLength).when('reason', ([reason], schema) =>
    reason === 'other' ? schema.required() : schema.defined(),
  ),
};

/** Equal for all reports of one story, user or tournament. A story's id is unique only within its tournament. */
export function getTargetKey(target) {
  return isStoryTarget(target)
    ? `story/${target.tournamentId}/${target.targetId}`
    : `${target.targetType}/${target.targetId}`;
}
