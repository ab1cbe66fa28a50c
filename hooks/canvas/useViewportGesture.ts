import { useCallback, useLayoutEffect, useRef } from "react";
import {
  usePanGesture,
  type GestureTouchEvent,
  type PanGesture,
} from "react-native-gesture-handler";
import {
  cancelAnimation,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  cancelTouches,
  IDLE_TOUCH_STATE,
  trackTouches,
  type CellEvent,
  type TouchResult,
} from "@/lib/rendering/touchTracking";
import { isZoomedIn, panViewport, type ViewPoint } from "@/lib/rendering/viewport";

import { VIEWPORT_ANIMATION, type ViewportController } from "./useViewport";

export type ViewportGestureOptions = {
  isEnabled?: boolean;
  /** One finger draws instead of panning. */
  canDraw?: boolean;
  /** One finger scrolls the surrounding page until the pattern is zoomed in. */
  yieldsToScroll?: boolean;
  /** Runs on the JavaScript thread, at most once for each cell that a finger enters. */
  onCellEvent?: (event: CellEvent) => void;
};

/** A fling moves as far as its release velocity travels in this time. */
const FLING_SECONDS = 0.12;

/**
 * Pan, pinch, tap and stroke, on the UI thread. One recognizer reports the raw touches to
 * `trackTouches`, so that a pinch and a stroke can never both be active.
 */
export function useViewportGesture(
  { viewport, bounds }: ViewportController,
  { isEnabled = true, canDraw = false, yieldsToScroll, onCellEvent }: ViewportGestureOptions,
): PanGesture {
  const touchState = useSharedValue(IDLE_TOUCH_STATE);
  const canFling = useSharedValue(false);
  const minPointers = useDerivedValue<number>(() =>
    yieldsToScroll && !isZoomedIn(viewport.get(), bounds.get()) ? 2 : 1,
  );

  // The worklets capture a stable function, so a new `onCellEvent` does not rebuild them.
  const onCellEventRef = useRef(onCellEvent);
  useLayoutEffect(() => {
    onCellEventRef.current = onCellEvent;
  });
  const emitCellEvent = useCallback((event: CellEvent) => onCellEventRef.current?.(event), []);

  const applyResult = (result: TouchResult): void => {
    "worklet";
    touchState.set(result.state);
    if (result.viewport) viewport.set(result.viewport);
    if (result.event) scheduleOnRN(emitCellEvent, result.event);
  };

  const updateTouches = (touches: ViewPoint[]): void => {
    "worklet";
    const context = { viewport: viewport.get(), bounds: bounds.get(), canDraw };
    const result = trackTouches(touchState.get(), touches, context);
    if (touches.length > 1 || result.state.phase === "drawing") canFling.set(false);
    applyResult(result);
  };

  return usePanGesture({
    enabled: isEnabled,
    minDistance: 0,
    minPointers,
    enableTrackpadTwoFingerGesture: true,
    onTouchesDown: (event: GestureTouchEvent) => {
      cancelAnimation(viewport);
      if (event.allTouches.length === 1) canFling.set(true);
      updateTouches(event.allTouches);
    },
    onTouchesMove: (event: GestureTouchEvent) => updateTouches(event.allTouches),
    onTouchesUp: ({ allTouches, changedTouches }: GestureTouchEvent) => {
      if (touchState.get().phase === "pending") canFling.set(false);
      // `allTouches` still lists the fingers that lifted.
      updateTouches(allTouches.filter(({ id }) => !changedTouches.some((up) => up.id === id)));
    },
    onTouchesCancel: () => applyResult(cancelTouches(touchState.get())),
    onUpdate: ({ changeX, changeY }) => {
      // A trackpad scroll is a pan without touches.
      if (touchState.get().phase !== "idle") return;
      viewport.set(panViewport(viewport.get(), bounds.get(), { x: changeX, y: changeY }));
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      if (canceled || !canFling.get()) return;
      canFling.set(false);
      const offset = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
      const target = panViewport(viewport.get(), bounds.get(), offset);
      viewport.set(withTiming(target, VIEWPORT_ANIMATION));
    },
    onFinalize: () => applyResult(cancelTouches(touchState.get())),
  });
}
