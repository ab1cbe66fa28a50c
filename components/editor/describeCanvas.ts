import type { ToolSettings } from "@/hooks/editor/useToolSettings";
import { formatCount, formatSize } from "@/lib/formatting";
import { PALETTE } from "@/lib/palette/palette";
import { getCellPosition } from "@/lib/pattern/cellPosition";
import { sumBeadCounts, type BeadCount } from "@/lib/pattern/countBeads";
import type { Grid } from "@/lib/pattern/grid";

import { TOOL_LABELS } from "./toolLabels";

type CanvasStatus = { title: string; subtitle: string };

export function describeCell(
  grid: Grid,
  beadCounts: readonly BeadCount[],
  cellIndex: number,
): CanvasStatus {
  const { column, row } = getCellPosition(grid, cellIndex);
  const title = `Row ${row + 1} · Column ${column + 1}`;
  const beadCount = beadCounts.find(({ colorIndex }) => colorIndex === grid.cells[cellIndex]);
  if (!beadCount) return { title, subtitle: "Empty peg" };
  const { code, name } = PALETTE[beadCount.colorIndex];
  return { title, subtitle: `${code} ${name} · ${formatCount(beadCount.count, "bead")}` };
}

export function describeCanvas(
  grid: Grid,
  beadCounts: readonly BeadCount[],
  { tool, colorIndex, isComparing }: ToolSettings,
): CanvasStatus {
  return {
    title: `${formatSize(grid)} · ${formatCount(sumBeadCounts(beadCounts), "bead")}`,
    subtitle: isComparing
      ? "Showing your scan"
      : TOOL_LABELS[tool].getHint(PALETTE[colorIndex].code),
  };
}
