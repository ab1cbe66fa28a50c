/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const PostDecidedEvent = zod.object({
  "postId": zod.uuid(),
  "state": zod.enum(['approved', 'rejected', 'removed']),
  "rejectReason": zod.string().nullable()
})

export type PostDecidedEvent = zod.input<typeof PostDecidedEvent>;
export type PostDecidedEventOutput = zod.output<typeof PostDecidedEvent>;
