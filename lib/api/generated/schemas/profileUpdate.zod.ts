/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const profileUpdateDisplayNameMin = 1;
export const profileUpdateDisplayNameMax = 60;


export const ProfileUpdate = zod.object({
  "displayName": zod.string().min(profileUpdateDisplayNameMin).max(profileUpdateDisplayNameMax).optional().describe('Submitted for review. The current public name withdraws a pending one.'),
  "avatarKey": zod.uuid().nullish().describe('An `imageKey` to submit for review, or null to remove the avatar now.')
})

export type ProfileUpdate = zod.input<typeof ProfileUpdate>;
export type ProfileUpdateOutput = zod.output<typeof ProfileUpdate>;
