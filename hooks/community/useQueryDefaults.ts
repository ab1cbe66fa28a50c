import { useIsFocused } from "expo-router";

/** A community query waits while its screen is covered, and refetches on return or reconnection. */
export function useQueryDefaults(isEnabled = true): { enabled: boolean; refetchOnReconnect: true } {
  return { enabled: useIsFocused() && isEnabled, refetchOnReconnect: true };
}
