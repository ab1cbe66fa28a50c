/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const Report = zod.object({
  "id": zod.uuid(),
  "state": zod.enum(['open', 'actioned', 'dismissed']),
  "createdAt": zod.iso.datetime({"offset":true}),
  "dueAt": zod.iso.datetime({"offset":true}).describe('24 hours after `createdAt`.')
})

export type Report = zod.input<typeof Report>;
export type ReportOutput = zod.output<typeof Report>;
