import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

/** A glossy bead with a light rim, so that black shows on navy. Always show its code beside it. */
export function BeadSwatch({ hex, size = 34 }: { hex: string; size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-20 -20 40 40" fill="none">
        <Circle r={13} stroke={hex} strokeWidth={13} />
        <Circle r={7.5} stroke="black" strokeOpacity={0.16} strokeWidth={2} />
        <Circle r={19.3} stroke="white" strokeOpacity={0.32} strokeWidth={1.2} />
        <Path
          d="M -13.6 -4.4 A 14.3 14.3 0 0 1 -4.4 -13.6"
          stroke="white"
          strokeOpacity={0.45}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
