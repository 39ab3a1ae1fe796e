import { z } from 'zod';

import { idField, instantField, LIMITS, mutableRowFields, requiredText } from '../validation';

/** A coach's mark that they have looked at a session. Only that coach and the athlete see it. */
export const reviewSchema = z.object({
  ...mutableRowFields,
  athleteId: idField,
  coachId: idField,
  sessionId: idField,
});
export type Review = z.output<typeof reviewSchema>;

/** A message between an athlete and one coach. Its recipient may change `read` and nothing else. */
export const commentSchema = reviewSchema.extend({
  authorId: idField,
  body: requiredText('A comment', LIMITS.notes),
  read: z.boolean().default(false),
  createdAt: instantField,
});
export type Comment = z.output<typeof commentSchema>;
