import { useCallback, useEffect, useMemo, useState } from "react";
import { PixelRatio, type LayoutChangeEvent } from "react-native";
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import type { CellPosition } from "@/lib/pattern/cellPosition";
import type { GridSize } from "@/lib/pattern/grid";
import {
  centerViewportOnCell,
  clampViewport,
  fitViewport,
  getBoundsCenter,
  isZoomedIn,
  moveViewport,
  READABLE_CELL_SIZE,
  revealCell,
  type ViewPoint,
  type Viewport,
  type ViewportBounds,
} from "@/lib/rendering/viewport";

/** Animated moves of the viewport. */
export type ViewportCommands = {
  /** Shows the whole grid. */
  fit: () => void;
  /** Zooms about the center of the view. */
  zoomBy: (scale: number) => void;
  /** Centers a cell, and zooms in until codes are readable. */
  centerOnCell: (cell: CellPosition) => void;
  /** Pans to a cell if it is hidden or near an edge, and keeps the zoom. */
  revealCell: (cell: CellPosition) => void;
};

/** The uniforms of `lib/rendering/shaders/common.ts`. */
type ViewportUniforms = {
  gridSize: number[];
  origin: number[];
  cellSize: number;
  pixelRatio: number;
};

export type ViewportController = {
  viewport: SharedValue<Viewport>;
  bounds: SharedValue<ViewportBounds>;
  uniforms: DerivedValue<ViewportUniforms>;
  commands: ViewportCommands;
  isMeasured: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
};

type ViewportUpdate = (viewport: Viewport, bounds: ViewportBounds) => Viewport;

export const VIEWPORT_ANIMATION = { duration: 280, easing: Easing.out(Easing.cubic) };

const NO_INSET: ViewPoint = { x: 0, y: 0 };
const UNMEASURED_BOUNDS = { ...NO_INSET, width: 1, height: 1, gridSize: { width: 1, height: 1 } };

/** Holds a canvas's pan and zoom on the UI thread. `inset` is the size of the rulers. */
export function useViewport(gridSize: GridSize, inset = NO_INSET): ViewportController {
  const [viewSize, setViewSize] = useState<{ width: number; height: number }>();
  const bounds = useSharedValue<ViewportBounds>(UNMEASURED_BOUNDS);
  const viewport = useSharedValue(fitViewport(UNMEASURED_BOUNDS));
  const { width: columnCount, height: rowCount } = gridSize;

  const onLayout = useCallback(
    ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      // A screen that another one covers can report an empty layout.
      if (layout.width > inset.x && layout.height > inset.y) {
        setViewSize({ width: layout.width, height: layout.height });
      }
    },
    [inset],
  );

  useEffect(() => {
    if (!viewSize) return;
    const nextBounds = {
      ...inset,
      width: viewSize.width - inset.x,
      height: viewSize.height - inset.y,
      gridSize: { width: columnCount, height: rowCount },
    };
    scheduleOnUI(() => {
      const previousSize = bounds.get().gridSize;
      const isSameGrid = previousSize.width === columnCount && previousSize.height === rowCount;
      const keepsZoom = isSameGrid && isZoomedIn(viewport.get(), bounds.get());
      bounds.set(nextBounds);
      viewport.set(keepsZoom ? clampViewport(viewport.get(), nextBounds) : fitViewport(nextBounds));
    });
  }, [bounds, columnCount, inset, rowCount, viewSize, viewport]);

  const pixelRatio = PixelRatio.get();
  const uniforms = useDerivedValue(() => {
    const { x, y, cellSize } = viewport.get();
    const { width, height } = bounds.get().gridSize;
    return { gridSize: [width, height], origin: [x, y], cellSize, pixelRatio };
  });

  const commands = useMemo((): ViewportCommands => {
    const animateViewport = (update: ViewportUpdate): void =>
      scheduleOnUI(() => {
        viewport.set(withTiming(update(viewport.get(), bounds.get()), VIEWPORT_ANIMATION));
      });

    return {
      fit: () =>
        animateViewport((_, currentBounds) => {
          "worklet";
          return fitViewport(currentBounds);
        }),
      zoomBy: (scale) =>
        animateViewport((current, currentBounds) => {
          "worklet";
          const center = getBoundsCenter(currentBounds);
          return moveViewport(current, currentBounds, { from: center, to: center, scale });
        }),
      centerOnCell: (cell) =>
        animateViewport((current, currentBounds) => {
          "worklet";
          return centerViewportOnCell(current, currentBounds, cell, READABLE_CELL_SIZE);
        }),
      revealCell: (cell) =>
        animateViewport((current, currentBounds) => {
          "worklet";
          return revealCell(current, currentBounds, cell);
        }),
    };
  }, [bounds, viewport]);

  return { viewport, bounds, uniforms, commands, isMeasured: viewSize !== undefined, onLayout };
}
