import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import type { BuildState } from "@/lib/build/buildState";
import { canChangeSection, canChangeSectionOffset } from "@/lib/build/reduceBuild";
import { countPlacedBeads } from "@/lib/build/sections";
import { formatCount, formatNumber } from "@/lib/formatting";

import { ActionBar } from "./ActionBar";
import type { BuildViewProps } from "./buildViewProps";
import { describePegboard, describeSection, formatRange } from "./describeBuild";
import { SectionMap } from "./SectionMap";
import { SectionOffsetRows } from "./SectionOffsetRows";

function describeChoice(state: BuildState, finishedCount: number): string {
  if (!canChangeSection(state)) return "Finish this section before you start another.";
  if (finishedCount > 0) {
    return `${formatCount(finishedCount, "section")} done. Tape or iron your beads, lift them off, then go on.`;
  }
  return `The pattern is larger than your ${describePegboard(state.session.boardSize)} board. Pick where to start.`;
}

export function SectionPicker({ state, dispatch }: BuildViewProps): ReactNode {
  const { grid, sections, session, placedFlags } = state;
  const placedCounts = sections.map((section) => countPlacedBeads(grid, placedFlags, section));
  const finishedFlags = sections.map(({ beadCount }, index) => placedCounts[index] === beadCount);
  const canChange = canChangeSection(state);
  const selectSection = (index: number): void => dispatch({ type: "selectSection", index });

  return (
    <>
      <ScrollBody>
        <View>
          <Text role="heading" variant="title" isTabular>
            {describeSection(state)}
          </Text>
          <Text color="muted">{describeChoice(state, finishedFlags.filter(Boolean).length)}</Text>
        </View>
        <SectionMap state={state} finishedFlags={finishedFlags} onSelect={selectSection} />
        {canChangeSectionOffset(state) && <SectionOffsetRows state={state} dispatch={dispatch} />}
        <ListGroup title="Sections">
          {sections.map(({ column, row, width, height, beadCount }, index) => {
            const isFinished = finishedFlags[index];
            const isSelected = index === session.sectionIndex;
            const isSelectable = !isFinished && (canChange || isSelected);
            const placedPrefix =
              placedCounts[index] > 0 ? `${formatNumber(placedCounts[index])} / ` : "";
            return (
              <ListRow
                key={`${column},${row}`}
                title={`Section ${index + 1}`}
                subtitle={`Rows ${formatRange(row, height)}\nColumns ${formatRange(column, width)}`}
                value={isFinished ? "Done" : placedPrefix + formatCount(beadCount, "bead")}
                trailing={isFinished && <Icon name="check" size={22} color="success" />}
                isSelected={isSelectable ? isSelected : undefined}
                onPress={isSelectable ? () => selectSection(index) : undefined}
              />
            );
          })}
        </ListGroup>
      </ScrollBody>
      <ActionBar>
        {canChange && session.placements.length > 0 && (
          <Button
            label="Back"
            accessibilityLabel="Back one step"
            variant="secondary"
            onPress={() => dispatch({ type: "back" })}
          />
        )}
        <Button
          label={`${canChange ? "Start" : "Continue"} section ${session.sectionIndex + 1}`}
          className="flex-1"
          onPress={() => dispatch({ type: "next" })}
        />
      </ActionBar>
    </>
  );
}
