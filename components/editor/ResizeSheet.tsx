import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState, type ReactNode } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet, type SheetHandle } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { countCroppedBeads, getResizeRect, type ResizeAnchor } from "@/lib/editor/cropRects";
import { formatCount } from "@/lib/formatting";
import type { CellRect } from "@/lib/pattern/cellPosition";
import type { Grid, GridSize } from "@/lib/pattern/grid";
import { patternSizeTextSchema } from "@/lib/pattern/pattern";

import { AnchorPicker, getAnchorName } from "./AnchorPicker";
import { CanvasSizeFields } from "./CanvasSizeFields";

type ResizeSheetProps = {
  grid: Grid;
  /** Runs after the sheet has closed, and only if the size changed. */
  onResize: (rect: CellRect) => void;
  onClose: () => void;
};

export function ResizeSheet({ grid, onResize, onClose }: ResizeSheetProps): ReactNode {
  const sheetRef = useRef<SheetHandle>(null);
  const [anchor, setAnchor] = useState<ResizeAnchor>({ x: 0.5, y: 0.5 });
  const form = useForm({
    resolver: zodResolver(patternSizeTextSchema),
    defaultValues: { width: String(grid.width), height: String(grid.height) },
    mode: "onTouched",
  });

  const typedSize = patternSizeTextSchema.safeParse(useWatch({ control: form.control })).data;
  const croppedCount = typedSize
    ? countCroppedBeads(grid, getResizeRect(grid, typedSize, anchor))
    : 0;

  async function resizeCanvas(size: GridSize): Promise<void> {
    await sheetRef.current?.close();
    if (size.width !== grid.width || size.height !== grid.height) {
      onResize(getResizeRect(grid, size, anchor));
    }
  }

  return (
    <Sheet
      ref={sheetRef}
      title="Resize canvas"
      isDismissible={!form.formState.isDirty}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <CanvasSizeFields />
      </FormProvider>
      <View className="flex-row items-center gap-4">
        <AnchorPicker value={anchor} onChange={setAnchor} />
        <View className="flex-1 gap-0.5">
          <Text variant="captionStrong" color="muted">
            Keep the beads at
          </Text>
          <Text variant="headline">{getAnchorName(anchor)}</Text>
          {croppedCount > 0 && (
            <Text role="alert" variant="caption" color="dangerText">
              {formatCount(croppedCount, "bead")} will be cut off.
            </Text>
          )}
        </View>
      </View>
      <Button
        label="Resize"
        isBusy={form.formState.isSubmitting}
        onPress={() => void form.handleSubmit(resizeCanvas)()}
      />
    </Sheet>
  );
}
