"worklet";

import type { RgbaImage } from "@/lib/image/rgbaImage";
import type { Grid } from "@/lib/pattern/grid";

import { assignDitheredColors, assignNearestColors } from "./assignColors";
import { binColors } from "./binColors";
import { chooseColors, sortByQuantity, sumQuantities } from "./chooseColors";
import { flattenDrawing } from "./flattenDrawing";
import { removeBackground } from "./removeBackground";
import { removeStrayBeads } from "./removeStrayBeads";
import { sampleCellColors } from "./sampleCellColors";
import type { BeadShortfall, ConversionOptions } from "./types";

/** Turns a picture into a pattern that uses no more beads of a color than its supply holds. */
export function convertPicture(image: RgbaImage, options: ConversionOptions): Grid | BeadShortfall {
  const { size, supplies, maxColorCount } = options;
  const sampledGrid = sampleCellColors(image, size, options.pixelArt);
  const cleanGrid = options.pixelArt ? sampledGrid : flattenDrawing(sampledGrid);
  const colorGrid = options.removesBackground ? removeBackground(cleanGrid) : cleanGrid;

  const neededCount = colorGrid.colors.filter((color) => color !== null).length;
  const availableCount = sumQuantities(sortByQuantity(supplies).slice(0, maxColorCount));
  if (availableCount < neededCount)
    return { error: "not_enough_beads", neededCount, availableCount };

  const bins = binColors(colorGrid.colors);
  const chosen = chooseColors(bins, options);
  const beadsLeft = Object.fromEntries(
    chosen.map(({ colorIndex, quantity }) => [colorIndex, quantity]),
  );
  const cells = options.isDithered
    ? assignDitheredColors(colorGrid, chosen, beadsLeft)
    : assignNearestColors(colorGrid, bins, chosen, beadsLeft);

  const grid = { width: size.width, height: size.height, cells };
  if (options.removesStrayBeads) removeStrayBeads(grid, beadsLeft);
  return grid;
}
