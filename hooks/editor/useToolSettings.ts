import { useState } from "react";

import type { Brush } from "@/lib/editor/paintLine";
import { getInitialStripColors } from "@/lib/editor/stripColors";
import { NO_SYMMETRY, type Symmetry } from "@/lib/editor/symmetry";
import { isColorTool, type Tool } from "@/lib/editor/tools";
import type { BeadCount } from "@/lib/pattern/countBeads";
import { EMPTY_CELL } from "@/lib/pattern/grid";

export type ToolSettings = {
  tool: Tool;
  colorIndex: number;
  brush: Brush;
  /** Palette indexes. Their order is stable, so that a swatch never moves under the thumb. */
  stripColors: number[];
  /** The source image is shown in place of the cells, which implies the pan tool. */
  isComparing: boolean;
  selectTool: (tool: Tool) => void;
  /** Also switches to the pencil, unless the tool already places a color. */
  selectColor: (colorIndex: number) => void;
  setSymmetry: (symmetry: Symmetry) => void;
  setIsComparing: (isComparing: boolean) => void;
};

export function useToolSettings(beadCounts: readonly BeadCount[]): ToolSettings {
  // A pattern that has beads opens with the pan tool, so that looking around never paints.
  const [selectedTool, setSelectedTool] = useState<Tool>(beadCounts.length > 0 ? "pan" : "pencil");
  const [knownColors, setKnownColors] = useState(() => getInitialStripColors(beadCounts));
  const [colorIndex, setColorIndex] = useState(knownColors[0]);
  const [symmetry, setSymmetry] = useState(NO_SYMMETRY);
  const [isComparing, setIsComparing] = useState(false);

  const tool = isComparing ? "pan" : selectedTool;
  const stripColors = [
    ...new Set([...knownColors, ...beadCounts.map((count) => count.colorIndex)]),
  ];

  function selectTool(nextTool: Tool): void {
    setSelectedTool(nextTool);
    if (nextTool !== "pan") setIsComparing(false);
  }

  function selectColor(nextColorIndex: number): void {
    setColorIndex(nextColorIndex);
    setKnownColors(
      stripColors.includes(nextColorIndex) ? stripColors : [nextColorIndex, ...stripColors],
    );
    selectTool(isColorTool(selectedTool) ? selectedTool : "pencil");
  }

  return {
    tool,
    colorIndex,
    brush: { value: tool === "eraser" ? EMPTY_CELL : colorIndex, symmetry },
    stripColors,
    isComparing,
    selectTool,
    selectColor,
    setSymmetry,
    setIsComparing,
  };
}
