import type { PlaywrightTestConfig } from "@playwright/test";

import { API_PORT } from "./ports";

export { API_PORT };
export const API_URL = `http://localhost:${API_PORT}`;

/** Starts the development server on a freshly seeded database that is named after the port. */
export const apiWebServer = {
  name: "API",
  command: `npm run dev:server -- --e2e --host 127.0.0.1 --port ${API_PORT}`,
  url: `${API_URL}/health`,
  timeout: 120_000,
} satisfies PlaywrightTestConfig["webServer"];
