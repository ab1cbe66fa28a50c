import { KIT_SIZES, listKitColors } from "./kits";

test("each retail kit holds as many colors as its name says", () => {
  expect(KIT_SIZES.map((size) => listKitColors(size).length)).toEqual([
    24, 48, 72, 96, 120, 144, 221, 291,
  ]);
});
