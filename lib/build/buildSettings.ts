import { z } from "zod";

export const BRIGHTNESS_LEVELS = { low: 40, medium: 128, high: 255 } as const;

/** What holds for every pattern. */
export const buildSettingsSchema = z.object({ brightness: z.int().min(1).max(255) });

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

export const DEFAULT_BUILD_SETTINGS: BuildSettings = { brightness: BRIGHTNESS_LEVELS.medium };
