import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ComponentType } from "react";

import { ServicesProvider } from "@/context/ServicesProvider";
import type { Services } from "@/lib/services/types";

const routeContext = require.context("./app");

/** Starts the app on the given services. `Overlay` is drawn above every screen. */
export function registerApp(services: Services, Overlay?: ComponentType): void {
  registerRootComponent(() => (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
      {Overlay && <Overlay />}
    </ServicesProvider>
  ));
}
