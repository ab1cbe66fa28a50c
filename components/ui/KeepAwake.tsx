import { useKeepAwake } from "expo-keep-awake";
import type { ReactNode } from "react";

/** Keeps the screen on for as long as it is mounted. */
export function KeepAwake(): ReactNode {
  // Releasing the lock rejects on Android if the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
