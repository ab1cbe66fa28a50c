import { isLiquidGlassAvailable } from "expo-glass-effect";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TAB_BAR_HEIGHT } from "@/constants/theme";

/** The height, in points, that the tab bar covers at the bottom of a tab screen. */
export function useTabBarInset(): number {
  const insets = useSafeAreaInsets();
  // The system's tab bar is already part of the safe area of its screens.
  return isLiquidGlassAvailable() ? insets.bottom : insets.bottom + TAB_BAR_HEIGHT;
}
