/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const UploadedImage = zod.object({
  "imageKey": zod.uuid()
})

export type UploadedImage = zod.input<typeof UploadedImage>;
export type UploadedImageOutput = zod.output<typeof UploadedImage>;
