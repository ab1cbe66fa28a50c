import { FilterMode, MipmapMode, Skia, type SkImage } from "@shopify/react-native-skia";

import { convertRgbToLab, type Lab } from "@/lib/color/lab";
import { getCellPosition } from "@/lib/pattern/cellPosition";
import { readRgbaImage } from "@/lib/photo/skiaPixels";
import { computeQuantile } from "@/lib/recognition/cells/statistics";
import { drawOffscreen } from "@/lib/rendering/drawOffscreen";
import type { Scan } from "@/lib/review/scanDraft";

/** A scan's straightened photo, whole and cell by cell. */
export type SourceCells = {
  image: SkImage;
  /** A data URI of one cell. */
  renderCrop(cellIndex: number): string;
  /** The median color of one cell, which ignores its label and lines. */
  measureColor(cellIndex: number): Lab;
};

/** Pixels on a side of a cell's copy. */
const CROP_EDGE = 96;
const COLOR_SAMPLE_EDGE = 12;

/** Skia would decode a large encoded image again for every crop, so it is drawn into pixels once. */
function decodeToRaster(bytes: Uint8Array): SkImage {
  const encoded = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!encoded) throw new Error(`cannot decode a source image of ${bytes.length} bytes`);
  const size = { width: encoded.width(), height: encoded.height() };
  const raster = drawOffscreen(size, (canvas) => canvas.drawImage(encoded, 0, 0));
  encoded.dispose();
  return raster;
}

export function createSourceCells(scan: Scan): SourceCells {
  const image = decodeToRaster(scan.sourceImage);
  const pitch = image.width() / scan.width;

  function readCell<Result>(
    cellIndex: number,
    edge: number,
    read: (cell: SkImage) => Result,
  ): Result {
    const { column, row } = getCellPosition(scan, cellIndex);
    const source = Skia.XYWHRect(column * pitch, row * pitch, pitch, pitch);
    const target = Skia.XYWHRect(0, 0, edge, edge);
    const cell = drawOffscreen({ width: edge, height: edge }, (canvas) =>
      canvas.drawImageRectOptions(image, source, target, FilterMode.Linear, MipmapMode.None),
    );
    const result = read(cell);
    cell.dispose();
    return result;
  }

  return {
    image,
    renderCrop: (cellIndex) =>
      readCell(cellIndex, CROP_EDGE, (cell) => `data:image/png;base64,${cell.encodeToBase64()}`),
    measureColor(cellIndex) {
      const { pixels } = readCell(cellIndex, COLOR_SAMPLE_EDGE, readRgbaImage);
      const [red, green, blue] = [0, 1, 2].map((channel) => {
        const values = pixels.filter((_, offset) => offset % 4 === channel);
        return computeQuantile(values, 0.5);
      });
      return convertRgbToLab(red, green, blue);
    },
  };
}
