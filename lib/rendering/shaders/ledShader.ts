import { colors } from "@/constants/theme";

import { createLazyValue } from "../createLazyValue";
import { compilePatternShader, formatShaderColor } from "./common";

/** The values of `stateTexture`. Any other cell is lit or dimmed according to its color. */
export const LED_STATES = { placed: 1, currentStep: 2 } as const;

/** The dark board of Build. Each lit bead has a light rim, so that black shows too. */
export const getLedShader = createLazyValue(() =>
  compilePatternShader(`
uniform shader stateTexture;
uniform float currentColorIndex;
// The pattern's cell at the top left of the view, and -1 if columns run right to left, else 1.
uniform float2 firstCell;
uniform float columnDirection;
// The shaded column and row of the view, or -1.
uniform float2 guideCell;

const half3 STAGE = ${formatShaderColor(colors.stage)};
const half3 PEG = ${formatShaderColor(colors.border)};
const half3 RIM = ${formatShaderColor(colors.foreground)};
const half3 STEP = ${formatShaderColor(colors.accent)};

half3 paintBead(half3 base, half3 color, float centerDistance, float radius, half rimOpacity) {
  float rimWidth = clamp(0.8 / cellSize, 0.04, 0.12);
  half3 rim = mix(color, RIM, rimOpacity);
  base = mix(base, rim, getDiskCoverage(centerDistance, radius));
  return mix(base, color, getDiskCoverage(centerDistance, radius - rimWidth));
}

half3 paintHole(half3 base, half3 holeColor, float centerDistance) {
  half openness = half(smoothstep(5.0, 9.0, cellSize));
  return mix(base, holeColor, getDiskCoverage(centerDistance, 0.16) * openness);
}

// A line after every fifth peg and a band through the current step help with counting.
half3 paintBoard(float2 position, float2 viewCell) {
  float2 lineDistances = abs(position - 5.0 * floor(position / 5.0 + 0.5)) * cellSize;
  half lineCoverage = getCoverage(min(lineDistances.x, lineDistances.y) - 0.4);
  half3 board = mix(STAGE, PEG, lineCoverage * half(smoothstep(2.0, 6.0, cellSize)));
  bool isGuide = viewCell.x == guideCell.x || viewCell.y == guideCell.y;
  return isGuide ? mix(board, STEP, 0.24) : board;
}

half4 main(float2 point) {
  float2 position = (point - origin) / cellSize;
  float2 viewCell = floor(position);
  if (!isInsideGrid(viewCell)) return half4(STAGE, 1.0);

  half detail = getDetailLevel();
  // Without detail every pixel counts as near the center, so a cell is one flat color.
  float centerDistance = mix(0.2, length(position - viewCell - 0.5), float(detail));
  float2 cell = firstCell + viewCell * float2(columnDirection, 1.0);
  float colorIndex = readColorIndex(cell);
  half3 board = paintBoard(position, viewCell);
  if (!isBead(colorIndex)) {
    return half4(mix(board, PEG, getDiskCoverage(centerDistance, 0.1) * detail), 1.0);
  }

  half3 color = readColor(colorIndex);
  float state = decodeByte(stateTexture.eval(cell + 0.5));
  // 1 for a bead that is nearly as dark as the board, which gets a light hole and glow instead.
  half darkness = 1.0 - smoothstep(0.15, 0.45, max(color.r, max(color.g, color.b)));
  half3 hole = mix(STAGE, RIM, 0.6 * darkness);
  half3 result;
  if (state == ${LED_STATES.currentStep}.0) {
    half3 bead = paintHole(paintBead(STEP, color, centerDistance, 0.46, 1.0), hole, centerDistance);
    result = mix(RIM, bead, half(smoothstep(2.0, 5.0, cellSize)));
  } else if (state == ${LED_STATES.placed}.0) {
    result = paintHole(paintBead(board, color, centerDistance, 0.45, 0.42 + 0.2 * darkness), hole, centerDistance);
  } else if (colorIndex == currentColorIndex) {
    half glowOpacity = (0.4 + 0.15 * darkness) * half(1.0 - smoothstep(0.15, 0.5, centerDistance));
    half3 glow = mix(board, mix(color, RIM, 0.3 + 0.6 * darkness), glowOpacity);
    result = paintBead(glow, color, centerDistance, 0.22, 0.55);
  } else {
    half3 dimmed = mix(STAGE, mix(color, RIM, 0.3), 0.18);
    result = mix(board, dimmed, getDiskCoverage(centerDistance, 0.3));
  }
  return half4(result, 1.0);
}
`),
);
