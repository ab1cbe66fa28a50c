import { findNearestInBrand, formatBrandCode, OTHER_BRANDS } from "./brands";
import { getColorByCode } from "./palette";

test.each(OTHER_BRANDS)("black and white match the black and white of %s", (brand) => {
  const names = ["H7", "H2"].map(
    (code) => findNearestInBrand(getColorByCode(code), brand).color.name,
  );

  expect(names).toEqual(["Black", "White"]);
});

test("MARD has no second code", () => {
  expect(formatBrandCode(getColorByCode("A1"), "mard")).toBeUndefined();
});
