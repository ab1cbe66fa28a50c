/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const usageEventNameRegExp = new RegExp('^[a-z][a-z0-9_]{0,63}$');

export const UsageEvent = zod.object({
  "anonymousId": zod.uuid().describe('Random, one per installation.'),
  "name": zod.string().regex(usageEventNameRegExp).describe('A snake_case event name, such as `pattern_imported`.')
})

export type UsageEvent = zod.input<typeof UsageEvent>;
export type UsageEventOutput = zod.output<typeof UsageEvent>;
