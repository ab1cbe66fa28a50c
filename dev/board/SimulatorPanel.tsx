import { useState, useSyncExternalStore, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Toggle } from "@/components/ui/Toggle";

import { SIMULATED_FAULTS, type BoardSimulator } from "./boardSimulator";
import { SimulatedLeds } from "./SimulatedLeds";

/**
 * The simulated board's LEDs and controls. It opens at each search for boards, and takes its own
 * room under the app, so it covers nothing.
 */
export function SimulatorPanel({ simulator }: { simulator: BoardSimulator }): ReactNode {
  const { isPowered, fault, leds, accessRequestCount } = useSyncExternalStore(
    simulator.subscribe,
    simulator.getSnapshot,
  );
  const [closedAtRequestCount, setClosedAtRequestCount] = useState(0);
  if (accessRequestCount === closedAtRequestCount) return null;

  const nextFaultIndex = (SIMULATED_FAULTS.indexOf(fault) + 1) % SIMULATED_FAULTS.length;
  return (
    <View
      className="flex-row items-center gap-3 border-t border-accent/40 bg-surface pl-2 pr-1 pt-1.5"
      style={{ paddingBottom: 6 + (initialWindowMetrics?.insets.bottom ?? 0) }}
    >
      <SimulatedLeds size={simulator.size} leds={leds} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center">
          <Pressable
            role="button"
            aria-label="Next simulated fault"
            onPress={() => simulator.setFault(SIMULATED_FAULTS[nextFaultIndex])}
            className="min-h-11 flex-1 justify-center active:opacity-70"
          >
            <Text variant="section" color="accent">
              Board simulator
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              Fault: {fault}
            </Text>
          </Pressable>
          <IconButton
            icon="close"
            label="Hide the simulator"
            variant="muted"
            onPress={() => setClosedAtRequestCount(accessRequestCount)}
          />
        </View>
        <View className="flex-row items-center gap-1 pr-1">
          <IconButton
            icon="back"
            label="Board back button"
            onPress={() => simulator.pressButton("back")}
          />
          <IconButton
            icon="forward"
            label="Board next button"
            onPress={() => simulator.pressButton("next")}
          />
          <Text variant="tag" color="muted" numberOfLines={1} className="flex-1 text-right">
            Power
          </Text>
          <Toggle label="Board power" isOn={isPowered} onChange={simulator.setPowered} />
        </View>
      </View>
    </View>
  );
}
