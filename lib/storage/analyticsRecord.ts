import { z } from "zod";

import type { RecordDefinition } from "./recordStore";

const analyticsSettingsSchema = z.object({
  isEnabled: z.boolean(),
  /** Created with the first event, and dropped when the user turns analytics off. */
  anonymousId: z.uuid().nullable(),
});

export type AnalyticsSettings = z.infer<typeof analyticsSettingsSchema>;

export const ANALYTICS_RECORD: RecordDefinition<AnalyticsSettings> = {
  key: "analytics",
  version: 1,
  schema: analyticsSettingsSchema,
  defaultValue: { isEnabled: true, anonymousId: null },
};
