import { rotateCorners } from "@/lib/image/cropGeometry";
import type { Corners } from "@/lib/image/rgbaImage";

import { countTurnsToUpright } from "./latticeGeometry";

test("each renumbering of tilted corners needs one more turn", () => {
  let corners: Corners = [
    { x: 20, y: 0 },
    { x: 100, y: 15 },
    { x: 85, y: 110 },
    { x: 0, y: 90 },
  ];
  for (const expectedTurnCount of [0, 1, 2, 3, 0]) {
    expect(countTurnsToUpright(corners)).toBe(expectedTurnCount);
    corners = rotateCorners(corners);
  }
});
