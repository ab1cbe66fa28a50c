/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const newReportNoteMin = 0;
export const newReportNoteMax = 300;


export const NewReport = zod.object({
  "postId": zod.uuid().optional(),
  "reportedUserId": zod.uuid().optional(),
  "reason": zod.enum(['spam', 'offensive', 'copyright', 'other']),
  "note": zod.string().min(newReportNoteMin).max(newReportNoteMax).optional()
})

export type NewReport = zod.input<typeof NewReport>;
export type NewReportOutput = zod.output<typeof NewReport>;
