import {
  buildSettingsSchema,
  DEFAULT_BUILD_SETTINGS,
  type BuildSettings,
} from "@/lib/build/buildSettings";
import {
  DEFAULT_STOCK_SETTINGS,
  stockSettingsSchema,
  type StockSettings,
} from "@/lib/stock/stockSettings";

import type { RecordDefinition } from "./recordStore";

export const BUILD_SETTINGS_RECORD: RecordDefinition<BuildSettings> = {
  key: "build-settings",
  version: 1,
  schema: buildSettingsSchema,
  defaultValue: DEFAULT_BUILD_SETTINGS,
};

export const STOCK_SETTINGS_RECORD: RecordDefinition<StockSettings> = {
  key: "stock-settings",
  version: 1,
  schema: stockSettingsSchema,
  defaultValue: DEFAULT_STOCK_SETTINGS,
};
