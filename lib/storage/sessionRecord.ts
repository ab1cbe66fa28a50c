import { z } from "zod";

import type { RecordDefinition } from "./recordStore";

const sessionSchema = z.object({ token: z.string().min(1), memberId: z.uuid() });

export type Session = z.infer<typeof sessionSchema>;

/** Kept in `Services.tokenStore`. */
export const SESSION_RECORD: RecordDefinition<Session | null> = {
  key: "session",
  version: 1,
  schema: sessionSchema.nullable(),
  defaultValue: null,
};
