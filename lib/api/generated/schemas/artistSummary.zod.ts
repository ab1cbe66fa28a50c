/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const ArtistSummary = zod.object({
  "id": zod.uuid(),
  "displayName": zod.string().describe('The approved, public name.'),
  "avatarUrl": zod.string().nullable()
})

export type ArtistSummary = zod.input<typeof ArtistSummary>;
export type ArtistSummaryOutput = zod.output<typeof ArtistSummary>;
