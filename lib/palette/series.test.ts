import { PALETTE } from "./palette";
import { groupBySeries } from "./series";

test("the series hold every color once, in palette order", () => {
  expect(groupBySeries(PALETTE).flatMap((group) => group.colors)).toEqual(PALETTE);
});
