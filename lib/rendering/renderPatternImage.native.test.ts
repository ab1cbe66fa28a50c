import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";

import { colors } from "@/constants/theme";
import { PALETTE } from "@/lib/palette/palette";
import { createEmptyGrid } from "@/lib/pattern/grid";

import { renderPatternImage } from "./renderPatternImage";

function readPixelHex(image, { x, y }) {
  const info = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  return `#${Buffer.from(image.readPixels(x, y, info).slice(0, 3)).toString("hex")}`;
}

function renderFilledGrid(size) {
  const grid = createEmptyGrid(size);
  grid.cells.fill(280);
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(renderPatternImage(grid, 200)));
}

test("a wide pattern is centered on a square of pegboard", () => {
  const image = renderFilledGrid({ width: 200, height: 50 });

  expect([image.width(), image.height()]).toEqual([200, 200]);
  expect(readPixelHex(image, { x: 100, y: 60 })).toBe(colors.pegboard);
  expect(readPixelHex(image, { x: 100, y: 100 })).not.toBe(colors.pegboard);
  expect(readPixelHex(image, { x: 100, y: 140 })).toBe(colors.pegboard);
});

test("a large bead is a ring in its exact color", () => {
  const image = renderFilledGrid({ width: 5, height: 5 });

  expect(readPixelHex(image, { x: 112, y: 100 })).toBe(PALETTE[280].hex.toLowerCase());
  expect(readPixelHex(image, { x: 100, y: 100 })).toBe(colors.peg);
});

test("a small bead has no hole", () => {
  const image = renderFilledGrid({ width: 17, height: 17 });

  expect(readPixelHex(image, { x: 100, y: 100 })).toBe(PALETTE[280].hex.toLowerCase());
});
