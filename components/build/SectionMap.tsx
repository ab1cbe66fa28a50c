import { useState, type ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { PatternPreview } from "@/components/pattern/canvas/PatternPreview";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { BuildState } from "@/lib/build/buildState";
import { fitViewport } from "@/lib/rendering/viewport";

type SectionMapProps = {
  state: BuildState;
  /** One value for each section. */
  finishedFlags: boolean[];
  onSelect: (index: number) => void;
};

/** A section narrower than this, in points, has no room for its number. */
const MIN_LABELED_SIDE = 22;

/** The pattern under a window for each section. Screen readers use the list beside it. */
export function SectionMap({ state, finishedFlags, onSelect }: SectionMapProps): ReactNode {
  const { grid, sections, session } = state;
  const { height: windowHeight } = useWindowDimensions();
  const [availableWidth, setAvailableWidth] = useState(0);
  const scale = Math.min(availableWidth / grid.width, (windowHeight * 0.38) / grid.height);
  const size = { width: grid.width * scale, height: grid.height * scale };
  const { x, y, cellSize } = fitViewport({ x: 0, y: 0, ...size, gridSize: grid });

  return (
    <View
      aria-hidden
      className="items-center"
      onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      {availableWidth > 0 && (
        <View className="overflow-hidden rounded-tile" style={size}>
          <PatternPreview grid={grid} accessibilityLabel="The pattern" />
          {sections.map(({ column, row, width, height }, index) => {
            const isSelected = index === session.sectionIndex;
            return (
              <Pressable
                key={`${column},${row}`}
                tabIndex={-1}
                onPress={() => onSelect(index)}
                className={`absolute items-start ${isSelected ? "z-10 border-[3px] border-accent" : "border-[0.5px] border-background bg-background/55"}`}
                style={{
                  left: x + column * cellSize,
                  top: y + row * cellSize,
                  width: width * cellSize,
                  height: height * cellSize,
                }}
              >
                {Math.min(width, height) * cellSize >= MIN_LABELED_SIDE && (
                  <View
                    className={`h-[18px] min-w-[18px] items-center justify-center rounded-br-md px-0.5 ${isSelected ? "bg-accent" : "bg-background"}`}
                  >
                    {finishedFlags[index] ? (
                      <Icon name="check" size={12} color="success" />
                    ) : (
                      <Text
                        variant="tag"
                        color={isSelected ? "background" : "foreground"}
                        allowFontScaling={false}
                      >
                        {index + 1}
                      </Text>
                    )}
                  </View>
                )}
              </Pressable>
            );
          })}
        </View>
      )}
    </View>
  );
}
