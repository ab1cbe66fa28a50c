import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { UnsavedChangesGuard } from "@/components/pattern/UnsavedChangesGuard";
import { Banner } from "@/components/ui/Banner";
import { IconButton } from "@/components/ui/IconButton";
import { KeepAwake } from "@/components/ui/KeepAwake";
import { StackScreen } from "@/components/ui/StackScreen";
import { SAVE_FAILED_MESSAGE } from "@/constants/messages";
import { useBuildController } from "@/hooks/build/useBuildController";
import type { BuildSession } from "@/lib/build/buildSession";
import { getSessionState } from "@/lib/build/buildState";
import type { Pattern } from "@/lib/pattern/pattern";

import { BoardScanSheet } from "./BoardScanSheet";
import { BuildOptionsSheet } from "./BuildOptionsSheet";
import type { BuildSheetName, BuildViewProps } from "./buildViewProps";
import { ColorListSheet } from "./ColorListSheet";
import { FinishedView } from "./FinishedView";
import { PausedPanel } from "./PausedPanel";
import { PegboardSheet } from "./PegboardSheet";
import { SectionPicker } from "./SectionPicker";
import { SessionCanvas } from "./SessionCanvas";
import { StartOverSheet } from "./StartOverSheet";
import { StartView } from "./StartView";
import { StepPanel } from "./StepPanel";

type BuildScreenProps = { pattern: Pattern; storedSession: BuildSession | null };

export function BuildScreen({ pattern, storedSession }: BuildScreenProps): ReactNode {
  const [snapshot, controller] = useBuildController(pattern, storedSession);
  const [sheetName, setSheetName] = useState<BuildSheetName>();
  const { state, linkStatus, hasSaveFailed } = snapshot;
  const { dispatch } = controller;
  const viewProps: BuildViewProps = { state, dispatch, openSheet: setSheetName };
  const closeSheet = (): void => setSheetName(undefined);
  const sessionState = getSessionState(state);
  const isRunning = sessionState === "active" || sessionState === "paused";

  function renderView(): ReactNode {
    if (sessionState === "done") return <FinishedView {...viewProps} pattern={pattern} />;
    if (!isRunning) return <StartView {...viewProps} pattern={pattern} />;
    if (sessionState === "active" && state.isChoosingSection) {
      return <SectionPicker {...viewProps} />;
    }
    return (
      <>
        <SessionCanvas {...viewProps} />
        {sessionState === "paused" && linkStatus ? (
          <PausedPanel {...viewProps} linkStatus={linkStatus} onReconnect={controller.connect} />
        ) : (
          <StepPanel {...viewProps} />
        )}
      </>
    );
  }

  return (
    <StackScreen
      title={pattern.name}
      actions={
        isRunning && (
          <IconButton
            icon="options"
            label="Build options"
            variant="plain"
            onPress={() => setSheetName("options")}
          />
        )
      }
    >
      {isRunning && <KeepAwake />}
      {hasSaveFailed && (
        <View className="px-4 pb-2">
          <Banner
            tone="danger"
            message={SAVE_FAILED_MESSAGE}
            action={{ label: "Retry", onPress: controller.save }}
          />
        </View>
      )}
      {renderView()}
      {sheetName === "boards" && (
        <BoardScanSheet snapshot={snapshot} controller={controller} onClose={closeSheet} />
      )}
      {sheetName === "colors" && <ColorListSheet {...viewProps} onClose={closeSheet} />}
      {sheetName === "options" && <BuildOptionsSheet {...viewProps} onClose={closeSheet} />}
      {sheetName === "pegboard" && <PegboardSheet {...viewProps} onClose={closeSheet} />}
      {sheetName === "startOver" && (
        <StartOverSheet onConfirm={() => dispatch({ type: "startOver" })} onClose={closeSheet} />
      )}
      <UnsavedChangesGuard isActive={hasSaveFailed} />
    </StackScreen>
  );
}
