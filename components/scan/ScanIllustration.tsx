import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Path, Rect, Text } from "react-native-svg";

import { colors, fontFamilies } from "@/constants/theme";
import { getColorByCode } from "@/lib/palette/palette";

/** A strawberry, as a chart. Each letter is a key of `INKS`, and "." is an empty cell. */
const ROWS = [
  "....g....",
  "..ggggg..",
  ".rrgrgrr.",
  ".ryrrryr.",
  ".rrryrrr.",
  ".rrrrrrr.",
  "..ryryr..",
  "...rrr...",
  "....r....",
];

const INKS: Record<string, { code: string; labelColor: string }> = {
  g: { code: "B5", labelColor: colors.background },
  r: { code: "F2", labelColor: "white" },
  y: { code: "A8", labelColor: colors.background },
};

/** In the units of the view box, which is 200 a side. */
const CELL_SIZE = 16;
const GRID_OFFSET = 28;
const BRACKETS_PATH =
  "M4 34V16Q4 4 16 4H34 M166 4H184Q196 4 196 16V34 M196 166V184Q196 196 184 196H166 M34 196H16Q4 196 4 184V166";

function drawCell(letter: string, column: number, row: number): ReactNode {
  const ink = INKS[letter];
  const x = GRID_OFFSET + column * CELL_SIZE;
  const y = GRID_OFFSET + row * CELL_SIZE;
  return (
    <G key={`${row},${column}`}>
      <Rect
        x={x}
        y={y}
        width={CELL_SIZE}
        height={CELL_SIZE}
        fill={ink ? getColorByCode(ink.code).hex : "none"}
        stroke="black"
        strokeOpacity={0.14}
        strokeWidth={0.6}
      />
      {ink && (
        <Text
          x={x + CELL_SIZE / 2}
          y={y + CELL_SIZE * 0.66}
          fill={ink.labelColor}
          fontFamily={fontFamilies.semibold}
          fontSize={7}
          textAnchor="middle"
        >
          {ink.code}
        </Text>
      )}
    </G>
  );
}

/** A chart in a viewfinder. `size` is in points. */
export function ScanIllustration({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <G transform="rotate(-3 100 100)">
          <Rect x={20} y={20} width={160} height={160} rx={8} fill={colors.pegboard} />
          {ROWS.flatMap((letters, row) =>
            Array.from(letters, (letter, column) => drawCell(letter, column, row)),
          )}
        </G>
        <Path
          d={BRACKETS_PATH}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
