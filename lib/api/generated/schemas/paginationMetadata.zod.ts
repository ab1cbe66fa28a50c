/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const PaginationMetadata = zod.object({
  "total": zod.int().optional().describe('Total number of items.'),
  "total_pages": zod.int().optional().describe('Total number of pages.'),
  "first_page": zod.int().optional().describe('First available page number.'),
  "last_page": zod.int().optional().describe('Last available page number.'),
  "page": zod.int().optional().describe('Current page number.'),
  "previous_page": zod.int().optional().describe('Previous page number.'),
  "next_page": zod.int().optional().describe('Next page number.')
})

export type PaginationMetadata = zod.input<typeof PaginationMetadata>;
export type PaginationMetadataOutput = zod.output<typeof PaginationMetadata>;
