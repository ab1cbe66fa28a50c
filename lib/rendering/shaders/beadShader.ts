import { colors } from "@/constants/theme";

import { createLazyValue } from "../createLazyValue";
import { compilePatternShader, compileShader, formatShaderColor } from "./common";

/** Small cells close the hole and the gaps between beads, to stay saturated. */
const SHAPE_SOURCE = `
const half3 PEGBOARD = ${formatShaderColor(colors.pegboard)};
const half3 PEG = ${formatShaderColor(colors.peg)};

half4 paintPeg(float centerDistance) {
  return half4(mix(PEGBOARD, PEG, getDiskCoverage(centerDistance, 0.11) * getDetailLevel()), 1.0);
}

half4 paintBead(half4 base, half3 color, float centerDistance) {
  half detail = getDetailLevel();
  float openness = smoothstep(4.0, 9.0, cellSize);
  float outerRadius = mix(0.8, mix(0.53, 0.49, openness), float(detail));
  float holeRadius = 0.19 * openness;
  float rimWidth = clamp(0.6 / cellSize, 0.03, 0.1);
  half hasHole = half(saturate(openness * 3.0));

  half body = getDiskCoverage(centerDistance, outerRadius)
    - getDiskCoverage(centerDistance, holeRadius) * hasHole;
  half face = getDiskCoverage(centerDistance, outerRadius - rimWidth)
    - getDiskCoverage(centerDistance, holeRadius + rimWidth * 0.7) * hasHole;
  return paintOver(paintOver(base, color * (1.0 - 0.24 * detail), body), color, saturate(face));
}
`;

/** Rings with a thin dark rim on the light pegboard. */
export const getBeadShader = createLazyValue(() =>
  compilePatternShader(`${SHAPE_SOURCE}
half4 main(float2 point) {
  float2 position = (point - origin) / cellSize;
  float2 cell = floor(position);
  if (!isInsideGrid(cell)) return half4(PEGBOARD, 1.0);

  float centerDistance = length(position - cell - 0.5);
  half4 board = paintPeg(centerDistance);
  float colorIndex = readColorIndex(cell);
  return isBead(colorIndex) ? paintBead(board, readColor(colorIndex), centerDistance) : board;
}
`),
);

/** One cell of the same look: a peg, or with `isBeadTile` 1 a white bead on transparency. */
export const getBeadTileShader = createLazyValue(() =>
  compileShader(`${SHAPE_SOURCE}
uniform float isBeadTile;

half4 main(float2 position) {
  float centerDistance = length(position - 0.5);
  if (isBeadTile > 0.0) return paintBead(half4(0.0), half3(1.0), centerDistance);
  return paintPeg(centerDistance);
}
`),
);
