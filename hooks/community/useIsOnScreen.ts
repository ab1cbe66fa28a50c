import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Whether the component's screen is focused and the app is not in the background. */
export function useIsOnScreen(): boolean {
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== "background",
  );
  return useIsFocused() && isInForeground;
}
