import { PALETTE } from "@/lib/palette/palette";

import { getLedColor } from "./boardFrame";

test("a black bead is lit white", () => {
  expect(getLedColor({ red: 0, green: 0, blue: 0 })).toEqual({ red: 255, green: 255, blue: 255 });
});

test("a dark bead keeps its hue", () => {
  expect(getLedColor({ red: 0, green: 20, blue: 100 })).toEqual({ red: 0, green: 51, blue: 255 });
});

test("every palette color has one channel at full strength", () => {
  const maxChannels = PALETTE.map(({ rgb }) => Math.max(...Object.values(getLedColor(rgb))));
  expect(new Set(maxChannels)).toEqual(new Set([255]));
});
