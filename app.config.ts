import type { ExpoConfig } from "expo/config";

import { withAndroidBackupRules } from "./config/androidBackupRules.ts";
import { getCommunityPlugins, readCommunitySettings } from "./config/communityConfig.ts";

const BACKGROUND_COLOR = "#0a0e1a";
const APPLICATION_ID = "app.peglight";
const PHOTOS_PERMISSION = "Peglight shows your latest photos so that you can pick a chart quickly.";

const community = readCommunitySettings(process.env);

const config: ExpoConfig = {
  name: "Peglight",
  slug: "peglight",
  version: "1.1.0",
  scheme: "peglight",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: "./assets/images/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Declared by Expo's template and by expo-network, and never used.
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.ACCESS_WIFI_STATE",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    "expo-router",
    ...getCommunityPlugins(community),
    [
      "expo-image-picker",
      {
        cameraPermission: "Peglight uses the camera to photograph bead charts and finished pieces.",
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      "expo-media-library",
      {
        photosPermission: PHOTOS_PERMISSION,
        savePhotosPermission: "Peglight saves the pattern images that you export to your photos.",
        preventAutomaticLimitedAccessAlert: true,
        granularPermissions: ["photo"],
      },
    ],
    [
      "react-native-ble-plx",
      {
        bluetoothAlwaysPermission: "Peglight uses Bluetooth to light the pegs of your bead board.",
        // Limits the location permissions to Android 11 and earlier, where a scan needs them.
        neverForLocation: true,
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
  extra: { community },
};

export default withAndroidBackupRules(config);
