/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const Health = zod.object({
  "status": zod.enum(['ok'])
})

export type Health = zod.input<typeof Health>;
export type HealthOutput = zod.output<typeof Health>;
