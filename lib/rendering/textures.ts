import { AlphaType, ColorType, Skia, type SkImage } from "@shopify/react-native-skia";

import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL, type Grid, type GridSize } from "@/lib/pattern/grid";

import { createLazyValue } from "./createLazyValue";
import { getCellBytes } from "./getCellBytes";

/** `bytes` must span its whole buffer: see `getCellBytes`. */
function createTexture(bytes: Uint8Array, size: GridSize, colorType: ColorType): SkImage {
  const { width, height } = size;
  const data = Skia.Data.fromBytes(bytes);
  const info = { width, height, colorType, alphaType: AlphaType.Premul };
  const image = Skia.Image.MakeImage(info, data, bytes.length / height);
  data.dispose();
  if (!image) throw new Error(`cannot create a ${width} x ${height} texture`);
  return image;
}

/** One byte a cell. Skia never color-manages alpha, so a shader reads the exact value. */
export function createByteTexture(bytes: Uint8Array, size: GridSize): SkImage {
  return createTexture(bytes, size, ColorType.Alpha_8);
}

/** The cells' own memory, two texels a cell, low byte first: no pass over them in JavaScript. */
export function createCellTexture({ width, height, cells }: Grid): SkImage {
  return createByteTexture(getCellBytes(cells), { width: width * 2, height });
}

const PALETTE_BYTES = Uint8Array.from(
  PALETTE.flatMap(({ rgb }) => [rgb.red, rgb.green, rgb.blue, 255]),
);

/** One texel for each palette index. */
export const getPaletteTexture = createLazyValue(() =>
  createTexture(PALETTE_BYTES, { width: PALETTE.length, height: 1 }, ColorType.RGBA_8888),
);

/** One texel a cell: its bead's color, or transparent. */
export function createColorTexture(grid: Grid): SkImage {
  const paletteTexels = new Uint32Array(PALETTE_BYTES.buffer);
  const { cells } = grid;
  const cellCount = cells.length;
  const texels = new Uint32Array(cellCount);
  for (let index = 0; index < cellCount; index++) {
    if (cells[index] !== EMPTY_CELL) texels[index] = paletteTexels[cells[index]];
  }
  return createTexture(new Uint8Array(texels.buffer), grid, ColorType.RGBA_8888);
}

/** Fills a shader's child slot while the real texture is loading. */
export const getTransparentTexture = createLazyValue(() =>
  createByteTexture(new Uint8Array(1), { width: 1, height: 1 }),
);
