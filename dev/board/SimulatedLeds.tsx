import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, Pattern, Rect } from "react-native-svg";

import { colors } from "@/constants/theme";
import { formatCount } from "@/lib/formatting";
import { getCellPosition } from "@/lib/pattern/cellPosition";
import type { GridSize } from "@/lib/pattern/grid";

import type { LedState } from "./boardFirmware";

const SIDE_LENGTH = 100;

export function SimulatedLeds({ size, leds }: { size: GridSize; leds: LedState }): ReactNode {
  const opacity = 0.5 + leds.brightness / 510;
  return (
    <View accessible role="img" aria-label={`${formatCount(leds.colors.size, "LED")} lit`}>
      <Svg width={SIDE_LENGTH} height={SIDE_LENGTH} viewBox={`0 0 ${size.width} ${size.height}`}>
        <Defs>
          <Pattern id="peg" width={1} height={1} patternUnits="userSpaceOnUse">
            <Circle cx={0.5} cy={0.5} r={0.25} fill={colors.selected} />
          </Pattern>
        </Defs>
        <Rect {...size} fill={colors.stage} />
        <Rect {...size} fill="url(#peg)" />
        {Array.from(leds.colors, ([pegIndex, hex]) => {
          const { column, row } = getCellPosition(size, pegIndex);
          return (
            <Circle
              key={pegIndex}
              cx={column + 0.5}
              cy={row + 0.5}
              r={0.55}
              fill={hex}
              opacity={opacity}
            />
          );
        })}
      </Svg>
    </View>
  );
}
