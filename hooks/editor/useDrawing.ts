import { useRef, useState, type RefObject } from "react";

import type { ChartCanvasHandle, StrokeEvent } from "@/components/pattern/canvas/ChartCanvas";
import { applyTap } from "@/lib/editor/applyTap";
import type { EditorSession } from "@/lib/editor/editorSession";
import { paintLine, type Brush } from "@/lib/editor/paintLine";
import { playHaptic } from "@/lib/haptics";
import { EMPTY_CELL, type Grid } from "@/lib/pattern/grid";

import type { ToolSettings } from "./useToolSettings";

type Drawing = {
  /** The index of the cell last tapped with the pan tool. */
  inspectedCell?: number;
  onCellPress: (cellIndex: number) => void;
  onStroke: (event: StrokeEvent) => void;
};

/** A stroke keeps the brush that it began with, because another finger can change the tool. */
type Stroke = { base: Grid; draft: Grid; brush: Brush };

function createStroke(base: Grid, brush: Brush): Stroke {
  return { base, draft: { ...base, cells: base.cells.slice() }, brush };
}

/** Applies the current tool to taps and strokes. A stroke renders nothing in React until it ends. */
export function useDrawing(
  session: EditorSession,
  { tool, brush, selectColor }: ToolSettings,
  canvasRef: RefObject<ChartCanvasHandle | null>,
): Drawing {
  const strokeRef = useRef<Stroke>(undefined);
  const [inspection, setInspection] = useState<{ grid: Grid; cellIndex: number }>();
  const isInspecting = tool === "pan" && inspection?.grid === session.getState().document;
  const inspectedCell = isInspecting ? inspection.cellIndex : undefined;

  function onCellPress(cellIndex: number): void {
    const { document } = session.getState();
    const tappedValue = document.cells[cellIndex];
    playHaptic("selection");
    if (tool === "pan") {
      setInspection(cellIndex === inspectedCell ? undefined : { grid: document, cellIndex });
    } else if (tool === "eyedropper") {
      if (tappedValue !== EMPTY_CELL) selectColor(tappedValue);
    } else {
      session.commitCells(applyTap(document, cellIndex, tool, brush));
    }
  }

  function onStroke(event: StrokeEvent): void {
    const { document } = session.getState();
    // Another finger can press Undo during a stroke, which makes the draft stale.
    const stroke = strokeRef.current?.base === document ? strokeRef.current : undefined;

    if (event.type === "strokeMove") {
      strokeRef.current = stroke ?? createStroke(document, brush);
      const { draft, brush: strokeBrush } = strokeRef.current;
      if (paintLine(draft, event.from, event.to, strokeBrush)) canvasRef.current?.showDraft(draft);
      return;
    }
    strokeRef.current = undefined;
    if (event.type === "strokeEnd" && stroke) session.commitCells(stroke.draft.cells);
    else canvasRef.current?.showDraft(document);
  }

  return { inspectedCell, onCellPress, onStroke };
}
