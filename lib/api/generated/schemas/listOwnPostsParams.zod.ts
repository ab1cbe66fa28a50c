/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const listOwnPostsParamsLimitMin = 1;
export const listOwnPostsParamsLimitMax = 50;


export const ListOwnPostsParams = zod.object({
  "cursor": zod.string().optional(),
  "limit": zod.int().min(listOwnPostsParamsLimitMin).max(listOwnPostsParamsLimitMax).optional()
})

export type ListOwnPostsParams = zod.input<typeof ListOwnPostsParams>;
export type ListOwnPostsParamsOutput = zod.output<typeof ListOwnPostsParams>;
