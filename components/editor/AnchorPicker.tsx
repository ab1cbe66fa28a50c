import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { ResizeAnchor } from "@/lib/editor/cropRects";

const ALIGNMENTS = [0, 0.5, 1];
const ANCHOR_NAMES = [
  ["Top left", "Top", "Top right"],
  ["Left", "Center", "Right"],
  ["Bottom left", "Bottom", "Bottom right"],
];

export function getAnchorName({ x, y }: ResizeAnchor): string {
  return ANCHOR_NAMES[ALIGNMENTS.indexOf(y)][ALIGNMENTS.indexOf(x)];
}

type AnchorPickerProps = { value: ResizeAnchor; onChange: (anchor: ResizeAnchor) => void };

export function AnchorPicker({ value, onChange }: AnchorPickerProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Position of the beads" className="rounded-card bg-raised">
      {ALIGNMENTS.map((y) => (
        <View key={y} className="flex-row">
          {ALIGNMENTS.map((x) => {
            const isSelected = x === value.x && y === value.y;
            return (
              <Pressable
                key={x}
                role="radio"
                aria-label={getAnchorName({ x, y })}
                aria-checked={isSelected}
                onPress={() => onChange({ x, y })}
                className="h-11 w-11 items-center justify-center active:opacity-60"
              >
                <View
                  className={`rounded-full ${isSelected ? "h-7 w-7 border-8 border-accent" : "h-2 w-2 bg-muted"}`}
                />
              </Pressable>
            );
          })}
        </View>
      ))}
    </View>
  );
}
