import { Skia, type SkImage, type SkTypeface } from "@shopify/react-native-skia";

import { MAX_PATTERN_SIDE } from "@/constants/limits";
import { PALETTE } from "@/lib/palette/palette";

import { drawOffscreen } from "./drawOffscreen";
import { getCenteredBaseline } from "./getCenteredBaseline";

/** The atlas holds each color's code at its palette index, then the ruler numbers from 1. */
export const LABEL_ATLAS = {
  slotWidth: 112,
  slotHeight: 48,
  columnCount: 18,
  fontSize: 46,
  firstNumberSlot: PALETTE.length,
} as const;

export function createLabelAtlas(typeface: SkTypeface): SkImage {
  const { slotWidth, slotHeight, columnCount, fontSize } = LABEL_ATLAS;
  const labels = [
    ...PALETTE.map(({ code }) => code),
    ...Array.from({ length: MAX_PATTERN_SIDE }, (_, index) => String(index + 1)),
  ];
  const rowCount = Math.ceil(labels.length / columnCount);
  const font = Skia.Font(typeface, fontSize);
  const paint = Skia.Paint();

  return drawOffscreen(
    { width: columnCount * slotWidth, height: rowCount * slotHeight },
    (canvas) => {
      labels.forEach((label, slot) => {
        const inkBounds = font.measureText(label);
        const centerX = ((slot % columnCount) + 0.5) * slotWidth;
        const centerY = (Math.floor(slot / columnCount) + 0.5) * slotHeight;
        const baseline = getCenteredBaseline(centerY, fontSize);
        canvas.drawText(label, centerX - inkBounds.x - inkBounds.width / 2, baseline, paint, font);
      });
    },
  );
}
