import { Fill, ImageShader, Shader, type SkImage } from "@shopify/react-native-skia";
import { useEffect, useImperativeHandle, useMemo, type ReactElement, type Ref } from "react";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";

import { colors } from "@/constants/theme";
import { useLabelAtlas } from "@/hooks/canvas/useLabelAtlas";
import { useViewport } from "@/hooks/canvas/useViewport";
import { getCellIndex, getCellPosition } from "@/lib/pattern/cellPosition";
import type { Grid } from "@/lib/pattern/grid";
import { createDefaultPlacement, type SourcePlacement } from "@/lib/pattern/sourcePlacement";
import { RULER_SIZE } from "@/lib/rendering/rulerSize";
import { getChartShader } from "@/lib/rendering/shaders/chartShader";
import { createByteTexture, createCellTexture, getPaletteTexture } from "@/lib/rendering/textures";
import type { CellEvent } from "@/lib/rendering/touchTracking";

import { DataTexture } from "./DataTexture";
import { SourceImageLayer } from "./SourceImageLayer";
import { ViewportCanvas, type CanvasViewProps } from "./ViewportCanvas";

export type ChartCanvasHandle = {
  /** Shows the whole grid. */
  fit: () => void;
  /** Zooms about the center of the view. */
  zoomBy: (scale: number) => void;
  /** Centers a cell, and zooms in until codes are readable. */
  centerOnCell: (cellIndex: number) => void;
  /** Draws cells of the same size as `grid` without a React render, until `grid` changes. */
  showDraft: (draft: Grid) => void;
};

export type StrokeEvent = Exclude<CellEvent, { type: "tap" }>;

type ChartCanvasProps = CanvasViewProps & {
  /** Redrawn when this object changes. The zoom resets when its size does. */
  grid: Grid;
  /** Shown under the grid lines in place of the cells. Skia's `useImage` loads one. */
  sourceImage?: SkImage | null;
  /** By default the image's edges are the grid's edges. */
  sourcePlacement?: SourcePlacement;
  /** The indexes of the cells to outline. Keep the array stable between renders. */
  outlinedCells?: readonly number[];
  /** The index of a cell that gets a larger, white frame. */
  emphasizedCell?: number;
  /** Draws the axes of symmetric drawing. */
  centerLines?: { vertical: boolean; horizontal: boolean };
  /** One finger starts a stroke instead of panning. A tap still goes to `onCellPress`. */
  canDraw?: boolean;
  onCellPress?: (cellIndex: number) => void;
  /** Gets every event of a stroke, also if `canDraw` turns false before the stroke ends. */
  onStroke?: (event: StrokeEvent) => void;
  ref?: Ref<ChartCanvasHandle>;
};

const NO_CELLS: readonly number[] = [];

/** Flat cells with grid lines, codes and rulers, with pan and pinch: the editor and Review. */
export function ChartCanvas({
  grid,
  sourceImage,
  sourcePlacement,
  outlinedCells = NO_CELLS,
  emphasizedCell,
  centerLines,
  canDraw,
  onCellPress,
  onStroke,
  ref,
  ...viewProps
}: ChartCanvasProps): ReactElement {
  const { width, height } = grid;
  const controller = useViewport(grid, RULER_SIZE);
  const { commands, uniforms: viewportUniforms } = controller;
  const labelAtlas = useLabelAtlas();

  // Replaced textures are left to the garbage collector: the UI thread may still be reading one.
  const gridTexture = useMemo(() => createCellTexture(grid), [grid]);
  const cellTexture = useSharedValue(gridTexture);
  useEffect(() => cellTexture.set(gridTexture), [cellTexture, gridTexture]);

  const outlineTexture = useMemo(() => {
    const flags = new Uint8Array(width * height);
    for (const cellIndex of outlinedCells) flags[cellIndex] = 255;
    return createByteTexture(flags, { width, height });
  }, [height, outlinedCells, width]);

  useImperativeHandle(ref, () => ({
    fit: commands.fit,
    zoomBy: commands.zoomBy,
    centerOnCell: (cellIndex) => commands.centerOnCell(getCellPosition(grid, cellIndex)),
    showDraft: (draft) => cellTexture.set(createCellTexture(draft)),
  }));

  const emphasis = emphasizedCell === undefined ? undefined : getCellPosition(grid, emphasizedCell);
  const chartUniforms = {
    cellOpacity: sourceImage ? 0 : 1,
    emphasizedCell: [emphasis?.column ?? -1, emphasis?.row ?? -1],
    centerLines: [centerLines?.vertical ? 1 : 0, centerLines?.horizontal ? 1 : 0],
  };
  const uniforms = useDerivedValue(() => ({ ...viewportUniforms.get(), ...chartUniforms }));

  const handleCellEvent = (event: CellEvent): void => {
    if (event.type === "tap") onCellPress?.(getCellIndex(grid, event.cell));
    else onStroke?.(event);
  };

  return (
    <ViewportCanvas
      {...viewProps}
      controller={controller}
      gestureOptions={{ canDraw, onCellEvent: handleCellEvent }}
      backgroundColor={colors.stage}
    >
      {sourceImage && (
        <SourceImageLayer
          image={sourceImage}
          placement={sourcePlacement ?? createDefaultPlacement(grid)}
          viewport={controller.viewport}
        />
      )}
      <Fill>
        <Shader source={getChartShader()} uniforms={uniforms}>
          <DataTexture image={cellTexture} />
          <DataTexture image={getPaletteTexture()} />
          <DataTexture image={outlineTexture} />
          <ImageShader image={labelAtlas} tx="clamp" ty="clamp" />
        </Shader>
      </Fill>
    </ViewportCanvas>
  );
}
