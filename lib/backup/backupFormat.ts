import { z } from "zod";

import { buildSettingsSchema } from "@/lib/build/buildSettings";
import { stockSchema } from "@/lib/stock/stock";
import { stockSettingsSchema } from "@/lib/stock/stockSettings";

export const MANIFEST_PATH = "peglight-backup.json";

export const MAX_JSON_ENTRY_BYTES = 4_000_000;
export const MAX_IMAGE_ENTRY_BYTES = 30_000_000;

const manifestSchema = z.object({
  createdAt: z.iso.datetime({ precision: 3 }),
  patternIds: z.array(z.uuid()).refine((ids) => new Set(ids).size === ids.length),
  /** The patterns that have a build session entry. */
  buildSessionPatternIds: z.array(z.uuid()),
  stock: stockSchema,
  stockSettings: stockSettingsSchema,
  buildSettings: buildSettingsSchema,
  /** Missing in a backup from 1.0.0. The anonymous id never leaves the phone in a backup. */
  hasAnalyticsOptOut: z.boolean().default(false),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const MANIFEST_FORMAT = { version: 1, schema: manifestSchema };

export function getEntryPaths(
  id: string,
): Record<"pattern" | "sourceImage" | "buildSession", string> {
  return {
    pattern: `patterns/${id}/pattern.json`,
    sourceImage: `patterns/${id}/source.jpg`,
    buildSession: `patterns/${id}/build.json`,
  };
}
