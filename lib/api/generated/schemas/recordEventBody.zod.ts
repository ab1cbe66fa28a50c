/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const recordEventBodyNameRegExp = new RegExp('^[a-z][a-z0-9_]{0,63}$');

export const RecordEventBody = zod.object({
  "anonymousId": zod.uuid().describe('Random, one per installation.'),
  "name": zod.string().regex(recordEventBodyNameRegExp).describe('A snake_case event name, such as `pattern_imported`.')
})

export type RecordEventBody = zod.input<typeof RecordEventBody>;
export type RecordEventBodyOutput = zod.output<typeof RecordEventBody>;
