import { colors } from "@/constants/theme";

import { createLazyValue } from "../createLazyValue";
import { LABEL_ATLAS } from "../labelAtlas";
import { RULER_SIZE } from "../rulerSize";
import { compilePatternShader, formatShaderColor } from "./common";

const LABEL_SOURCE = `
uniform shader labelAtlas;

const float2 SLOT_SIZE = float2(${LABEL_ATLAS.slotWidth}, ${LABEL_ATLAS.slotHeight});

// The coverage of a label at an offset from its center. Four taps keep small text smooth.
half getLabelCoverage(float slot, float2 offset, float fontSize) {
  float scale = ${LABEL_ATLAS.fontSize}.0 / fontSize;
  float2 texel = offset * scale;
  if (abs(texel.x) > SLOT_SIZE.x / 2.0 - 2.0 || abs(texel.y) > SLOT_SIZE.y / 2.0 - 2.0) return 0.0;

  float row = floor((slot + 0.5) / ${LABEL_ATLAS.columnCount}.0);
  texel += (float2(slot - row * ${LABEL_ATLAS.columnCount}.0, row) + 0.5) * SLOT_SIZE;
  float tap = 0.25 * scale / pixelRatio;
  return 0.25 * (labelAtlas.eval(texel + float2(tap, tap)).a
    + labelAtlas.eval(texel + float2(tap, -tap)).a
    + labelAtlas.eval(texel + float2(-tap, tap)).a
    + labelAtlas.eval(texel + float2(-tap, -tap)).a);
}
`;

const RULER_SOURCE = `
const float2 RULER_SIZE = float2(${RULER_SIZE.x}, ${RULER_SIZE.y});
const half3 RULER_TEXT = ${formatShaderColor(colors.muted)};

// The interval between ruler numbers that keeps three digits from touching.
float getRulerInterval() {
  if (cellSize >= 23.0) return 1.0;
  if (cellSize >= 5.0) return 5.0;
  if (cellSize >= 2.5) return 10.0;
  return cellSize >= 1.25 ? 20.0 : 50.0;
}

// The ruler number nearest to a position in cells, and the offset from its center in points.
// The number is 0 on an axis that is shorter than the interval.
float2 findRulerNumber(float position, float cellCount) {
  float interval = getRulerInterval();
  float nearest = floor((position + 0.5) / interval + 0.5);
  float number = min(max(nearest, 1.0), floor((cellCount + 0.5) / interval)) * interval;
  return float2(number, (position - number + 0.5) * cellSize);
}

// The rulers follow the grid's top left corner, and stop at the view's edges.
half4 paintRulers(float2 point, float2 position, float2 corner) {
  float2 centerOffset = point - corner + RULER_SIZE / 2.0;
  float number;
  float2 offset;
  if (point.y < corner.y) {
    float2 column = findRulerNumber(position.x, gridSize.x);
    number = column.x;
    offset = float2(column.y, centerOffset.y);
  } else {
    float2 row = findRulerNumber(position.y, gridSize.y);
    number = row.x;
    offset = float2(centerOffset.x, row.y);
  }
  bool isCorner = point.x < corner.x && point.y < corner.y;
  float slot = ${LABEL_ATLAS.firstNumberSlot}.0 + number - 1.0;
  half coverage = isCorner || number == 0.0 ? 0.0 : getLabelCoverage(slot, offset, 10.0);
  return paintOver(half4(STAGE, 1.0), RULER_TEXT, coverage);
}
`;

