const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];
const PURE_DIRECTORIES =
  "lib/{build,color,conversion,editor,export,image,palette,pattern,recognition,stock}";

/** Imports point one way: each layer may import only from the layers after it. */
const LAYERS = [
  ["dev", "test", "e2e", "scripts"],
  ["app"],
  ["components", "hooks"],
  ["context"],
  ["lib"],
  ["constants"],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./${directory}`),
}));

module.exports = defineConfig([
  {
    ignores: [
      "dist",
      "android",
      "ios",
      "server",
      "dev/public",
      "**/.expo",
      "lib/api/generated",
      "test-results",
    ],
  },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true, node: true } },
    // `Papa.parse` and `axios.create` are how those libraries document their use.
    rules: {
      "no-empty": "error",
      "import/no-named-as-default-member": "off",
      // tsc checks this, and the rule cannot follow the exports of every Expo package.
      "import/namespace": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "no-restricted-properties": [
        "error",
        {
          object: "router",
          property: "push",
          message: "A double tap pushes the route twice. Use router.navigate.",
        },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: ["./index.ts", "./AppRoot.tsx"], from: ["./dev", "./test"] },
          ],
        },
      ],
    },
  },
  {
    files: [`${PURE_DIRECTORIES}/**/*.ts`],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react", "react-native*", "expo*", "@shopify/*", "node:*"] },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message:
            "fc.assert returns a promise: await it, or the test ends before the property runs.",
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
    rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }] },
  },
]);
