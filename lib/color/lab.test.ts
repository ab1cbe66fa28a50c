import { convertRgbToLab } from "./lab";

test.each([
  ["black", [0, 0, 0], [0, 0, 0]],
  ["white", [255, 255, 255], [100, 0, 0]],
  ["red", [255, 0, 0], [53.24, 80.09, 67.2]],
  ["green", [0, 255, 0], [87.73, -86.18, 83.18]],
  ["blue", [0, 0, 255], [32.3, 79.19, -107.86]],
])("sRGB %s has its standard Lab value", (_name, [red, green, blue], expected) => {
  const { l, a, b } = convertRgbToLab(red, green, blue);

  expect([l, a, b]).toEqual(expected.map((value) => expect.closeTo(value, 2)));
});
