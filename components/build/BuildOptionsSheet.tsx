import { useRef, type ReactNode } from "react";
import { View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useBoardBrightness, useSetBoardBrightness } from "@/hooks/build/useBuildSettings";
import { BRIGHTNESS_LEVELS } from "@/lib/build/buildSettings";

import type { BuildSheetName, BuildViewProps } from "./buildViewProps";
import { LayoutRows } from "./LayoutRows";

const STEP_SIZE_OPTIONS = [
  { value: "bead", label: "Bead" },
  { value: "row", label: "Row" },
  { value: "color", label: "Color" },
] as const;

const BRIGHTNESS_OPTIONS = [
  { value: BRIGHTNESS_LEVELS.low, label: "Low" },
  { value: BRIGHTNESS_LEVELS.medium, label: "Medium" },
  { value: BRIGHTNESS_LEVELS.high, label: "High" },
];

export function BuildOptionsSheet({
  state,
  dispatch,
  openSheet,
  onClose,
}: BuildViewProps & { onClose: () => void }): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const brightness = useBoardBrightness();
  const setBrightness = useSetBoardBrightness();
  const isBoardMode = state.session.mode === "board";

  async function replaceSheet(name: BuildSheetName): Promise<void> {
    await sheetRef.current?.close();
    openSheet(name);
  }

  async function searchForBoards(): Promise<void> {
    await sheetRef.current?.close();
    if (isBoardMode) dispatch({ type: "stop" });
    openSheet("boards");
  }

  async function startManualMode(): Promise<void> {
    await sheetRef.current?.close();
    dispatch({ type: "startManual" });
  }

  return (
    <Sheet ref={sheetRef} title="Build options" onClose={onClose}>
      <View className="gap-2">
        <SectionLabel>Each step places one</SectionLabel>
        <SegmentedControl
          label="Step size"
          options={STEP_SIZE_OPTIONS}
          value={state.session.stepSize}
          onChange={(stepSize) => dispatch({ type: "setStepSize", stepSize })}
        />
      </View>
      {isBoardMode && (
        <View className="gap-2">
          <SectionLabel>Board brightness</SectionLabel>
          <SegmentedControl<number>
            label="Board brightness"
            options={BRIGHTNESS_OPTIONS}
            value={brightness}
            onChange={setBrightness.mutate}
          />
          {setBrightness.isError && <Banner tone="danger" message={SAVE_FAILED_MESSAGE} />}
        </View>
      )}
      <LayoutRows state={state} dispatch={dispatch} openSheet={replaceSheet} />
      <ListGroup>
        {isBoardMode && (
          <ListRow icon="eye" title="Switch to Manual mode" onPress={startManualMode} />
        )}
        <ListRow
          icon="bluetooth"
          title={isBoardMode ? "Connect another board" : "Connect a board"}
          onPress={searchForBoards}
        />
        {state.session.placements.length > 0 && (
          <ListRow
            icon="undo"
            title="Start over"
            isDestructive
            onPress={() => replaceSheet("startOver")}
          />
        )}
      </ListGroup>
    </Sheet>
  );
}
