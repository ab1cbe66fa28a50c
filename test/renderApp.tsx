import { renderRouter } from "expo-router/testing-library";

import { ServicesProvider } from "@/context/ServicesProvider";
import type { Services } from "@/lib/services/types";

/** Renders the real routes at `initialUrl`. Expo Router's `renderRouter` turns on fake timers. */
export async function renderApp(initialUrl: string, services: Services) {
  await renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
}
