/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const ImageUpload = zod.object({
  "image": zod.instanceof(Blob).describe('JPEG, PNG or WebP, at most 1.5 MiB and 2048 pixels on the long edge.')
})

export type ImageUpload = zod.input<typeof ImageUpload>;
export type ImageUploadOutput = zod.output<typeof ImageUpload>;
