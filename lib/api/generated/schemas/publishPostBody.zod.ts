/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const publishPostBodyTitleMin = 1;
export const publishPostBodyTitleMax = 60;

export const publishPostBodyPatternDataWidthMin = 5;
export const publishPostBodyPatternDataWidthMax = 200;

export const publishPostBodyPatternDataHeightMin = 5;
export const publishPostBodyPatternDataHeightMax = 200;


export const PublishPostBody = zod.object({
  "idempotencyKey": zod.uuid().describe('One random UUID per form. A retry with it returns the first post.'),
  "kind": zod.enum(['pattern', 'finished']),
  "title": zod.string().min(publishPostBodyTitleMin).max(publishPostBodyTitleMax),
  "imageKey": zod.uuid().describe('From `uploadImage`: the photo, or a rendering of the pattern.'),
  "category": zod.enum(['characters', 'pets', 'food', 'scenery', 'games', 'ip']).optional().describe('Required for a pattern. Must be omitted for a finished piece.'),
  "patternData": zod.object({
  "width": zod.int().min(publishPostBodyPatternDataWidthMin).max(publishPostBodyPatternDataWidthMax),
  "height": zod.int().min(publishPostBodyPatternDataHeightMin).max(publishPostBodyPatternDataHeightMax),
  "codes": zod.array(zod.string().nullable()).describe('width * height cells, row-major: a MARD code such as `A1`, or null.')
}).optional()
})

export type PublishPostBody = zod.input<typeof PublishPostBody>;
export type PublishPostBodyOutput = zod.output<typeof PublishPostBody>;
