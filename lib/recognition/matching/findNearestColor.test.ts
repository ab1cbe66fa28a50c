import * as fc from "fast-check";

import { convertRgbToLab } from "@/lib/color/lab";
import { getColorByCode, OPAQUE_STANDARD_COLORS, PALETTE } from "@/lib/palette/palette";

import { findNearestColor } from "./findNearestColor";

const channel = fc.integer({ min: 0, max: 255 });

test("each palette color finds itself with full confidence", () => {
  const decisions = PALETTE.map(({ lab }) => findNearestColor(lab, 0.01));

  expect(decisions).toEqual(PALETTE.map(({ sortIndex }) => ({ code: sortIndex, confidence: 1 })));
});

test("a near-white is the white bead, not the clear one", () => {
  const { code } = findNearestColor(convertRgbToLab(252, 252, 252), 0.2);

  expect(code).toBe(getColorByCode("H2").sortIndex);
});

test("without a margin, every color finds a standard color", async () => {
  await fc.assert(
    fc.property(channel, channel, channel, (red, green, blue) => {
      const { code } = findNearestColor(convertRgbToLab(red, green, blue), 0);

      expect(OPAQUE_STANDARD_COLORS).toContain(PALETTE[code]);
    }),
  );
});
