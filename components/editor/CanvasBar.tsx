import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";

type CanvasBarProps = {
  title: string;
  subtitle: string;
  isComparing: boolean;
  /** Undefined for a pattern without a source image. */
  onToggleCompare?: () => void;
  onZoomIn: () => void;
  onFit: () => void;
};

/** The status line and view controls. They sit under the canvas, so that they cover no cell. */
export function CanvasBar({
  title,
  subtitle,
  isComparing,
  onToggleCompare,
  onZoomIn,
  onFit,
}: CanvasBarProps): ReactNode {
  return (
    <View className="min-h-12 flex-row items-center border-y border-border bg-surface pl-4 pr-1.5">
      <View accessible aria-live="polite" className="flex-1 py-1">
        <Text variant="captionStrong" isTabular numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
        >
          {subtitle}
        </Text>
      </View>
      {onToggleCompare && (
        <IconButton
          icon="image"
          label={isComparing ? "Show beads" : "Compare with the scan"}
          variant={isComparing ? "tinted" : "plain"}
          onPress={onToggleCompare}
        />
      )}
      <IconButton icon="zoomIn" label="Zoom in" variant="plain" onPress={onZoomIn} />
      <IconButton icon="fit" label="Fit to screen" variant="plain" onPress={onFit} />
    </View>
  );
}
