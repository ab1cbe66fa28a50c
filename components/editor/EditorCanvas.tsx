import { useRef, type ReactNode } from "react";
import { View } from "react-native";

import { ChartCanvas, type ChartCanvasHandle } from "@/components/pattern/canvas/ChartCanvas";
import { Banner } from "@/components/ui/Banner";
import { useDrawing } from "@/hooks/editor/useDrawing";
import { useSourceImage } from "@/hooks/editor/useSourceImage";
import type { ToolSettings } from "@/hooks/editor/useToolSettings";
import type { EditorSession, EditorState } from "@/lib/editor/editorSession";
import { isStrokeTool } from "@/lib/editor/tools";
import { formatSize } from "@/lib/formatting";
import type { BeadCount } from "@/lib/pattern/countBeads";

import { CanvasBar } from "./CanvasBar";
import { describeCanvas, describeCell } from "./describeCanvas";

type EditorCanvasProps = {
  session: EditorSession;
  state: EditorState;
  settings: ToolSettings;
  beadCounts: readonly BeadCount[];
  sourceImagePath?: string;
};

const ZOOM_STEP = 2;

export function EditorCanvas({
  session,
  state: { document, hasSaveFailed },
  settings,
  beadCounts,
  sourceImagePath,
}: EditorCanvasProps): ReactNode {
  const canvasRef = useRef<ChartCanvasHandle>(null);
  const { inspectedCell, onCellPress, onStroke } = useDrawing(session, settings, canvasRef);
  const { isComparing, setIsComparing } = settings;
  const sourceImage = useSourceImage(sourceImagePath, isComparing);
  const shownImage = isComparing ? sourceImage.data : undefined;

  const status =
    inspectedCell === undefined
      ? describeCanvas(document, beadCounts, { ...settings, isComparing: shownImage !== undefined })
      : describeCell(document, beadCounts, inspectedCell);

  return (
    <>
      <View className="flex-1">
        <ChartCanvas
          ref={canvasRef}
          grid={document}
          sourceImage={shownImage}
          sourcePlacement={document.sourcePlacement}
          emphasizedCell={inspectedCell}
          centerLines={settings.brush.symmetry}
          canDraw={isStrokeTool(settings.tool)}
          onCellPress={onCellPress}
          onStroke={onStroke}
          accessibilityLabel={`Canvas, ${formatSize(document)}`}
        />
        {/* A banner floats, because moving the canvas under a finger would bend its stroke. */}
        <View className="absolute inset-x-3 bottom-3 gap-2 rounded-card bg-background">
          {hasSaveFailed && (
            <Banner
              tone="danger"
              message="Your latest changes aren't saved. Your phone may be out of storage."
              action={{ label: "Retry", onPress: () => void session.save() }}
            />
          )}
          {isComparing && sourceImage.isError && (
            <Banner
              tone="danger"
              message="Couldn't open the scanned picture. Your pattern is fine."
              action={{ label: "OK", onPress: () => setIsComparing(false) }}
            />
          )}
        </View>
      </View>
      <CanvasBar
        {...status}
        isComparing={isComparing}
        onToggleCompare={sourceImagePath ? () => setIsComparing(!isComparing) : undefined}
        onZoomIn={() => canvasRef.current?.zoomBy(ZOOM_STEP)}
        onFit={() => canvasRef.current?.fit()}
      />
    </>
  );
}
