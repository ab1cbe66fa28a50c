import { Fill, Shader } from "@shopify/react-native-skia";
import { useEffect, useImperativeHandle, useMemo, type ReactElement, type Ref } from "react";
import { useDerivedValue } from "react-native-reanimated";

import { colors } from "@/constants/theme";
import { useViewport } from "@/hooks/canvas/useViewport";
import { getCellPosition, type CellRect } from "@/lib/pattern/cellPosition";
import type { Grid } from "@/lib/pattern/grid";
import { getLedShader, LED_STATES } from "@/lib/rendering/shaders/ledShader";
import { createByteTexture, createCellTexture, getPaletteTexture } from "@/lib/rendering/textures";

import { DataTexture } from "./DataTexture";
import { ViewportCanvas, type CanvasViewProps } from "./ViewportCanvas";

export type LedCanvasHandle = { fit(): void; zoomToStep(): void };

/** Every cell index refers to `grid`, whatever `section` and `isMirrored` are. */
type LedCanvasProps = CanvasViewProps & {
  /** Keep this object stable between steps. */
  grid: Grid;
  /**
   * One byte a cell: 1 if its bead is placed, else 0. It is read again, by a memory copy, when
   * this array or `stepCells` changes identity.
   */
  placedFlags: Uint8Array;
  /** The cells of the current step, which are highlighted. When zoomed in, the view follows the first. */
  stepCells: Uint16Array;
  /** The palette index whose remaining cells are lit. The other colors' are dimmed. */
  currentColorIndex?: number;
  /** Shades the row of the first step cell, and with "cell" its column too. */
  guides: "cell" | "row" | "none";
  /** Shows only this part of the grid. */
  section?: CellRect;
  /** Flips the view left to right. */
  isMirrored?: boolean;
  ref?: Ref<LedCanvasHandle>;
};

/** The dark LED board of Build, with pan and pinch. Touches never change a cell. */
export function LedCanvas({
  grid,
  placedFlags,
  stepCells,
  currentColorIndex = -1,
  guides,
  section = { column: 0, row: 0, width: grid.width, height: grid.height },
  isMirrored = false,
  ref,
  ...viewProps
}: LedCanvasProps): ReactElement {
  const controller = useViewport(section);
  const { commands, uniforms: viewportUniforms } = controller;

  const cellTexture = useMemo(() => createCellTexture(grid), [grid]);
  const stateTexture = useMemo(() => {
    const states = placedFlags.slice();
    const { currentStep } = LED_STATES;
    const stepCellCount = stepCells.length;
    for (let index = 0; index < stepCellCount; index++) states[stepCells[index]] = currentStep;
    return createByteTexture(states, grid);
  }, [grid, placedFlags, stepCells]);

  const firstColumn = isMirrored ? section.column + section.width - 1 : section.column;
  const firstRow = section.row;
  const followedCell = stepCells.at(0);
  const followedPosition =
    followedCell === undefined ? undefined : getCellPosition(grid, followedCell);
  const focusColumn = followedPosition ? Math.abs(followedPosition.column - firstColumn) : -1;
  const focusRow = followedPosition ? followedPosition.row - firstRow : -1;
  const ledUniforms = {
    guideCell: [guides === "cell" ? focusColumn : -1, guides === "none" ? -1 : focusRow],
    currentColorIndex,
    firstCell: [firstColumn, firstRow],
    columnDirection: isMirrored ? -1 : 1,
  };
  const uniforms = useDerivedValue(() => ({ ...viewportUniforms.get(), ...ledUniforms }));

  useEffect(() => {
    if (focusRow >= 0) commands.revealCell({ column: focusColumn, row: focusRow });
  }, [commands, focusColumn, focusRow]);

  useImperativeHandle(ref, () => ({
    fit: commands.fit,
    zoomToStep: () => commands.centerOnCell({ column: focusColumn, row: focusRow }),
  }));

  return (
    <ViewportCanvas
      {...viewProps}
      controller={controller}
      gestureOptions={{}}
      backgroundColor={colors.stage}
    >
      <Fill>
        <Shader source={getLedShader()} uniforms={uniforms}>
          <DataTexture image={cellTexture} />
          <DataTexture image={getPaletteTexture()} />
          <DataTexture image={stateTexture} />
        </Shader>
      </Fill>
    </ViewportCanvas>
  );
}
