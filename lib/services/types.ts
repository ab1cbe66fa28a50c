import type { BackgroundRunner } from "@/lib/backgroundRunner";
import type { BoardTransport } from "@/lib/build/board/boardTransport";

import type { CommunityServices } from "./communityServices";
import type { DocumentPicker } from "./documentPicker";
import type { FileStore } from "./fileStore";
import type { PhotoLibrary } from "./photoLibrary";
import type { PhotoSource } from "./photoSource";
import type { ShareSheet } from "./shareSheet";

export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** The device capabilities that a browser or a test lacks. An entry point supplies them. */
export type Services = CommunityServices & {
  backgroundRunner: BackgroundRunner;
  boardTransport: BoardTransport;
  /** Returns a random UUID. */
  createId: () => string;
  documentPicker: DocumentPicker;
  fileStore: FileStore;
  keyValueStore: KeyValueStore;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  photoLibrary: PhotoLibrary;
  photoSource: PhotoSource;
  shareSheet: ShareSheet;
};
