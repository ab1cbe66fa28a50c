import { Skia, type SkRuntimeEffect } from "@shopify/react-native-skia";

import { parseHexColor } from "@/lib/color/rgb";
import { PALETTE } from "@/lib/palette/palette";

/** Writes `#RRGGBB` as an SkSL literal. */
export function formatShaderColor(hex: string): string {
  const { red, green, blue } = parseHexColor(hex);
  return `half3(${[red, green, blue].map((channel) => (channel / 255).toFixed(4)).join(", ")})`;
}

/** Lengths are in points unless a comment says otherwise. */
const COVERAGE_SOURCE = `
uniform float cellSize;
uniform float pixelRatio;

// The antialiased coverage of a shape, from the signed distance to its edge (negative inside).
half getCoverage(float edgeDistance) {
  return half(saturate(0.5 - edgeDistance * pixelRatio));
}

// The coverage of a disk centered in the cell. Both arguments are in cells.
half getDiskCoverage(float centerDistance, float radius) {
  return getCoverage((centerDistance - radius) * cellSize);
}

// Goes from 0 to 1 as cells grow enough to show a shape without moire.
half getDetailLevel() {
  return half(smoothstep(3.0, 9.0, cellSize * pixelRatio));
}

// Paints a color over a premultiplied one.
half4 paintOver(half4 base, half3 color, half opacity) {
  return mix(base, half4(color, 1.0), opacity);
}
`;

/** The children are `createCellTexture` and `getPaletteTexture`. A `cell` is a column and row. */
const GRID_SOURCE = `
uniform shader cellTexture;
uniform shader paletteTexture;
uniform float2 gridSize;
uniform float2 origin;

float decodeByte(half4 texel) {
  return floor(float(texel.a) * 255.0 + 0.5);
}

float readColorIndex(float2 cell) {
  float2 texel = float2(cell.x * 2.0, cell.y) + 0.5;
  return decodeByte(cellTexture.eval(texel))
    + 256.0 * decodeByte(cellTexture.eval(texel + float2(1.0, 0.0)));
}

bool isBead(float colorIndex) {
  return colorIndex < ${PALETTE.length}.0;
}

half3 readColor(float colorIndex) {
  return paletteTexture.eval(float2(colorIndex + 0.5, 0.5)).rgb;
}

bool isInsideGrid(float2 cell) {
  return cell.x >= 0.0 && cell.y >= 0.0 && cell.x < gridSize.x && cell.y < gridSize.y;
}
`;

/** Compiles `source` after the antialiasing functions and their uniforms. */
export function compileShader(source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(COVERAGE_SOURCE + source);
  if (!effect) throw new Error("a shader failed to compile");
  return effect;
}

/** As `compileShader`, and also after the functions that read the pattern's cells. */
export function compilePatternShader(source: string): SkRuntimeEffect {
  return compileShader(GRID_SOURCE + source);
}
