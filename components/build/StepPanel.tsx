import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { BeadSwatch } from "@/components/palette/BeadSwatch";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useBrandCode } from "@/hooks/stock/useBrandCode";
import { useTextWidth } from "@/hooks/useTextWidth";
import { getLedColor } from "@/lib/build/board/boardFrame";
import { getCurrentColor, getProgress } from "@/lib/build/buildState";
import { canSkipColor, canStepBack } from "@/lib/build/stepTransitions";
import { formatNumber } from "@/lib/formatting";
import { PALETTE } from "@/lib/palette/palette";

import { ActionBar } from "./ActionBar";
import type { BuildViewProps } from "./buildViewProps";
import { StepLocation } from "./StepLocation";

/** The smallest text width that fits all three labels. */
const MIN_FULL_LABEL_WIDTH = 350;

/** The current color, its progress and the step buttons. */
export function StepPanel({ state, dispatch, openSheet }: BuildViewProps): ReactNode {
  const getBrandCode = useBrandCode();
  const textWidth = useTextWidth();
  const { colorIndex, cells, remainingCells } = getCurrentColor(state);
  const color = PALETTE[colorIndex];
  const colorPlacedCount = cells.length - remainingCells.length;
  const { placedCount, totalCount } = getProgress(state);
  // The bead's own color would vanish on the dark track if it is black.
  const { red, green, blue } = getLedColor(color.rgb);

  return (
    <>
      <ScrollView className="shrink grow-0" contentContainerClassName="px-4 py-2.5" bounces={false}>
        <Card className="gap-2 px-3.5 py-3">
          <Pressable
            role="button"
            aria-label={`${color.code} ${color.name}, ${colorPlacedCount} of ${cells.length} placed. Choose a color`}
            onPress={() => openSheet("colors")}
            className="min-h-11 flex-row items-center gap-3 active:opacity-70"
          >
            <BeadSwatch hex={color.hex} size={44} />
            <View className="flex-1">
              <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
                <Text variant="title" maxFontSizeMultiplier={1.5}>
                  {color.code}
                </Text>
                <Text variant="title" isTabular maxFontSizeMultiplier={1.3}>
                  {formatNumber(colorPlacedCount)}
                  <Text variant="label" color="muted" isTabular maxFontSizeMultiplier={1.3}>
                    {` / ${formatNumber(cells.length)}`}
                  </Text>
                </Text>
              </View>
              <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {getBrandCode(color) ?? color.name}
              </Text>
            </View>
            <Icon name="forward" size={14} color="muted" />
          </Pressable>
          <ProgressBar
            label={`Color ${color.code}`}
            fraction={colorPlacedCount / cells.length}
            fillColor={`rgb(${red}, ${green}, ${blue})`}
          />
          <StepLocation state={state} />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="caption" color="muted" isTabular maxFontSizeMultiplier={1.5}>
              Color {state.session.currentColorIndex + 1} of {state.colors.length}
            </Text>
            <Text variant="caption" color="muted" isTabular maxFontSizeMultiplier={1.5}>
              {formatNumber(placedCount)} of {formatNumber(totalCount)} overall
            </Text>
          </View>
          <ProgressBar label="Overall" fraction={placedCount / totalCount} />
        </Card>
      </ScrollView>
      <ActionBar>
        <Button
          label="Back"
          accessibilityLabel="Back one step"
          variant="secondary"
          isDisabled={!canStepBack(state)}
          onPress={() => dispatch({ type: "back" })}
        />
        <Button label="Next" className="grow" onPress={() => dispatch({ type: "next" })} />
        <Button
          label={textWidth < MIN_FULL_LABEL_WIDTH ? "Skip" : "Skip color"}
          accessibilityLabel="Skip color"
          variant="secondary"
          className="shrink"
          isDisabled={!canSkipColor(state)}
          onPress={() => dispatch({ type: "skipColor" })}
        />
      </ActionBar>
    </>
  );
}
