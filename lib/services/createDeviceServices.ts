import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { deviceDocumentPicker } from "./documentPicker";
import { deviceFileStore } from "./fileStore";
import { deviceShareSheet } from "./shareSheet";
import type { Services } from "./types";

export function createDeviceServices(): Services {
  return {
    createId: randomUUID,
    documentPicker: deviceDocumentPicker,
    fileStore: deviceFileStore,
    keyValueStore: AsyncStorage,
    shareSheet: deviceShareSheet,
  };
}
