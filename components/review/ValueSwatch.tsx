import type { ReactNode } from "react";
import { View } from "react-native";

import { BeadSwatch } from "@/components/palette/BeadSwatch";
import { PALETTE } from "@/lib/palette/palette";
import { EMPTY_CELL } from "@/lib/pattern/grid";

/** The bead of a palette index, or a bare peg for `EMPTY_CELL`. */
export function ValueSwatch({ value }: { value: number }): ReactNode {
  if (value !== EMPTY_CELL) return <BeadSwatch hex={PALETTE[value].hex} />;
  return (
    <View className="h-[34px] w-[34px] items-center justify-center rounded-full border border-dashed border-muted">
      <View className="h-1.5 w-1.5 rounded-full bg-muted" />
    </View>
  );
}
