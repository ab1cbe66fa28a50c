import { useMemo, useRef, useState, type ReactNode } from "react";
import { View } from "react-native";

import { ChartCanvas, type ChartCanvasHandle } from "@/components/pattern/canvas/ChartCanvas";
import { NameSheet } from "@/components/pattern/NameSheet";
import { IconButton } from "@/components/ui/IconButton";
import { StackScreen } from "@/components/ui/StackScreen";
import { useReview } from "@/hooks/scan/useReview";
import { formatSize } from "@/lib/formatting";
import type { MatchMethod } from "@/lib/recognition/types";
import { findAdjacentCell } from "@/lib/review/findAdjacentCell";
import type { ScanDraft } from "@/lib/review/scanDraft";
import { createSourceCells } from "@/lib/scan/sourceCells";

import { ColorList } from "./ColorList";
import { CorrectionSheet, type CorrectionTarget } from "./CorrectionSheet";
import { OutlinedCellBar } from "./OutlinedCellBar";
import { PhotoToggle } from "./PhotoToggle";
import { ReviewFooter } from "./ReviewFooter";

export function ReviewScreen({ draft }: { draft: ScanDraft }): ReactNode {
  const review = useReview(draft);
  const { grid } = review;
  const { outlinedCells } = grid;
  const source = useMemo(() => createSourceCells(draft.scan), [draft.scan]);
  const canvasRef = useRef<ChartCanvasHandle>(null);
  const [showsPhoto, setShowsPhoto] = useState(true);
  const [focusedCell, setFocusedCell] = useState<number>();
  const [correction, setCorrection] = useState<CorrectionTarget>();
  const [isRenaming, setIsRenaming] = useState(false);

  function focusCell(cellIndex: number | undefined): void {
    setFocusedCell(cellIndex);
    if (cellIndex !== undefined) canvasRef.current?.centerOnCell(cellIndex);
  }

  function setCell(cellIndex: number, value: number): void {
    review.addEdit({ type: "cell", cellIndex, value });
    // Stepping through the outlined cells goes on to the next one. A direct tap keeps the view.
    if (cellIndex !== focusedCell || !outlinedCells.includes(cellIndex)) return;
    const nextCell = findAdjacentCell(outlinedCells, cellIndex, "next");
    focusCell(nextCell === cellIndex ? undefined : nextCell);
  }

  function applyCorrection({ cellIndex, group }: CorrectionTarget, value: number): void {
    // The photo would hide the change.
    setShowsPhoto(false);
    if (group) review.addEdit({ type: "color", previousValue: group.value, value });
    else setCell(cellIndex, value);
  }

  function switchMethod(method: MatchMethod): void {
    review.addEdit({ type: "method", method });
    setShowsPhoto(false);
  }

  function undoEdit(): void {
    const edit = review.undo();
    setShowsPhoto(false);
    if (edit?.type === "cell") focusCell(edit.cellIndex);
  }

  return (
    <StackScreen
      title="Check colors"
      actions={
        <>
          <IconButton
            icon="undo"
            label="Undo"
            variant="plain"
            isDisabled={draft.edits.length === 0}
            onPress={undoEdit}
          />
          <PhotoToggle showsPhoto={showsPhoto} onPress={() => setShowsPhoto(!showsPhoto)} />
        </>
      }
      footer={<ReviewFooter draft={draft} grid={grid} />}
    >
      <View className="flex-[11]">
        <ChartCanvas
          ref={canvasRef}
          testID="review-canvas"
          accessibilityLabel={`${showsPhoto ? "Photo" : "Beads"} of the ${formatSize(grid)} chart`}
          grid={grid}
          sourceImage={showsPhoto ? source.image : null}
          outlinedCells={outlinedCells}
          emphasizedCell={correction && !correction.group ? correction.cellIndex : focusedCell}
          onCellPress={(cellIndex) => setCorrection({ cellIndex })}
        />
      </View>
      <OutlinedCellBar
        grid={grid}
        source={source}
        focusedCell={focusedCell}
        onStep={(direction) => focusCell(findAdjacentCell(outlinedCells, focusedCell, direction))}
        onChange={(cellIndex) => setCorrection({ cellIndex })}
        onConfirm={(cellIndex) => setCell(cellIndex, grid.cells[cellIndex])}
      />
      <View className="flex-[9]">
        <ColorList
          draft={draft}
          review={review}
          source={source}
          onRename={() => setIsRenaming(true)}
          onMethodChange={switchMethod}
          onGroupPress={(group) => setCorrection({ cellIndex: group.sampleCellIndex, group })}
        />
      </View>
      {correction && (
        <CorrectionSheet
          {...correction}
          review={review}
          source={source}
          onSelect={(value) => applyCorrection(correction, value)}
          onClose={() => setCorrection(undefined)}
        />
      )}
      {isRenaming && (
        <NameSheet
          name={draft.name}
          onSubmit={review.rename}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </StackScreen>
  );
}
