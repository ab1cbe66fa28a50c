import { randomUUID } from "node:crypto";

import { createMapFileStore } from "@/dev/services/createMapFileStore";
import type { KeyValueStore, Services } from "@/lib/services/types";

function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** In-memory services. It imports nothing native, so logic tests and benchmarks can use it. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    createId: randomUUID,
    documentPicker: { pickDocument: async () => null },
    fileStore: createMapFileStore(),
    keyValueStore: createMemoryKeyValueStore(),
    shareSheet: { shareFile: async () => undefined },
    ...overrides,
  };
}
