import { Canvas } from "@shopify/react-native-skia";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { ViewportController } from "@/hooks/canvas/useViewport";
import { useViewportGesture, type ViewportGestureOptions } from "@/hooks/canvas/useViewportGesture";

/** The props of every pattern canvas. */
export type CanvasViewProps = {
  accessibilityLabel: string;
  /** The canvas fills its parent unless this sets a size. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

type ViewportCanvasProps = CanvasViewProps & {
  controller: ViewportController;
  gestureOptions: ViewportGestureOptions;
  backgroundColor: string;
  /** Skia nodes. */
  children: ReactNode;
};

/** The measured view, gestures and Skia surface under `PatternPreview`, `ChartCanvas` and `LedCanvas`. */
export function ViewportCanvas({
  controller: { isMeasured, onLayout },
  controller,
  gestureOptions,
  backgroundColor,
  accessibilityLabel,
  style = styles.fill,
  testID,
  children,
}: ViewportCanvasProps): ReactElement {
  const gesture = useViewportGesture(controller, gestureOptions);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={accessibilityLabel}
        collapsable={false}
        onLayout={onLayout}
        style={[styles.clip, { backgroundColor }, style]}
        testID={testID}
      >
        {isMeasured && (
          // The shaders' color constants are sRGB, and Skia's default surface on iOS is P3.
          <Canvas colorSpace="srgb" style={styles.surface}>
            {children}
          </Canvas>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignSelf: "stretch" },
  clip: { overflow: "hidden" },
  surface: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, pointerEvents: "none" },
});
