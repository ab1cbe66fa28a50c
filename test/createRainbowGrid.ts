import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL, type Grid } from "@/lib/pattern/grid";

const RUN_LENGTH = 3;

/** Short runs through the whole palette with gaps: the most work that a grid of this size can be. */
export function createRainbowGrid(width: number, height = width): Grid {
  const cells = Uint16Array.from({ length: width * height }, (_, index) =>
    index % 17 === 5 ? EMPTY_CELL : (Math.floor(index / RUN_LENGTH) * 7) % PALETTE.length,
  );
  return { width, height, cells };
}
