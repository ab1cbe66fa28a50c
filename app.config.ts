import type { ExpoConfig } from "expo/config";

const BACKGROUND_COLOR = "#0a0e1a";
const APPLICATION_ID = "app.peglight";

const config: ExpoConfig = {
  name: "Peglight",
  slug: "peglight",
  version: "1.0.0",
  scheme: "peglight",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    "expo-router",
    [
      "expo-splash-screen",
      { image: "./assets/images/splash.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
  extra: {},
};

export default config;
