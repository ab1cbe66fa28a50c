import { useIsOnScreen } from "./useIsOnScreen";

/** A community query waits while it is off screen, and refetches on return or reconnection. */
export function useQueryDefaults(isEnabled = true): { enabled: boolean; refetchOnReconnect: true } {
  return { enabled: useIsOnScreen() && isEnabled, refetchOnReconnect: true };
}
