/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const newPostTitleMin = 1;
export const newPostTitleMax = 60;

export const newPostPatternDataWidthMin = 5;
export const newPostPatternDataWidthMax = 200;

export const newPostPatternDataHeightMin = 5;
export const newPostPatternDataHeightMax = 200;


export const NewPost = zod.object({
  "idempotencyKey": zod.uuid().describe('One random UUID per form. A retry with it returns the first post.'),
  "kind": zod.enum(['pattern', 'finished']),
  "title": zod.string().min(newPostTitleMin).max(newPostTitleMax),
  "imageKey": zod.uuid().describe('From `uploadImage`: the photo, or a rendering of the pattern.'),
  "category": zod.enum(['characters', 'pets', 'food', 'scenery', 'games', 'ip']).optional().describe('Required for a pattern. Must be omitted for a finished piece.'),
  "patternData": zod.object({
  "width": zod.int().min(newPostPatternDataWidthMin).max(newPostPatternDataWidthMax),
  "height": zod.int().min(newPostPatternDataHeightMin).max(newPostPatternDataHeightMax),
  "codes": zod.array(zod.string().nullable()).describe('width * height cells, row-major: a MARD code such as `A1`, or null.')
}).optional()
})

export type NewPost = zod.input<typeof NewPost>;
export type NewPostOutput = zod.output<typeof NewPost>;
