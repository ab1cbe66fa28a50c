/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const ProfileChange = zod.object({
  "state": zod.enum(['pending', 'rejected']),
  "displayName": zod.string().nullable().describe('Null if the name is unchanged.'),
  "avatarUrl": zod.string().nullable().describe('Needs the bearer header. Null if unchanged or rejected.'),
  "rejectReason": zod.string().nullable()
})

export type ProfileChange = zod.input<typeof ProfileChange>;
export type ProfileChangeOutput = zod.output<typeof ProfileChange>;
