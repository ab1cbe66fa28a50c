import { useTextWidth } from "./useTextWidth";

/** Below this text width, a half-width card cannot show a short name. */
const MIN_TWO_COLUMN_WIDTH = 250;

export function useGalleryColumnCount(): 1 | 2 {
  return useTextWidth() < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
}
