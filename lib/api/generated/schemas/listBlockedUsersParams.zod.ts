/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const listBlockedUsersParamsLimitMin = 1;
export const listBlockedUsersParamsLimitMax = 50;


export const ListBlockedUsersParams = zod.object({
  "cursor": zod.string().optional(),
  "limit": zod.int().min(listBlockedUsersParamsLimitMin).max(listBlockedUsersParamsLimitMax).optional()
})

export type ListBlockedUsersParams = zod.input<typeof ListBlockedUsersParams>;
export type ListBlockedUsersParamsOutput = zod.output<typeof ListBlockedUsersParams>;
