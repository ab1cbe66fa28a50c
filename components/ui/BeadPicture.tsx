import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { colors } from "@/constants/theme";

import { BEAD_PICTURES, PICTURE_COLORS, type BeadPictureName } from "./beadPictures";

type BeadPictureProps = { name: BeadPictureName; size?: number };

export function BeadPicture({ name, size = 132 }: BeadPictureProps): ReactNode {
  const rows = BEAD_PICTURES[name];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`-0.5 -0.5 ${rows.length} ${rows.length}`}>
        {rows.flatMap((letters, row) =>
          Array.from(letters, (letter, column) =>
            letter === "." ? (
              <Circle
                key={`${row},${column}`}
                cx={column}
                cy={row}
                r={0.09}
                fill={colors.selected}
              />
            ) : (
              <Circle
                key={`${row},${column}`}
                cx={column}
                cy={row}
                r={0.31}
                fill="none"
                stroke={PICTURE_COLORS[letter]}
                strokeWidth={0.3}
              />
            ),
          ),
        )}
      </Svg>
    </View>
  );
}
