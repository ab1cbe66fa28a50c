"worklet";

import type { RgbaImage } from "@/lib/image/rgbaImage";
import type { Grid } from "@/lib/pattern/grid";

import { assignDitheredColors, assignNearestColors } from "./assignColors";
import { binColors, countCells } from "./binColors";
import { chooseColors, sortByQuantity, sumQuantities } from "./chooseColors";
import { flattenDrawing } from "./flattenDrawing";
import { rankSupplies } from "./rankSupplies";
import { removeBackground } from "./removeBackground";
import { removeStrayBeads } from "./removeStrayBeads";
import { sampleCellColors } from "./sampleCellColors";
import type { BeadShortfall, ConversionOptions } from "./types";

/** Turns a picture into a pattern that uses no more beads of a color than its supply holds. */
export function convertPicture(image: RgbaImage, options: ConversionOptions): Grid | BeadShortfall {
  const { size, supplies, maxColorCount } = options;
  const sampledGrid = sampleCellColors(image, size, options.pixelArt);
  const sampledBins = binColors(sampledGrid.colors);
  const cleanGrid = options.pixelArt ? sampledGrid : flattenDrawing(sampledGrid, sampledBins);
  const colorGrid = options.removesBackground ? removeBackground(cleanGrid) : cleanGrid;
  const colorBins = colorGrid === sampledGrid ? sampledBins : binColors(colorGrid.colors);

  const neededCount = countCells(colorBins);
  const availableCount = sumQuantities(sortByQuantity(supplies).slice(0, maxColorCount));
  if (availableCount < neededCount)
    return { error: "not_enough_beads", neededCount, availableCount };

  const bins = rankSupplies(colorBins, supplies);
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
