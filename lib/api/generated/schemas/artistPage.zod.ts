/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const ArtistPage = zod.object({
  "nextCursor": zod.string().nullable().describe('Null on the last page.'),
  "items": zod.array(zod.object({
  "id": zod.uuid(),
  "displayName": zod.string().describe('The approved, public name.'),
  "avatarUrl": zod.string().nullable(),
  "followerCount": zod.int(),
  "postCount": zod.int().describe('Approved posts.'),
  "isFollowing": zod.boolean().describe('False for a guest.'),
  "createdAt": zod.iso.datetime({"offset":true})
}))
})

export type ArtistPage = zod.input<typeof ArtistPage>;
export type ArtistPageOutput = zod.output<typeof ArtistPage>;
