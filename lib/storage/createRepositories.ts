import type { BuildSettings } from "@/lib/build/buildSettings";
import type { Services } from "@/lib/services/types";
import type { StockSettings } from "@/lib/stock/stockSettings";

import { ANALYTICS_RECORD, type AnalyticsSettings } from "./analyticsRecord";
import {
  createBuildSessionRepository,
  type BuildSessionRepository,
} from "./buildSessionRepository";
import { createFeedCache, type FeedCache } from "./feedCache";
import { createPatternRepository, type PatternRepository } from "./patternRepository";
import { PICKER_ROUTE_RECORD, type PickerRoute } from "./pickerRouteRecord";
import { createRecordStore, type RecordStore } from "./recordStore";
import { createScanDraftRepository, type ScanDraftRepository } from "./scanDraftRepository";
import { SESSION_RECORD, type Session } from "./sessionRecord";
import { BUILD_SETTINGS_RECORD, STOCK_SETTINGS_RECORD } from "./settingsRecords";
import { createStockRepository, type StockRepository } from "./stockRepository";

export type Repositories = {
  patterns: PatternRepository;
  buildSessions: BuildSessionRepository;
  scanDraft: ScanDraftRepository;
  pickerRoute: RecordStore<PickerRoute>;
  buildSettings: RecordStore<BuildSettings>;
  stock: StockRepository;
  stockSettings: RecordStore<StockSettings>;
  session: RecordStore<Session | null>;
  feedCache: FeedCache;
  analytics: RecordStore<AnalyticsSettings>;
};

export function createRepositories(services: Services): Repositories {
  const patterns = createPatternRepository(services);
  return {
    patterns,
    buildSessions: createBuildSessionRepository(services, patterns),
    scanDraft: createScanDraftRepository(services),
    pickerRoute: createRecordStore(services.keyValueStore, PICKER_ROUTE_RECORD),
    buildSettings: createRecordStore(services.keyValueStore, BUILD_SETTINGS_RECORD),
    stock: createStockRepository(services),
    stockSettings: createRecordStore(services.keyValueStore, STOCK_SETTINGS_RECORD),
    session: createRecordStore(services.tokenStore, SESSION_RECORD),
    feedCache: createFeedCache(services.keyValueStore),
    analytics: createRecordStore(services.keyValueStore, ANALYTICS_RECORD),
  };
}
