import type { Rgb } from "@/lib/color/rgb";
import { PALETTE } from "@/lib/palette/palette";

import { getCurrentColor, getCurrentSection, type BuildState } from "../buildState";
import { getStepCells } from "../currentStep";
import type { BoardFrame } from "./protocol";

const WHITE: Rgb = { red: 255, green: 255, blue: 255 };
/** Below this channel value a bead reads as black, and its hue would mislead. */
const MIN_HUE_CHANNEL = 48;

/** An LED cannot be dark, so it shows the bead's hue at full strength, and white for black. */
export function getLedColor({ red, green, blue }: Rgb): Rgb {
  const maxChannel = Math.max(red, green, blue);
  if (maxChannel < MIN_HUE_CHANNEL) return WHITE;
  const scaleChannel = (channel: number): number => Math.round((channel * 255) / maxChannel);
  return { red: scaleChannel(red), green: scaleChannel(green), blue: scaleChannel(blue) };
}

/** Lights the current step. The board is dark between sections and once the session is done. */
export function createBoardFrame(state: BuildState): BoardFrame {
  const { grid, session } = state;
  const stepCells = state.isChoosingSection ? new Uint16Array() : getStepCells(state);
  const { column: firstColumn, row: firstRow, width } = getCurrentSection(state);
  const gridWidth = grid.width;
  const boardWidth = session.boardSize?.width ?? gridWidth;
  const direction = session.isMirrored ? -1 : 1;
  const originColumn = session.isMirrored ? firstColumn + width - 1 : firstColumn;

  // This is `getPegPosition` without an object for each cell: a step can hold a whole board.
  const cellCount = stepCells.length;
  const pegIndexes = new Uint16Array(cellCount);
  for (let index = 0; index < cellCount; index++) {
    const column = stepCells[index] % gridWidth;
    const row = (stepCells[index] - column) / gridWidth;
    pegIndexes[index] = (row - firstRow) * boardWidth + (column - originColumn) * direction;
  }
  return { color: getLedColor(PALETTE[getCurrentColor(state).colorIndex].rgb), pegIndexes };
}
