/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const patternDataWidthMin = 5;
export const patternDataWidthMax = 200;

export const patternDataHeightMin = 5;
export const patternDataHeightMax = 200;


export const PatternData = zod.object({
  "width": zod.int().min(patternDataWidthMin).max(patternDataWidthMax),
  "height": zod.int().min(patternDataHeightMin).max(patternDataHeightMax),
  "codes": zod.array(zod.string().nullable()).describe('width * height cells, row-major: a MARD code such as `A1`, or null.')
})

export type PatternData = zod.input<typeof PatternData>;
export type PatternDataOutput = zod.output<typeof PatternData>;
