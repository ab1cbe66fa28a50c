import { useWindowDimensions } from "react-native";

/**
 * The window's width as text sees it: in points, divided by the system's font scale. A layout that
 * changes below some width then also changes when large text leaves it as little room.
 */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
