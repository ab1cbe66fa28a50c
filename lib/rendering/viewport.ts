"worklet";

import type { CellPosition } from "@/lib/pattern/cellPosition";
import type { GridSize } from "@/lib/pattern/grid";

/** A position in the canvas view, in points from its top left corner. */
export type ViewPoint = { x: number; y: number };

/** The view position of the grid's top left corner, and the side of a cell in points. */
export type Viewport = ViewPoint & { cellSize: number };

/** The rectangle of the view that shows cells, which excludes the rulers, and the grid in it. */
export type ViewportBounds = ViewPoint & { width: number; height: number; gridSize: GridSize };

/** The cell size at which codes are comfortable to read and a cell is easy to tap. */
export const READABLE_CELL_SIZE = 30;

const MAX_CELL_SIZE = 64;
const FIT_MARGIN_RATIO = 0.03;
/** Extra pan range when zoomed in, so that edge cells can move clear of floating controls. */
const MAX_OVERSCROLL = 56;
/** `revealCell` moves the viewport when the cell is within this share of an edge. */
const REVEAL_MARGIN_RATIO = 0.15;

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getBoundsCenter(bounds: ViewportBounds): ViewPoint {
  return { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
}

export function isInsideBounds(bounds: ViewportBounds, { x, y }: ViewPoint): boolean {
  return (
    x >= bounds.x && x <= bounds.x + bounds.width && y >= bounds.y && y <= bounds.y + bounds.height
  );
}

function getFitCellSize({ width, height, gridSize }: ViewportBounds): number {
  const margin = 2 * FIT_MARGIN_RATIO * Math.min(width, height);
  return Math.min((width - margin) / gridSize.width, (height - margin) / gridSize.height);
}

function clampCellSize(cellSize: number, bounds: ViewportBounds): number {
  const fitCellSize = getFitCellSize(bounds);
  return clampNumber(cellSize, fitCellSize, Math.max(fitCellSize, MAX_CELL_SIZE));
}

export function isZoomedIn(viewport: Viewport, bounds: ViewportBounds): boolean {
  return viewport.cellSize > getFitCellSize(bounds) * 1.01;
}

/**
 * Limits the zoom, and limits the pan so that the grid covers the rectangle that it has when
 * fitted. That range is exactly what a pinch about any point of the fitted grid needs.
 */
export function clampViewport(viewport: Viewport, bounds: ViewportBounds): Viewport {
  const cellSize = clampCellSize(viewport.cellSize, bounds);
  const cellGrowth = cellSize - getFitCellSize(bounds);
  const center = getBoundsCenter(bounds);

  const clampAxis = (origin: number, axisCenter: number, cellCount: number): number => {
    const centeredOrigin = axisCenter - (cellCount * cellSize) / 2;
    const overflow = (cellCount * cellGrowth) / 2;
    const range = overflow + Math.min(overflow, MAX_OVERSCROLL);
    return clampNumber(origin, centeredOrigin - range, centeredOrigin + range);
  };

  return {
    x: clampAxis(viewport.x, center.x, bounds.gridSize.width),
    y: clampAxis(viewport.y, center.y, bounds.gridSize.height),
    cellSize,
  };
}

/** The viewport that shows the whole grid, centered. */
export function fitViewport(bounds: ViewportBounds): Viewport {
  return clampViewport({ x: 0, y: 0, cellSize: 0 }, bounds);
}

/** Zooms by `scale` and pans, so that the grid point under `from` ends up under `to`. */
export function moveViewport(
  viewport: Viewport,
  bounds: ViewportBounds,
  { from, to, scale }: { from: ViewPoint; to: ViewPoint; scale: number },
): Viewport {
  const cellSize = clampCellSize(viewport.cellSize * scale, bounds);
  const appliedScale = cellSize / viewport.cellSize;
  const x = to.x - (from.x - viewport.x) * appliedScale;
  const y = to.y - (from.y - viewport.y) * appliedScale;
  return clampViewport({ x, y, cellSize }, bounds);
}

export function panViewport(
  viewport: Viewport,
  bounds: ViewportBounds,
  offset: ViewPoint,
): Viewport {
  return moveViewport(viewport, bounds, { from: { x: 0, y: 0 }, to: offset, scale: 1 });
}

/** The cell under `point`, which may lie outside the grid. */
export function getCellAtPoint(viewport: Viewport, point: ViewPoint): CellPosition {
  return {
    column: Math.floor((point.x - viewport.x) / viewport.cellSize),
    row: Math.floor((point.y - viewport.y) / viewport.cellSize),
  };
}

export function getCellCenter(viewport: Viewport, { column, row }: CellPosition): ViewPoint {
  return {
    x: viewport.x + (column + 0.5) * viewport.cellSize,
    y: viewport.y + (row + 0.5) * viewport.cellSize,
  };
}

/** Centers `cell`, and zooms in if cells are smaller than `minCellSize`. */
export function centerViewportOnCell(
  viewport: Viewport,
  bounds: ViewportBounds,
  cell: CellPosition,
  minCellSize: number,
): Viewport {
  return moveViewport(viewport, bounds, {
    from: getCellCenter(viewport, cell),
    to: getBoundsCenter(bounds),
    scale: Math.max(1, minCellSize / viewport.cellSize),
  });
}

/** Centers `cell` on each axis where it is hidden or near an edge. The zoom stays. */
export function revealCell(
  viewport: Viewport,
  bounds: ViewportBounds,
  cell: CellPosition,
): Viewport {
  const cellCenter = getCellCenter(viewport, cell);
  const center = getBoundsCenter(bounds);
  const getAxisOffset = (distance: number, length: number): number =>
    Math.abs(distance) > length * (0.5 - REVEAL_MARGIN_RATIO) ? distance : 0;

  return panViewport(viewport, bounds, {
    x: getAxisOffset(center.x - cellCenter.x, bounds.width),
    y: getAxisOffset(center.y - cellCenter.y, bounds.height),
  });
}
