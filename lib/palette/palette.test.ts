import { createHash } from "node:crypto";

import { findColorByCode, OPAQUE_STANDARD_COLORS, PALETTE } from "./palette";
import { searchColors } from "./searchColors";

test("the order of codes never changes, because stored cells hold palette indexes", () => {
  const codes = PALETTE.map((color) => color.code).join();
  expect(createHash("sha1").update(codes).digest("hex")).toBe(
    "a6a3743e1826a35107b51d523261f60b61bc9224",
  );
});

test.each(["code", "name", "hex"] as const)("all 291 colors have a distinct %s", (field) => {
  expect(new Set(PALETTE.map((color) => color[field])).size).toBe(291);
});

test.each(["A1", "a01", " A 1 ", "A-001", "Ａ１"])("%j finds A1", (text) => {
  expect(findColorByCode(text)?.code).toBe("A1");
});

test("a match by color alone cannot pick the clear bead", () => {
  expect(OPAQUE_STANDARD_COLORS.map((color) => color.code)).not.toContain("H1");
});

test("a search for a zero-padded code lists that code first", () => {
  expect(searchColors(PALETTE, "a01")[0].code).toBe("A1");
});

test("a search that matches no code matches names", () => {
  expect(searchColors(PALETTE, "butterm").map((color) => color.code)).toEqual(["A1"]);
});
