import type { BuildSettings } from "@/lib/build/buildSettings";
import type { Services } from "@/lib/services/types";
import type { StockSettings } from "@/lib/stock/stockSettings";

import {
  createBuildSessionRepository,
  type BuildSessionRepository,
} from "./buildSessionRepository";
import { createBuildSettingsStore } from "./buildSettingsStore";
import { createPatternRepository, type PatternRepository } from "./patternRepository";
import type { RecordStore } from "./recordStore";
import { createScanDraftRepository, type ScanDraftRepository } from "./scanDraftRepository";
import {
  createStockRepository,
  createStockSettingsStore,
  type StockRepository,
} from "./stockRepository";

export type Repositories = {
  patterns: PatternRepository;
  buildSessions: BuildSessionRepository;
  scanDraft: ScanDraftRepository;
  buildSettings: RecordStore<BuildSettings>;
  stock: StockRepository;
  stockSettings: RecordStore<StockSettings>;
};

export function createRepositories(services: Services): Repositories {
  const patterns = createPatternRepository(services);
  return {
    patterns,
    buildSessions: createBuildSessionRepository(services, patterns),
    scanDraft: createScanDraftRepository(services),
    buildSettings: createBuildSettingsStore(services),
    stock: createStockRepository(services),
    stockSettings: createStockSettingsStore(services),
  };
}
