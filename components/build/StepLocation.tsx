import type { ReactElement, ReactNode } from "react";
import { FlatList, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { BuildState } from "@/lib/build/buildState";
import { getStepCells, listRowRuns, type PegRun } from "@/lib/build/currentStep";
import { formatCount } from "@/lib/formatting";

import { formatRange } from "./describeBuild";

function renderRun({ item: { column, length } }: { item: PegRun }): ReactElement {
  return (
    <View
      accessible
      aria-label={`${formatCount(length, "bead")} from column ${column + 1}`}
      className="flex-row items-center gap-1 rounded-full bg-raised px-2 py-1"
    >
      <Text variant="captionStrong" isTabular maxFontSizeMultiplier={1.5}>
        {formatRange(column, length)}
      </Text>
      <Text variant="captionStrong" color="accent" isTabular maxFontSizeMultiplier={1.5}>
        ×{length}
      </Text>
    </View>
  );
}

/** Where the current step's beads go, counted from the top left peg of the board. */
export function StepLocation({ state }: { state: BuildState }): ReactNode {
  const { stepSize, placements, colorOrder, currentColorIndex } = state.session;
  const runs = listRowRuns(state);
  const [{ row, column, length }] = runs;
  const beadCountText = formatCount(getStepCells(state).length, "bead");
  const [headline, detail] = {
    bead: [
      `Row ${row + 1}, column ${column + 1}`,
      length > 1 ? `${length} in a row` : beadCountText,
    ],
    row: [`Row ${row + 1}`, beadCountText],
    color: ["Every lit peg", beadCountText],
  }[stepSize];
  useAnnouncement(`${colorOrder[currentColorIndex]}. ${headline}, ${detail}`);

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-2.5">
        <Text variant="headline" isTabular maxFontSizeMultiplier={1.5} className="flex-1">
          {headline}
        </Text>
        <Text variant="captionStrong" color="accent" isTabular maxFontSizeMultiplier={1.5}>
          {detail}
        </Text>
      </View>
      {stepSize === "row" && (
        <View className="flex-row items-center gap-2">
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
            Col
          </Text>
          <FlatList
            // Each step starts scrolled to its first run.
            key={`${placements.length},${currentColorIndex}`}
            horizontal
            initialNumToRender={7}
            data={runs}
            keyExtractor={(run) => String(run.column)}
            renderItem={renderRun}
            className="flex-1"
            contentContainerClassName="gap-1"
          />
        </View>
      )}
    </View>
  );
}
