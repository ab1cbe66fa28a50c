/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const BlockedUserPage = zod.object({
  "nextCursor": zod.string().nullable().describe('Null on the last page.'),
  "items": zod.array(zod.object({
  "id": zod.uuid(),
  "displayName": zod.string().describe('The approved, public name.'),
  "avatarUrl": zod.string().nullable()
}))
})

export type BlockedUserPage = zod.input<typeof BlockedUserPage>;
export type BlockedUserPageOutput = zod.output<typeof BlockedUserPage>;
