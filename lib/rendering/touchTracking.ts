"worklet";

import { isInsideGrid, type CellPosition } from "@/lib/pattern/cellPosition";

import {
  getCellAtPoint,
  isInsideBounds,
  moveViewport,
  type ViewPoint,
  type Viewport,
  type ViewportBounds,
} from "./viewport";

/** The midpoint of the fingers and their mean distance from it. */
type TouchGeometry = { midpoint: ViewPoint; spread: number };

export type TouchState =
  | { phase: "idle" }
  /** One finger is down and has not moved: it may become a tap, a stroke or a pan. */
  | { phase: "pending"; startPoint: ViewPoint }
  | { phase: "drawing"; lastCell: CellPosition }
  | { phase: "navigating"; touchCount: number; anchor: TouchGeometry; anchorViewport: Viewport };

export type CellEvent =
  | { type: "tap"; cell: CellPosition }
  /** The finger went from one cell to another. Either may lie outside the grid. */
  | { type: "strokeMove"; from: CellPosition; to: CellPosition }
  | { type: "strokeEnd" }
  | { type: "strokeCancel" };

export type TouchContext = { viewport: Viewport; bounds: ViewportBounds; canDraw: boolean };

export type TouchResult = { state: TouchState; viewport?: Viewport; event?: CellEvent };

export const IDLE_TOUCH_STATE: TouchState = { phase: "idle" };

/** Points that a finger may travel and still count as a tap. */
const TAP_SLOP = 6;

function measureDistance(first: ViewPoint, second: ViewPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function measureTouches(touches: ViewPoint[]): TouchGeometry {
  const midpoint = {
    x: touches.reduce((sum, touch) => sum + touch.x, 0) / touches.length,
    y: touches.reduce((sum, touch) => sum + touch.y, 0) / touches.length,
  };
  const totalDistance = touches.reduce((sum, touch) => sum + measureDistance(touch, midpoint), 0);
  return { midpoint, spread: totalDistance / touches.length };
}

function startNavigation(touches: ViewPoint[], anchorViewport: Viewport): TouchState {
  const anchor = measureTouches(touches);
  return { phase: "navigating", touchCount: touches.length, anchor, anchorViewport };
}

function continueNavigation(
  state: TouchState,
  touches: ViewPoint[],
  { viewport, bounds }: TouchContext,
): TouchResult {
  // The midpoint jumps when a finger lands or lifts, so the anchor is taken again.
  if (state.phase !== "navigating" || state.touchCount !== touches.length) {
    return { state: startNavigation(touches, viewport) };
  }
  const { anchor, anchorViewport } = state;
  const { midpoint, spread } = measureTouches(touches);
  const scale = anchor.spread > 0 ? spread / anchor.spread : 1;
  return {
    state,
    viewport: moveViewport(anchorViewport, bounds, { from: anchor.midpoint, to: midpoint, scale }),
  };
}

/** Keeps a finger that crosses a ruler from painting the cells hidden under it. */
function getStrokeCell({ viewport, bounds }: TouchContext, { x, y }: ViewPoint): CellPosition {
  return getCellAtPoint(viewport, {
    x: Math.min(bounds.x + bounds.width, Math.max(bounds.x, x)),
    y: Math.min(bounds.y + bounds.height, Math.max(bounds.y, y)),
  });
}

function extendStroke(from: CellPosition, to: CellPosition): TouchResult {
  return { state: { phase: "drawing", lastCell: to }, event: { type: "strokeMove", from, to } };
}

function trackSingleTouch(state: TouchState, touch: ViewPoint, context: TouchContext): TouchResult {
  if (state.phase === "idle") {
    return { state: { phase: "pending", startPoint: { x: touch.x, y: touch.y } } };
  }
  if (state.phase === "navigating") return continueNavigation(state, [touch], context);

  const cell = getStrokeCell(context, touch);
  if (state.phase === "drawing") {
    const isSameCell = cell.column === state.lastCell.column && cell.row === state.lastCell.row;
    return isSameCell ? { state } : extendStroke(state.lastCell, cell);
  }

  const { startPoint } = state;
  if (measureDistance(startPoint, touch) <= TAP_SLOP) return { state };
  if (context.canDraw && isInsideBounds(context.bounds, startPoint)) {
    return extendStroke(getStrokeCell(context, startPoint), cell);
  }
  return continueNavigation(startNavigation([startPoint], context.viewport), [touch], context);
}

function finishTouches(state: TouchState, { viewport, bounds }: TouchContext): TouchResult {
  if (state.phase === "drawing") return { state: IDLE_TOUCH_STATE, event: { type: "strokeEnd" } };
  if (state.phase === "pending" && isInsideBounds(bounds, state.startPoint)) {
    const cell = getCellAtPoint(viewport, state.startPoint);
    if (isInsideGrid(bounds.gridSize, cell)) {
      return { state: IDLE_TOUCH_STATE, event: { type: "tap", cell } };
    }
  }
  return { state: IDLE_TOUCH_STATE };
}

/** The system took the touches away, as for an incoming call. */
export function cancelTouches(state: TouchState): TouchResult {
  if (state.phase !== "drawing") return { state: IDLE_TOUCH_STATE };
  return { state: IDLE_TOUCH_STATE, event: { type: "strokeCancel" } };
}

/**
 * Advances the gesture, given the fingers that are now on the canvas. A second finger cancels a
 * stroke, and nothing is drawn again until every finger has lifted.
 */
export function trackTouches(
  state: TouchState,
  touches: ViewPoint[],
  context: TouchContext,
): TouchResult {
  if (touches.length === 0) return finishTouches(state, context);
  if (touches.length === 1) return trackSingleTouch(state, touches[0], context);
  return { ...continueNavigation(state, touches, context), event: cancelTouches(state).event };
}
