import type { ReactNode } from "react";
import { View } from "react-native";

import { PatternPreview } from "@/components/pattern/canvas/PatternPreview";
import { Text } from "@/components/ui/Text";
import type { Grid } from "@/lib/pattern/grid";

export function SubstitutePreview({ grid, label }: { grid: Grid; label: string }): ReactNode {
  return (
    <View className="flex-1 gap-1.5">
      <View className="h-[120px] overflow-hidden rounded-tile">
        <PatternPreview grid={grid} accessibilityLabel={label} />
      </View>
      <Text variant="captionStrong" color="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}
