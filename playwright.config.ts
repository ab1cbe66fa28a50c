import { defineConfig } from "@playwright/test";

import { API_PORT_STORAGE_KEY } from "./dev/community/storageKeys";
import { apiWebServer } from "./e2e/support/apiServer";
import { findChromium } from "./e2e/support/findChromium";
import { API_PORT, APP_PORT } from "./e2e/support/ports";

const SCREEN_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig({
  testDir: "e2e",
  // The first test also waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: `http://localhost:${APP_PORT}`,
          localStorage: [{ name: API_PORT_STORAGE_KEY, value: String(API_PORT) }],
        },
      ],
    },
    viewport: SCREEN_SIZES[0],
    hasTouch: true,
    isMobile: true,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      // Skia needs WebGL, which a machine without a GPU provides through SwiftShader.
      args: ["--enable-unsafe-swiftshader"],
    },
  },
  projects: [
    { name: "flows", testMatch: "*.spec.ts" },
    ...SCREEN_SIZES.map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testMatch: "screenshots/*.capture.ts",
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    apiWebServer,
    {
      command: `npm run dev:app -- --port ${APP_PORT} --max-workers 2`,
      url: `http://localhost:${APP_PORT}`,
      timeout: 180_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
