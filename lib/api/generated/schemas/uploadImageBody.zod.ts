/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const UploadImageBody = zod.object({
  "image": zod.instanceof(Blob)
})

export type UploadImageBody = zod.input<typeof UploadImageBody>;
export type UploadImageBodyOutput = zod.output<typeof UploadImageBody>;
