import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { openSettings } from "expo-linking";

import { deviceBackgroundRunner } from "./backgroundRunner";
import { bleBoardTransport } from "./bleBoardTransport";
import { createDeviceCommunityServices } from "./communityServices";
import { deviceDocumentPicker } from "./documentPicker";
import { deviceFileStore } from "./fileStore";
import { devicePhotoLibrary } from "./photoLibrary";
import { devicePhotoSource } from "./photoSource";
import { deviceShareSheet } from "./shareSheet";
import type { Services } from "./types";

export function createDeviceServices(): Services {
  return {
    ...createDeviceCommunityServices(),
    backgroundRunner: deviceBackgroundRunner,
    boardTransport: bleBoardTransport,
    createId: randomUUID,
    documentPicker: deviceDocumentPicker,
    fileStore: deviceFileStore,
    keyValueStore: AsyncStorage,
    openSettings,
    photoLibrary: devicePhotoLibrary,
    photoSource: devicePhotoSource,
    shareSheet: deviceShareSheet,
  };
}
