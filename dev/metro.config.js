const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const { withStyles } = require("../metro.styles");

const config = getDefaultConfig(__dirname);

// Expo watches only this workspace, and Fast Refresh needs the source directories above it.
config.watchFolders = [path.dirname(__dirname)];

// The browser bundle inlines the app config, which holds PORT, and Metro caches that module.
if (process.env.PORT) config.cacheVersion += `:${process.env.PORT}`;

module.exports = withStyles(config);
