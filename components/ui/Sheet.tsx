import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { View } from "react-native";
import ActionSheet, { ScrollView, type ActionSheetRef } from "react-native-actions-sheet";
import { useReducedMotion } from "react-native-reanimated";

import { colors, radii, SCREEN_PADDING } from "@/constants/theme";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

export type SheetHandle = {
  /**
   * Resolves after the sheet has slid away and `onClose` has run. Wait for it before opening
   * another sheet or a system dialog: iOS presents one at a time.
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
  /** False when the content is a list that scrolls and pads itself. */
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
const CONTENT_STYLE = { gap: 16, padding: SCREEN_PADDING, paddingTop: 8 };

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
  const actionSheetRef = useRef<ActionSheetRef>(null);
  const resolveCloseRef = useRef<() => void>(undefined);
  const isMotionReduced = useReducedMotion();

  useEffect(() => actionSheetRef.current?.show(), []);

  useImperativeHandle(ref, () => ({
    close: () =>
      new Promise((resolve) => {
        resolveCloseRef.current = resolve;
        actionSheetRef.current?.hide();
      }),
  }));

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
      onClose={() => {
        onClose();
        resolveCloseRef.current?.();
      }}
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
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT_STYLE}>
          {description !== undefined && (
            <Text color="muted" className="-mt-2">
              {description}
            </Text>
          )}
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </ActionSheet>
  );
}