/** Flat cells with grid lines, codes, outlines and rulers, for the editor and Review. */
export const getChartShader = createLazyValue(() =>
  compilePatternShader(`
uniform shader outlineTexture;
// 0 leaves the cells transparent, over the source image.
uniform float cellOpacity;
// A column of -1 means none.
uniform float2 emphasizedCell;
// 1 draws the vertical (x) or horizontal (y) center line.
uniform float2 centerLines;

const half3 STAGE = ${formatShaderColor(colors.stage)};
const half3 PEGBOARD = ${formatShaderColor(colors.pegboard)};
const half3 PEG = ${formatShaderColor(colors.peg)};
const half3 INK = ${formatShaderColor(colors.background)};
const half3 HIGHLIGHT = ${formatShaderColor(colors.highlight)};
const half3 WHITE = half3(1.0);
const float MIN_CODE_CELL_SIZE = 18.0;
${LABEL_SOURCE}${RULER_SOURCE}
// The luma threshold at which white text has more contrast than INK.
bool isDark(half3 color) {
  return dot(color * color, half3(0.2126, 0.7152, 0.0722)) < 0.22;
}

half4 paintCell(float2 cell, float2 offset) {
  float colorIndex = readColorIndex(cell);
  if (!isBead(colorIndex)) {
    half peg = getDiskCoverage(length(offset) / cellSize, 0.09) * getDetailLevel();
    return half4(mix(PEGBOARD, PEG, peg), 1.0);
  }
  half3 color = readColor(colorIndex);
  if (cellSize >= MIN_CODE_CELL_SIZE) {
    half code = getLabelCoverage(colorIndex, offset, min(cellSize * 0.4, 16.0));
    color = mix(color, isDark(color) ? WHITE : INK, code);
  }
  return half4(color, 1.0);
}

// The coverage of lines that repeat at an interval of cells.
half getLineCoverage(float2 position, float interval, float width) {
  float2 distances = abs(fract(position / interval + 0.5) - 0.5) * interval * cellSize;
  return getCoverage(min(distances.x, distances.y) - width / 2.0);
}

half4 paintGridLines(half4 base, float2 position) {
  half3 color = base.a > 0.0 && isDark(base.rgb) ? half3(0.75) : INK;
  half minor = getLineCoverage(position, 1.0, 0.6) * half(0.22 * smoothstep(3.0, 9.0, cellSize));
  float majorWidth = clamp(cellSize * 0.08, 0.5, 1.4);
  half major = getLineCoverage(position, 5.0, majorWidth) * half(0.5 * smoothstep(0.0, 8.0, cellSize));
  return paintOver(base, color, max(minor, major));
}

half4 paintCenterLines(half4 base, float2 position) {
  float2 distances = abs(position - gridSize / 2.0) * cellSize + (1.0 - centerLines) * 100.0;
  float lineDistance = min(distances.x, distances.y);
  base = paintOver(base, INK, 0.6 * getCoverage(lineDistance - 1.6));
  return paintOver(base, HIGHLIGHT, getCoverage(lineDistance - 0.9));
}

// A rounded square with a dark edge, so that it shows on every color.
half4 paintFrame(half4 base, float2 offset, float halfSide, float width, half3 color) {
  float radius = halfSide * 0.3;
  float2 corner = abs(offset) - halfSide + radius;
  float edgeDistance = abs(length(max(corner, 0.0)) + min(max(corner.x, corner.y), 0.0) - radius);
  base = paintOver(base, INK, getCoverage(edgeDistance - width * 0.85));
  return paintOver(base, color, getCoverage(edgeDistance - width * 0.5));
}

half4 paintOutline(half4 base, float2 offset) {
  float width = clamp(cellSize * 0.08, 1.2, 2.5);
  half4 framed = paintFrame(base, offset, cellSize / 2.0 - width * 0.6, width, HIGHLIGHT);
  return mix(half4(HIGHLIGHT, 1.0), framed, half(smoothstep(3.0, 6.0, cellSize)));
}

half4 main(float2 point) {
  float2 position = (point - origin) / cellSize;
  float2 rulerCorner = max(origin, RULER_SIZE);
  if (point.x < rulerCorner.x || point.y < rulerCorner.y) {
    return paintRulers(point, position, rulerCorner);
  }

  float2 cell = floor(position);
  half4 result = half4(STAGE, 1.0);
  if (isInsideGrid(cell)) {
    float2 offset = (position - cell - 0.5) * cellSize;
    result = paintGridLines(paintCell(cell, offset) * half(cellOpacity), position);
    result = paintCenterLines(result, position);
    if (outlineTexture.eval(cell + 0.5).a > 0.0) result = paintOutline(result, offset);
  }
  if (emphasizedCell.x >= 0.0) {
    float2 offset = (position - emphasizedCell - 0.5) * cellSize;
    result = paintFrame(result, offset, max(cellSize / 2.0 + 2.5, 7.0), 3.0, WHITE);
  }
  return result;
}
`),
);
