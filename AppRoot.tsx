import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import type { ComponentType } from "react";
import { View } from "react-native";

import { ServicesProvider } from "@/context/ServicesProvider";
import type { Services } from "@/lib/services/types";

const routeContext = require.context("./app");

/** Starts the app on the given services. `Overlay` follows the screens in one column. */
export function registerApp(services: Services, Overlay?: ComponentType): void {
  registerRootComponent(() => (
    <ServicesProvider services={services}>
      <View style={{ flex: 1 }}>
        <ExpoRoot context={routeContext} />
        {Overlay && <Overlay />}
      </View>
    </ServicesProvider>
  ));
}
