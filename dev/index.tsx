/* eslint-disable @typescript-eslint/no-require-imports -- each branch loads modules that throw on the other platform */
import { Platform } from "react-native";

import { loadCanvasKit } from "./loadCanvasKit";

if (Platform.OS === "web") {
  // CanvasKit must be ready before any module imports Skia.
  void loadCanvasKit().then(() => require("./startInBrowser"));
} else {
  require("./startOnPhone");
}
