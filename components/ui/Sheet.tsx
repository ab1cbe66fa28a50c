import { useImperativeHandle, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import ActionSheet from "react-native-actions-sheet";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii } from "@/constants/theme";
import { useSheetPresentation } from "@/hooks/useSheetPresentation";

import { IconButton } from "./IconButton";
import { SheetScrollView } from "./SheetScrollView";
import { Text } from "./Text";

export type SheetHandle = {
  /**
   * Resolves after the sheet has slid away and its parent has unmounted it. Wait for it before
   * opening another sheet or a system dialog: iOS presents one at a time.
   */
  close(): Promise<void>;
};

type SheetProps = {
  title: string;
  description?: string;
  /** Runs once the sheet is gone, however it was closed. The parent then unmounts it. */
  onClose: () => void;
  /** False stops a swipe or a tap outside from discarding typed text. Close and Back still work. */
  isDismissible?: boolean;
  /** False when the content is a `SheetList`, which scrolls itself. */
  isScrollable?: boolean;
  children: ReactNode;
  ref?: Ref<SheetHandle>;
};

const CONTAINER_STYLE = {
  backgroundColor: colors.surface,
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
};
const INDICATOR_STYLE = { width: 36, height: 4, marginTop: 10, backgroundColor: colors.selected };
/** Screen readers use the Close button, so the unlabeled backdrop is hidden from them. */
const BACKDROP_PROPS = { accessible: false, importantForAccessibility: "no" } as const;

/** A bottom sheet that opens when it mounts: `{isOpen && <Sheet onClose={...} />}`. */
export function Sheet({
  title,
  description,
  onClose,
  isDismissible = true,
  isScrollable = true,
  children,
  ref,
}: SheetProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  // actions-sheet listens to React Native's keyboard events, which on Android come from the
  // activity's window. Keyboard Controller also reports those of a modal's window.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  const { actionSheetRef, close } = useSheetPresentation();
  useImperativeHandle(ref, () => ({ close }));

  return (
    <ActionSheet
      ref={actionSheetRef}
      animated={!isMotionReduced}
      gestureEnabled={isDismissible}
      closeOnTouchBackdrop={isDismissible}
      headerAlwaysVisible
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.65}
      containerStyle={CONTAINER_STYLE}
      indicatorStyle={INDICATOR_STYLE}
      backdropProps={BACKDROP_PROPS}
      keyboardHandlerEnabled={false}
      useBottomSafeAreaPadding={false}
      onClose={() => onClose()}
    >
      <View className="flex-row items-center pl-4 pr-2">
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1.5}
          numberOfLines={3}
          className="flex-1"
        >
          {title}
        </Text>
        <IconButton
          icon="close"
          label="Close"
          variant="muted"
          onPress={() => actionSheetRef.current?.hide()}
        />
      </View>
      {isScrollable ? (
        <SheetScrollView>
          {description !== undefined && (
            <Text color="muted" className="-mt-2">
              {description}
            </Text>
          )}
          {children}
        </SheetScrollView>
      ) : (
        children
      )}
      <View
        testID="sheet-bottom-inset"
        style={{ height: Math.max(keyboardHeight, insets.bottom) }}
      />
    </ActionSheet>
  );
}
