import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { PatternPreview } from "@/components/pattern/canvas/PatternPreview";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useIsLargeText } from "@/hooks/useTextWidth";
import type { Grid } from "@/lib/pattern/grid";

/** The large preview's height is the screen's less this many points, which the controls take. */
const CONTROLS_HEIGHT = 430;
const SMALL_PREVIEW_SIZE = 112;

type ExportSummaryProps = {
  name: string;
  grid: Grid;
  /** The file's type and size. */
  caption: string;
  description: string;
  /** A small preview leaves room for more controls. */
  isCompact: boolean;
};

export function ExportSummary({
  name,
  grid,
  caption,
  description,
  isCompact,
}: ExportSummaryProps): ReactNode {
  const window = useWindowDimensions();
  const isSideBySide = !useIsLargeText() && isCompact;
  const height = isCompact
    ? SMALL_PREVIEW_SIZE
    : Math.min(window.width * 0.85, Math.max(SMALL_PREVIEW_SIZE, window.height - CONTROLS_HEIGHT));
  return (
    <Card className={`gap-3.5 p-3 ${isSideBySide ? "flex-row items-center" : ""}`}>
      <View
        className="overflow-hidden rounded-tile"
        style={{ height, width: isSideBySide ? height : "100%" }}
      >
        <PatternPreview key={height} grid={grid} accessibilityLabel="Preview of the pattern" />
      </View>
      <View className="shrink gap-1">
        <Text variant="headline" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="captionStrong" color="accent" isTabular>
          {caption}
        </Text>
        <Text variant="caption" color="muted">
          {description}
        </Text>
      </View>
    </Card>
  );
}
