/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const listArtistPostsParamsLimitMin = 1;
export const listArtistPostsParamsLimitMax = 50;


export const ListArtistPostsParams = zod.object({
  "cursor": zod.string().optional(),
  "limit": zod.int().min(listArtistPostsParamsLimitMin).max(listArtistPostsParamsLimitMax).optional()
})

export type ListArtistPostsParams = zod.input<typeof ListArtistPostsParams>;
export type ListArtistPostsParamsOutput = zod.output<typeof ListArtistPostsParams>;
