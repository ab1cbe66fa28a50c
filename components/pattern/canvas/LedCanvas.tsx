import { Fill, Shader } from "@shopify/react-native-skia";
import { useEffect, useImperativeHandle, useMemo, type ReactElement, type Ref } from "react";
import { useDerivedValue } from "react-native-reanimated";

import { colors } from "@/constants/theme";
import { useViewport, type ViewportCommands } from "@/hooks/canvas/useViewport";
import { getCellPosition, type CellRect } from "@/lib/pattern/cellPosition";
import type { Grid } from "@/lib/pattern/grid";
import { getLedShader, LED_STATES } from "@/lib/rendering/shaders/ledShader";
import { createByteTexture, createCellTexture, getPaletteTexture } from "@/lib/rendering/textures";

import { DataTexture } from "./DataTexture";
import { ViewportCanvas, type CanvasViewProps } from "./ViewportCanvas";

export type LedCanvasHandle = Pick<ViewportCommands, "fit" | "zoomBy">;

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
  stepCells: readonly number[];
  /** The palette index whose remaining cells are lit. The other colors' are dimmed. */
  currentColorIndex?: number;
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
  section = { column: 0, row: 0, width: grid.width, height: grid.height },
  isMirrored = false,
  ref,
  ...viewProps
}: LedCanvasProps): ReactElement {
  const controller = useViewport(section);
  const { commands, uniforms: viewportUniforms } = controller;
  useImperativeHandle(ref, () => commands, [commands]);

  const cellTexture = useMemo(() => createCellTexture(grid), [grid]);
  const stateTexture = useMemo(() => {
    const states = placedFlags.slice();
    for (const cellIndex of stepCells) states[cellIndex] = LED_STATES.currentStep;
    return createByteTexture(states, grid);
  }, [grid, placedFlags, stepCells]);

  const firstColumn = isMirrored ? section.column + section.width - 1 : section.column;
  const firstRow = section.row;
  const ledUniforms = {
    currentColorIndex,
    firstCell: [firstColumn, firstRow],
    columnDirection: isMirrored ? -1 : 1,
  };
  const uniforms = useDerivedValue(() => ({ ...viewportUniforms.get(), ...ledUniforms }));

  const followedCell = stepCells.at(0);
  useEffect(() => {
    if (followedCell === undefined) return;
    const { column, row } = getCellPosition(grid, followedCell);
    commands.revealCell({ column: Math.abs(column - firstColumn), row: row - firstRow });
  }, [commands, firstColumn, firstRow, followedCell, grid]);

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
