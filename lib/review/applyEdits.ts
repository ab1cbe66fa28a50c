import type { Grid } from "@/lib/pattern/grid";
import type { CellMatches, MatchMethod } from "@/lib/recognition/types";

import type { ReviewEdit, Scan } from "./scanDraft";

export type ReviewedGrid = Grid & CellMatches & { method: MatchMethod };

function getMatches(scan: Scan, method: MatchMethod): CellMatches {
  return scan.matches[method] ?? scan.matches.color;
}

/**
 * Replays `edits` on a scan. A cell that the user has set gets a confidence of 1, even if its value
 * is the same, and keeps that value when the method changes.
 */
export function applyEdits(scan: Scan, edits: readonly ReviewEdit[]): ReviewedGrid {
  let { method } = scan;
  const cells = getMatches(scan, method).cells.slice();
  const confidences = getMatches(scan, method).confidences.slice();
  const editedValues = new Map<number, number>();

  function setCell(cellIndex: number, value: number): void {
    cells[cellIndex] = value;
    confidences[cellIndex] = 1;
    editedValues.set(cellIndex, value);
  }

  for (const edit of edits) {
    if (edit.type === "cell") {
      setCell(edit.cellIndex, edit.value);
    } else if (edit.type === "color") {
      let cellIndex = cells.indexOf(edit.previousValue);
      while (cellIndex !== -1) {
        setCell(cellIndex, edit.value);
        cellIndex = cells.indexOf(edit.previousValue, cellIndex + 1);
      }
    } else {
      method = edit.method;
      cells.set(getMatches(scan, method).cells);
      confidences.set(getMatches(scan, method).confidences);
      editedValues.forEach((value, cellIndex) => setCell(cellIndex, value));
    }
  }
  return { width: scan.width, height: scan.height, cells, confidences, method };
}
