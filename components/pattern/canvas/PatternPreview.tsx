import { Fill, Shader } from "@shopify/react-native-skia";
import { useMemo, type ReactElement } from "react";

import { colors } from "@/constants/theme";
import { useViewport } from "@/hooks/canvas/useViewport";
import type { Grid } from "@/lib/pattern/grid";
import { getBeadShader } from "@/lib/rendering/shaders/beadShader";
import { createCellTexture, getPaletteTexture } from "@/lib/rendering/textures";

import { DataTexture } from "./DataTexture";
import { ViewportCanvas, type CanvasViewProps } from "./ViewportCanvas";

type PatternPreviewProps = CanvasViewProps & {
  /** Redrawn when this object changes. */
  grid: Grid;
  /** Two fingers zoom. One finger scrolls the page, or pans once the pattern is zoomed in. */
  isZoomable?: boolean;
};

/**
 * Bead rings on the light pegboard. Each one owns a GPU surface, so the rows of a list show
 * images from `renderPatternImage` instead.
 */
export function PatternPreview({
  grid,
  isZoomable = false,
  ...viewProps
}: PatternPreviewProps): ReactElement {
  const controller = useViewport(grid);
  const cellTexture = useMemo(() => createCellTexture(grid), [grid]);

  return (
    <ViewportCanvas
      {...viewProps}
      controller={controller}
      gestureOptions={{ isEnabled: isZoomable, yieldsToScroll: true }}
      backgroundColor={colors.pegboard}
    >
      <Fill>
        <Shader source={getBeadShader()} uniforms={controller.uniforms}>
          <DataTexture image={cellTexture} />
          <DataTexture image={getPaletteTexture()} />
        </Shader>
      </Fill>
    </ViewportCanvas>
  );
}
