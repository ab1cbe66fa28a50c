import {
  buildSettingsSchema,
  DEFAULT_BUILD_SETTINGS,
  type BuildSettings,
} from "@/lib/build/buildSettings";
import type { Services } from "@/lib/services/types";

import { createRecordStore, type RecordStore } from "./recordStore";

export function createBuildSettingsStore({
  keyValueStore,
}: Pick<Services, "keyValueStore">): RecordStore<BuildSettings> {
  return createRecordStore(keyValueStore, {
    key: "build-settings",
    version: 1,
    schema: buildSettingsSchema,
    defaultValue: DEFAULT_BUILD_SETTINGS,
  });
}
