/** The forms' rules. Their limits are generated from the server's OpenAPI file. */
import { z } from "zod";

import {
  NewPost,
  newPostTitleMax,
  NewReport,
  newReportNoteMax,
  profileUpdateDisplayNameMax,
} from "@/lib/api/generated/schemas";

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export const publishFormSchema = z
  .object({
    kind: NewPost.shape.kind,
    title: createTextSchema(newPostTitleMax).min(1, "Enter a title."),
    category: NewPost.shape.category,
  })
  .refine(({ kind, category }) => kind !== "pattern" || category !== undefined, {
    path: ["category"],
    error: "Choose a category.",
  });

export type PublishFormValues = z.infer<typeof publishFormSchema>;

export const reportFormSchema = z.object({
  reason: z.enum(NewReport.shape.reason.options, "Choose a reason."),
  note: createTextSchema(newReportNoteMax),
});

export type ReportFormValues = z.infer<typeof reportFormSchema>;

export const profileFormSchema = z.object({
  displayName: createTextSchema(profileUpdateDisplayNameMax).min(1, "Enter a name."),
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;
