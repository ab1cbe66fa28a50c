import { Skia, type SkCanvas, type SkImage, type SkSize } from "@shopify/react-native-skia";

/**
 * Draws on a transparent raster surface. Unlike a GPU surface, it works while the app is in the
 * background, and its image is valid in every canvas.
 */
export function drawOffscreen(
  { width, height }: SkSize,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`cannot create a ${width} x ${height} surface`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color("transparent"));
  draw(canvas);
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

/** As `drawOffscreen`, but returns PNG bytes and keeps no Skia object. */
export function renderPng(size: SkSize, draw: (canvas: SkCanvas) => void): Uint8Array {
  const image = drawOffscreen(size, draw);
  const png = image.encodeToBytes();
  image.dispose();
  return png;
}
