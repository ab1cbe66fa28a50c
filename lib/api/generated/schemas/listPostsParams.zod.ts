/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const listPostsParamsLimitMin = 1;
export const listPostsParamsLimitMax = 50;

export const listPostsParamsSearchMin = 0;
export const listPostsParamsSearchMax = 60;


export const ListPostsParams = zod.object({
  "cursor": zod.string().optional(),
  "limit": zod.int().min(listPostsParamsLimitMin).max(listPostsParamsLimitMax).optional(),
  "kind": zod.enum(['pattern', 'finished']).optional(),
  "category": zod.enum(['characters', 'pets', 'food', 'scenery', 'games', 'ip']).optional(),
  "search": zod.string().min(listPostsParamsSearchMin).max(listPostsParamsSearchMax).optional(),
  "following": zod.boolean().optional()
})

export type ListPostsParams = zod.input<typeof ListPostsParams>;
export type ListPostsParamsOutput = zod.output<typeof ListPostsParams>;
