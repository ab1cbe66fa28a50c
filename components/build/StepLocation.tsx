import type { ReactElement, ReactNode } from "react";
import { FlatList, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { getCurrentColor, type BuildState } from "@/lib/build/buildState";
import { listRowRuns, type PegRun } from "@/lib/build/currentStep";
import { formatCount } from "@/lib/formatting";

import { describePeg, formatRange } from "./describeBuild";

function renderRun({ item: { column, length } }: { item: PegRun }): ReactElement {
  const columns = formatRange(column, length);
  return (
    <View
      accessible
      aria-label={`${formatCount(length, "bead")} from column ${column + 1}`}
      className="flex-row items-center gap-1.5 rounded-full bg-raised px-2.5 py-1"
    >
      <Text variant="captionStrong" isTabular maxFontSizeMultiplier={1.5}>
        Col {columns}
      </Text>
      <Text variant="captionStrong" color="accent" isTabular maxFontSizeMultiplier={1.5}>
        ×{length}
      </Text>
    </View>
  );
}

/** Where the current step's beads go, counted from the top left peg of the board. */
export function StepLocation({ state }: { state: BuildState }): ReactNode {
  const { stepSize, placements, currentColorIndex } = state.session;
  const runs = listRowRuns(state);
  const [firstRun] = runs;
  const headlines = {
    bead: describePeg(firstRun),
    row: `Row ${firstRun.row + 1}`,
    color: "Every lit peg",
  };

  return (
    <View aria-live="polite" className="min-h-7 flex-row items-center gap-2.5">
      <Text
        variant="headline"
        isTabular
        maxFontSizeMultiplier={1.5}
        className={stepSize === "row" ? "" : "flex-1"}
      >
        {headlines[stepSize]}
      </Text>
      {stepSize === "row" ? (
        <FlatList
          // Each step starts scrolled to its first run.
          key={`${placements.length},${currentColorIndex}`}
          horizontal
          persistentScrollbar
          initialNumToRender={5}
          data={runs}
          keyExtractor={({ column }) => String(column)}
          renderItem={renderRun}
          className="flex-1"
          contentContainerClassName="gap-1.5"
        />
      ) : (
        <Text variant="captionStrong" color="accent" isTabular maxFontSizeMultiplier={1.5}>
          {stepSize === "bead"
            ? `${firstRun.length} in a row`
            : formatCount(getCurrentColor(state).remainingCells.length, "bead")}
        </Text>
      )}
    </View>
  );
}
