import { PALETTE } from "@/lib/palette/palette";
import { createStock } from "@/test/createStock";

import { listSupplies } from "./colorSource";

test("owned clear beads are not supplied", () => {
  const supplies = listSupplies({ kind: "owned" }, createStock({ H1: 50, T1: 50, H2: 50 }));
  expect(supplies.map(({ colorIndex }) => PALETTE[colorIndex].code)).toEqual(["H2"]);
});
