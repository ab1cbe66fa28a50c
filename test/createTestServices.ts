import { randomUUID } from "node:crypto";

import { createBoardSimulator } from "@/dev/board/boardSimulator";
import { createBlobUploadFile } from "@/dev/community/createBlobUploadFile";
import { createMapFileStore } from "@/dev/services/createMapFileStore";
import { runInline } from "@/lib/backgroundRunner";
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
    apiUrl: null,
    createUploadFile: createBlobUploadFile,
    httpAdapter: undefined,
    identityProviders: [],
    liveUpdates: { subscribeToDecisions: () => () => undefined },
    networkStatus: { subscribe: () => () => undefined },
    tokenStore: createMemoryKeyValueStore(),
    backgroundRunner: runInline,
    boardTransport: createBoardSimulator().transport,
    createId: randomUUID,
    documentPicker: { pickDocument: async () => null },
    fileStore: createMapFileStore(),
    keyValueStore: createMemoryKeyValueStore(),
    openSettings: async () => undefined,
    photoLibrary: { saveImage: async () => "saved" },
    photoSource: {
      takePhoto: async () => ({ status: "canceled" }),
      choosePhoto: async () => ({ status: "canceled" }),
      recoverPickedPhoto: async () => null,
      listRecentPhotos: async () => ({ access: "requestable", uris: [] }),
      requestRecentPhotosAccess: async () => undefined,
      deleteTemporaryFile: () => undefined,
    },
    shareSheet: { shareFile: async () => undefined },
    ...overrides,
  };
}
