const { getAndroidPreset, getIOSPreset } = require("jest-expo/config");

const ES_MODULE_PACKAGES = "fast-check|pure-rand|fontkit|brotli|dfa|restructure|unicode-";

const sharedConfig = {
  modulePathIgnorePatterns: ["<rootDir>/dist/", "<rootDir>/server/"],
  testPathIgnorePatterns: ["/node_modules/"],
};

/** Pure logic runs once, in plain Node. */
const logicProject = {
  ...sharedConfig,
  displayName: "logic",
  testMatch: ["**/*.test.ts", "!**/*.native.test.ts"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // fontkit's data: the Node variant reads `import.meta`, which CommonJS lacks.
    "^#binary-trie$": "<rootDir>/node_modules/unicode-properties/binaryTrie.browser.js",
  },
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        configFile: false,
        presets: [["babel-preset-expo", { worklets: false, reanimated: false }]],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
  setupFilesAfterEnv: ["<rootDir>/test/setUpProperties.ts"],
};

/** Screens and phone services run once for each platform, with only native modules mocked. */
function createPlatformProject({ watchPlugins, passWithNoTests, maxWorkers, ...preset }) {
  return {
    ...preset,
    ...sharedConfig,
    testMatch: ["**/*.test.tsx", "**/*.native.test.ts"],
    resolver: "react-native-reanimated/jest/resolver",
    testEnvironment: "<rootDir>/test/skiaEnvironment.js",
    moduleNameMapper: { "\\.css$": "<rootDir>/test/emptyModule.js", ...preset.moduleNameMapper },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("react-native|", `react-native|nativewind|@shopify|${ES_MODULE_PACKAGES}|`),
    ),
    setupFiles: [
      ...preset.setupFiles,
      "react-native-gesture-handler/jestSetup.js",
      "@shopify/react-native-skia/jestSetup.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setUpProperties.ts", "<rootDir>/test/setUpNativeMocks.ts"],
  };
}

module.exports = {
  // The first render of a file transforms and loads every route.
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1GB",
  projects: [
    logicProject,
    createPlatformProject(getIOSPreset()),
    createPlatformProject(getAndroidPreset()),
  ],
};
