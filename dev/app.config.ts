import type { ExpoConfig } from "expo/config";

import releaseConfig from "../app.config.ts";

/** Serves JavaScript only, to a development build or a browser, so it has no native plugins. */
const config: ExpoConfig = {
  ...releaseConfig,
  platforms: ["ios", "android", "web"],
  icon: undefined,
  android: { package: releaseConfig.android?.package },
  plugins: [],
  extra: { ...releaseConfig.extra, devApiPort: process.env.PORT },
};

export default config;
