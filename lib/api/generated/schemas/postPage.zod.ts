/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const PostPage = zod.object({
  "nextCursor": zod.string().nullable().describe('Null on the last page.'),
  "items": zod.array(zod.object({
  "id": zod.uuid(),
  "kind": zod.enum(['pattern', 'finished']),
  "title": zod.string(),
  "category": zod.union([zod.literal('characters'),zod.literal('pets'),zod.literal('food'),zod.literal('scenery'),zod.literal('games'),zod.literal('ip'),zod.literal(null)]),
  "author": zod.object({
  "id": zod.uuid(),
  "displayName": zod.string().describe('The approved, public name.'),
  "avatarUrl": zod.string().nullable()
}),
  "imageUrl": zod.string().describe('Needs the author\'s bearer header unless `state` is `approved`.'),
  "thumbnailUrl": zod.string().describe('Needs the author\'s bearer header unless `state` is `approved`.'),
  "imageWidth": zod.int(),
  "imageHeight": zod.int(),
  "beadTotal": zod.int().nullable(),
  "state": zod.enum(['pending', 'approved', 'rejected', 'removed']).describe('Only the author sees a state other than `approved`.'),
  "rejectReason": zod.string().nullable().describe('Set when rejected or removed.'),
  "saveCount": zod.int(),
  "isSaved": zod.boolean().describe('False for a guest.'),
  "createdAt": zod.iso.datetime({"offset":true}),
  "reviewedAt": zod.iso.datetime({"offset":true}).nullable()
}))
})

export type PostPage = zod.input<typeof PostPage>;
export type PostPageOutput = zod.output<typeof PostPage>;
