import { useMemo, useRef, type ReactNode } from "react";
import { View } from "react-native";

import { LedCanvas, type LedCanvasHandle } from "@/components/pattern/canvas/LedCanvas";
import { IconButton } from "@/components/ui/IconButton";
import { getCurrentColor, getCurrentSection } from "@/lib/build/buildState";
import { getStepCells } from "@/lib/build/currentStep";
import { formatCount } from "@/lib/formatting";

import type { BuildViewProps } from "./buildViewProps";
import { describeSection } from "./describeBuild";
import { StatusPill } from "./StatusPill";

const GUIDES_BY_STEP_SIZE = { bead: "cell", row: "row", color: "none" } as const;

export function SessionCanvas({ state, dispatch }: BuildViewProps): ReactNode {
  const canvasRef = useRef<LedCanvasHandle>(null);
  const stepCells = useMemo(() => getStepCells(state), [state]);
  const { grid, placedFlags, session } = state;

  return (
    <View className="min-h-40 flex-1">
      <View className="flex-row items-center pl-4 pr-1.5">
        <StatusPill state={state} dispatch={dispatch} />
        <IconButton
          icon="zoomIn"
          label="Zoom to this step"
          variant="muted"
          onPress={() => canvasRef.current?.zoomToStep()}
        />
        <IconButton
          icon="fit"
          label="Fit to screen"
          variant="muted"
          onPress={() => canvasRef.current?.fit()}
        />
      </View>
      <LedCanvas
        ref={canvasRef}
        testID="build-canvas"
        accessibilityLabel={`${describeSection(state)}, ${formatCount(stepCells.length, "peg")} highlighted`}
        grid={grid}
        section={getCurrentSection(state)}
        isMirrored={session.isMirrored}
        placedFlags={placedFlags}
        stepCells={stepCells}
        currentColorIndex={getCurrentColor(state).colorIndex}
        guides={GUIDES_BY_STEP_SIZE[session.stepSize]}
      />
    </View>
  );
}
