import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import type { Services } from "@/lib/services/types";

import { browserDocumentPicker } from "./browserDocumentPicker";
import { browserShareSheet } from "./browserShareSheet";
import { createBrowserFileStore } from "./createBrowserFileStore";

export function createBrowserServices(): Services {
  return {
    createId: randomUUID,
    documentPicker: browserDocumentPicker,
    fileStore: createBrowserFileStore(),
    keyValueStore: AsyncStorage,
    shareSheet: browserShareSheet,
  };
}
