/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const AccountCounts = zod.object({
  "posts": zod.int().describe('The length of `listOwnPosts`.'),
  "pendingPosts": zod.int(),
  "saved": zod.int(),
  "following": zod.int(),
  "blocked": zod.int()
})

export type AccountCounts = zod.input<typeof AccountCounts>;
export type AccountCountsOutput = zod.output<typeof AccountCounts>;
