/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const updateAccountBodyDisplayNameMin = 1;
export const updateAccountBodyDisplayNameMax = 60;


export const UpdateAccountBody = zod.object({
  "displayName": zod.string().min(updateAccountBodyDisplayNameMin).max(updateAccountBodyDisplayNameMax).optional().describe('Submitted for review. The current public name withdraws a pending one.'),
  "avatarKey": zod.uuid().nullish().describe('An `imageKey` to submit for review, or null to remove the avatar now.')
})

export type UpdateAccountBody = zod.input<typeof UpdateAccountBody>;
export type UpdateAccountBodyOutput = zod.output<typeof UpdateAccountBody>;
