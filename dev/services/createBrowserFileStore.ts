import { del, get, keys, set } from "idb-keyval";

import type { FileStore } from "@/lib/services/fileStore";

import { createMapFileStore } from "./createMapFileStore";

/** Keeps files in IndexedDB, so that they survive a reload as they survive a restart on a phone. */
export function createBrowserFileStore(): FileStore {
  const fileStore = createMapFileStore({ get, set, delete: del, keys: () => keys<string>() });
  return {
    ...fileStore,
    getUri: async (path) =>
      URL.createObjectURL(new Blob([(await fileStore.readBytes(path)) as BlobPart])),
  };
}
