import { useWindowDimensions } from "react-native";

/**
 * The window's width as text sees it: in points, divided by the system's font scale. A layout that
 * changes below some width then also changes when large text leaves it as little room.
 */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Narrower than any phone at the default text size. */
const MIN_SIDE_BY_SIDE_WIDTH = 280;

/** True when text is so large that two texts belong under each other instead of side by side. */
export function useIsLargeText(): boolean {
  return useTextWidth() < MIN_SIDE_BY_SIDE_WIDTH;
}
