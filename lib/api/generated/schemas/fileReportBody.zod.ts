/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import * as zod from 'zod';

export const fileReportBodyNoteMin = 0;
export const fileReportBodyNoteMax = 300;


export const FileReportBody = zod.object({
  "postId": zod.uuid().optional(),
  "reportedUserId": zod.uuid().optional(),
  "reason": zod.enum(['spam', 'offensive', 'copyright', 'other']),
  "note": zod.string().min(fileReportBodyNoteMin).max(fileReportBodyNoteMax).optional()
})

export type FileReportBody = zod.input<typeof FileReportBody>;
export type FileReportBodyOutput = zod.output<typeof FileReportBody>;
