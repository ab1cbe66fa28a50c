/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const listFollowedArtistsParamsLimitMin = 1;
export const listFollowedArtistsParamsLimitMax = 50;


export const ListFollowedArtistsParams = zod.object({
  "cursor": zod.string().optional(),
  "limit": zod.int().min(listFollowedArtistsParamsLimitMin).max(listFollowedArtistsParamsLimitMax).optional()
})

export type ListFollowedArtistsParams = zod.input<typeof ListFollowedArtistsParams>;
export type ListFollowedArtistsParamsOutput = zod.output<typeof ListFollowedArtistsParams>;
