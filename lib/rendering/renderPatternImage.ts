import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkShader,
} from "@shopify/react-native-skia";

import { colors } from "@/constants/theme";
import type { Grid, GridSize } from "@/lib/pattern/grid";

import { drawOffscreen, renderPng } from "./drawOffscreen";
import { getBeadTileShader } from "./shaders/beadShader";
import { createColorTexture } from "./textures";
import { fitViewport } from "./viewport";

/** The image is drawn for a phone's screen density, which decides when the holes close. */
const PIXEL_RATIO = 3;

/** Rounding a larger cell down to whole pixels shrinks the pattern by less than a tenth. */
const MIN_SNAPPED_CELL_PIXELS = 10;

function fillCells(canvas: SkCanvas, { width, height }: GridSize, shader: SkShader): void {
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawRect(Skia.XYWHRect(0, 0, width, height), paint);
  paint.dispose();
  shader.dispose();
}

/** Repeats `image` so that `texelsPerCell` of its texels span a cell, and releases it. */
function createRepeatingShader(image: SkImage, texelsPerCell: number): SkShader {
  const matrix = Skia.Matrix().scale(1 / texelsPerCell, 1 / texelsPerCell);
  const { Repeat } = TileMode;
  const shader = image.makeShaderOptions(
    Repeat,
    Repeat,
    FilterMode.Nearest,
    MipmapMode.None,
    matrix,
  );
  image.dispose();
  return shader;
}

function createTileShader(shape: "peg" | "bead", cellPixels: number): SkShader {
  // A cell that is not a whole number of pixels needs a finer tile to sample from.
  const side = Number.isInteger(cellPixels) ? cellPixels : Math.ceil(cellPixels * 8);
  const uniforms = [cellPixels / PIXEL_RATIO, PIXEL_RATIO, shape === "bead" ? 1 : 0];
  const tile = drawOffscreen({ width: side, height: side }, (canvas) => {
    canvas.scale(side, side);
    fillCells(canvas, { width: 1, height: 1 }, getBeadTileShader().makeShader(uniforms));
  });
  return createRepeatingShader(tile, side);
}

/**
 * Draws the beads centered on a square of pegboard, `edgePixels` a side. Returns PNG bytes.
 *
 * A runtime shader is slow on the CPU, so it draws one white bead, which is tiled and tinted.
 */
export function renderPatternImage(grid: Grid, edgePixels: number): Uint8Array {
  const size = { width: edgePixels, height: edgePixels };
  const { cellSize } = fitViewport({ x: 0, y: 0, ...size, gridSize: grid });
  const cellPixels = cellSize < MIN_SNAPPED_CELL_PIXELS ? cellSize : Math.floor(cellSize);
  const getMargin = (cellCount: number): number =>
    Math.round((edgePixels - cellCount * cellPixels) / 2);

  return renderPng(size, (canvas) => {
    canvas.clear(Skia.Color(colors.pegboard));
    canvas.translate(getMargin(grid.width), getMargin(grid.height));
    canvas.scale(cellPixels, cellPixels);
    fillCells(canvas, grid, createTileShader("peg", cellPixels));

    const tints = createRepeatingShader(createColorTexture(grid), 1);
    const beads = createTileShader("bead", cellPixels);
    fillCells(canvas, grid, Skia.Shader.MakeBlend(BlendMode.Modulate, tints, beads));
    tints.dispose();
    beads.dispose();
  });
}
