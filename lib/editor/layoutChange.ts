import type { CellRect } from "@/lib/pattern/cellPosition";
import type { Grid } from "@/lib/pattern/grid";
import { createDefaultPlacement, type SourcePlacement } from "@/lib/pattern/sourcePlacement";
import {
  cropGrid,
  mirrorLeftRight,
  mirrorTopBottom,
  rotateClockwise,
} from "@/lib/pattern/transformGrid";

import type { EditorDocument } from "./document";

/** An edit that moves cells, so that cell indexes no longer mean what they did. */
export type LayoutChange =
  | { type: "mirrorLeftRight" | "mirrorTopBottom" | "rotateClockwise" }
  | { type: "crop"; rect: CellRect };

function createDocument(grid: Grid, sourcePlacement: SourcePlacement): EditorDocument {
  return { ...grid, sourcePlacement };
}

function getPlacement(document: EditorDocument): SourcePlacement {
  return document.sourcePlacement ?? createDefaultPlacement(document);
}

/** Every `LayoutChange` alters the size or the placement, also without a source image. */
export function haveSameLayout(first: EditorDocument, second: EditorDocument): boolean {
  const secondPlacement = getPlacement(second);
  return (
    first.width === second.width &&
    first.height === second.height &&
    getPlacement(first).every((value, index) => value === secondPlacement[index])
  );
}

/** Moves the cells and the source image together, so that the two stay aligned. */
export function applyLayoutChange(document: EditorDocument, change: LayoutChange): EditorDocument {
  const { width, height } = document;
  const [a, b, c, d, e, f] = getPlacement(document);

  switch (change.type) {
    case "mirrorLeftRight":
      return createDocument(mirrorLeftRight(document), [-a, -b, width - c, d, e, f]);
    case "mirrorTopBottom":
      return createDocument(mirrorTopBottom(document), [a, b, c, -d, -e, height - f]);
    case "rotateClockwise":
      return createDocument(rotateClockwise(document), [-d, -e, height - f, a, b, c]);
    case "crop": {
      const { column, row } = change.rect;
      return createDocument(cropGrid(document, change.rect), [a, b, c - column, d, e, f - row]);
    }
  }
}
