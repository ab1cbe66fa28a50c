import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { Services } from "@/lib/services/types";

import { developmentBoard } from "../board/developmentBoard";
import { createBrowserCommunityServices } from "../community/createBrowserCommunityServices";
import { browserBackgroundRunner } from "./browserBackgroundRunner";
import { browserDocumentPicker } from "./browserDocumentPicker";
import { browserPhotoLibrary } from "./browserPhotoLibrary";
import { browserPhotoSource } from "./browserPhotoSource";
import { browserShareSheet } from "./browserShareSheet";
import { createBrowserFileStore } from "./createBrowserFileStore";

export function createBrowserServices(): Services {
  return {
    ...createBrowserCommunityServices(),
    backgroundRunner: browserBackgroundRunner,
    boardTransport: developmentBoard.transport,
    createId: randomUUID,
    documentPicker: browserDocumentPicker,
    fileStore: createBrowserFileStore(),
    keyValueStore: AsyncStorage,
    openSettings: async () => window.alert("On a phone, this opens Peglight in Settings."),
    photoLibrary: browserPhotoLibrary,
    photoSource: browserPhotoSource,
    shareSheet: browserShareSheet,
  };
}
