const path = require("node:path");

const { withNativeWind } = require("nativewind/metro");

/** Adds NativeWind to the Metro configuration of either entry. */
exports.withStyles = (config) =>
  withNativeWind(config, {
    input: path.join(__dirname, "global.css"),
    // NativeWind defaults to 14 on phones; the design's spacing scale assumes 16.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
