import { listPickerSections } from "./listPickerSections";
import { getColorByCode } from "./palette";

const patternColorIndexes = ["H7", "A10"].map((code) => getColorByCode(code).sortIndex);

function listCodes(...parameters: Parameters<typeof listPickerSections>) {
  return listPickerSections(...parameters).map(({ colors }) => colors.map(({ code }) => code));
}

test("the pattern's colors come first, then the nearest, then all 291", () => {
  const referenceColor = getColorByCode("B5").lab;
  const [patternCodes, nearestCodes, allCodes] = listCodes(
    { patternColorIndexes, referenceColor },
    "",
  );
  expect(patternCodes).toEqual(["H7", "A10"]);
  expect(nearestCodes[0]).toBe("B5");
  expect(allCodes).toHaveLength(291);
});

test("the nearest colors do not repeat the pattern's", () => {
  const referenceColor = getColorByCode("A10").lab;
  expect(listCodes({ patternColorIndexes, referenceColor }, "")[1]).not.toContain("A10");
});

test("a typed code replaces the sections, in any spelling", () => {
  expect(listCodes({ patternColorIndexes }, " b05")).toEqual([["B5"]]);
});

test("a query without a match gives no section", () => {
  expect(listCodes({ patternColorIndexes }, "qqq")).toEqual([]);
});
