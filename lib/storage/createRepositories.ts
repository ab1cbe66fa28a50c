import type { Services } from "@/lib/services/types";
import type { StockSettings } from "@/lib/stock/stockSettings";

import { createPatternRepository, type PatternRepository } from "./patternRepository";
import type { RecordStore } from "./recordStore";
import {
  createStockRepository,
  createStockSettingsStore,
  type StockRepository,
} from "./stockRepository";

export type Repositories = {
  patterns: PatternRepository;
  stock: StockRepository;
  stockSettings: RecordStore<StockSettings>;
};

export function createRepositories(services: Services): Repositories {
  return {
    patterns: createPatternRepository(services),
    stock: createStockRepository(services),
    stockSettings: createStockSettingsStore(services),
  };
}
