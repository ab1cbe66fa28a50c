import { useEffect, useRef, type RefObject } from "react";
import { Platform } from "react-native";
import type { ActionSheetRef } from "react-native-actions-sheet";

/**
 * iOS dismisses a modal a few frames after React unmounts it, and actions-sheet does not expose the
 * modal's `onDismiss`. A view controller that is presented sooner is refused, or is dismissed too.
 */
const DISMISSAL_DURATION_MS = Platform.OS === "ios" ? 100 : 0;

let lastUnmountTime = -Infinity;

type SheetPresentation = {
  actionSheetRef: RefObject<ActionSheetRef | null>;
  /** Hides the sheet. Resolves once it has been unmounted and dismissed. */
  close: () => Promise<void>;
};

/** Shows a sheet when it mounts, or as soon as the previous sheet has been dismissed. */
export function useSheetPresentation(): SheetPresentation {
  const actionSheetRef = useRef<ActionSheetRef>(null);
  const resolveCloseRef = useRef<() => void>(undefined);

  useEffect(() => {
    const showSheet = (): void => actionSheetRef.current?.show();
    const remainingMs = lastUnmountTime + DISMISSAL_DURATION_MS - Date.now();
    if (remainingMs > 0) setTimeout(showSheet, Math.min(remainingMs, DISMISSAL_DURATION_MS));
    else showSheet();

    return () => {
      lastUnmountTime = Date.now();
      if (resolveCloseRef.current) setTimeout(resolveCloseRef.current, DISMISSAL_DURATION_MS);
    };
  }, []);

  return {
    actionSheetRef,
    close: () =>
      new Promise((resolve) => {
        resolveCloseRef.current = resolve;
        actionSheetRef.current?.hide();
      }),
  };
}
