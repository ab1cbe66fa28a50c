/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const listSavedPostsParamsLimitMin = 1;
export const listSavedPostsParamsLimitMax = 50;


export const ListSavedPostsParams = zod.object({
  "cursor": zod.string().optional(),
  "limit": zod.int().min(listSavedPostsParamsLimitMin).max(listSavedPostsParamsLimitMax).optional()
})

export type ListSavedPostsParams = zod.input<typeof ListSavedPostsParams>;
export type ListSavedPostsParamsOutput = zod.output<typeof ListSavedPostsParams>;
