/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const Account = zod.object({
  "id": zod.uuid(),
  "displayName": zod.string().describe('The approved, public name.'),
  "avatarUrl": zod.string().nullable(),
  "followerCount": zod.int(),
  "createdAt": zod.iso.datetime({"offset":true}),
  "profileChange": zod.union([zod.object({
  "state": zod.enum(['pending', 'rejected']),
  "displayName": zod.string().nullable().describe('Null if the name is unchanged.'),
  "avatarUrl": zod.string().nullable().describe('Needs the bearer header. Null if unchanged or rejected.'),
  "rejectReason": zod.string().nullable()
}),zod.null()]),
  "counts": zod.object({
  "posts": zod.int().describe('The length of `listOwnPosts`.'),
  "pendingPosts": zod.int(),
  "saved": zod.int(),
  "following": zod.int(),
  "blocked": zod.int()
})
})

export type Account = zod.input<typeof Account>;
export type AccountOutput = zod.output<typeof Account>;
