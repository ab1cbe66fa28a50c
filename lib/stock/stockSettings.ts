import { z } from "zod";

import { DEFAULT_BAG_SIZE, MAX_BAG_SIZE } from "@/constants/limits";
import { formatNumber } from "@/lib/formatting";
import { BEAD_BRANDS } from "@/lib/palette/brands";

const BAG_SIZE_MESSAGE = `Enter a whole number from 1 to ${formatNumber(MAX_BAG_SIZE)}.`;

export const bagSizeSchema = z
  .int(BAG_SIZE_MESSAGE)
  .min(1, BAG_SIZE_MESSAGE)
  .max(MAX_BAG_SIZE, BAG_SIZE_MESSAGE);

export const stockSettingsSchema = z.object({ brand: z.enum(BEAD_BRANDS), bagSize: bagSizeSchema });

export type StockSettings = z.infer<typeof stockSettingsSchema>;

export const DEFAULT_STOCK_SETTINGS: StockSettings = { brand: "mard", bagSize: DEFAULT_BAG_SIZE };
