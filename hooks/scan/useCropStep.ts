import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";
import { Keyboard } from "react-native";

import { playHaptic } from "@/lib/haptics";
import type { Corners } from "@/lib/image/rgbaImage";
import type { GridSize } from "@/lib/pattern/grid";
import { patternSizeTextSchema } from "@/lib/pattern/pattern";
import type { Photo } from "@/lib/photo/photo";
import type { RecognitionErrorCode } from "@/lib/recognition/types";
import type { Scan } from "@/lib/review/scanDraft";

import { useCropCorners, type CornerOrigin } from "./useCropCorners";
import { useRecognition, type RecognitionOutcome } from "./useRecognition";

export type SizeControl = Control<{ width: string; height: string }, unknown, GridSize>;

export type CropStep = {
  /** The corners and cells to draw: what `submit` would use. */
  corners: Corners;
  gridSize?: GridSize;
  quarterTurns: number;
  cornerOrigin: CornerOrigin;
  /** Why the last scan gave no grid. */
  error: RecognitionErrorCode | "failed" | null;
  /** Whether the found grid is unchanged, so that `submit` accepts it without another scan. */
  canAccept: boolean;
  showsSizeFields: boolean;
  progress: number | null;
  sizeControl: SizeControl;
  moveCorners: (corners: Corners) => void;
  rotate: () => void;
  submit: () => void;
  cancel: () => void;
};

const BLANK_SIZE = { width: "", height: "" };

/** The crop screen's state: corners, recognition, and the size that the user accepts or types. */
export function useCropStep(photo: Photo, onAccept: (scan: Scan) => void): CropStep {
  const crop = useCropCorners(photo);
  const recognition = useRecognition();
  const [outcome, setOutcome] = useState<RecognitionOutcome | null>(null);
  const form = useForm({ resolver: zodResolver(patternSizeTextSchema), defaultValues: BLANK_SIZE });
  const sizeText = useWatch({ control: form.control });
  const gridSize = patternSizeTextSchema.safeParse(sizeText).data;
  const hasSizeText = sizeText.width !== "" || sizeText.height !== "";
  const found = outcome && "scan" in outcome ? outcome : null;
  const error = outcome && "error" in outcome ? outcome.error : null;
  const isFoundSize =
    found?.scan.width === gridSize?.width && found?.scan.height === gridSize?.height;
  const acceptable = isFoundSize ? found : null;

  function showOutcome(next: RecognitionOutcome | null): void {
    setOutcome(next);
    if (next === null || "error" in next) return form.reset(BLANK_SIZE);
    form.reset({ width: String(next.scan.width), height: String(next.scan.height) });
    crop.alignWith(next.corners);
    playHaptic("success");
  }

  async function readChart(size?: GridSize): Promise<void> {
    Keyboard.dismiss();
    const next = await recognition.start({ photo, corners: crop.corners, size });
    if (next === null) return;
    // A typed size stays in its fields if the scan fails.
    if (size && "error" in next) return setOutcome(next);
    showOutcome(next);
    if (size && "scan" in next) onAccept(next.scan);
  }

  function submit(): void {
    if (acceptable) onAccept(acceptable.scan);
    else if (hasSizeText) void form.handleSubmit(readChart)();
    else void readChart();
  }

  function moveCorners(corners: Corners): void {
    crop.setCorners(corners);
    // The found grid no longer fits. A size that the user typed still holds.
    if (acceptable) showOutcome(null);
    else if (found) setOutcome(null);
  }

  return {
    corners: acceptable?.corners ?? crop.corners,
    gridSize,
    quarterTurns: crop.quarterTurns,
    cornerOrigin: crop.origin,
    error,
    canAccept: acceptable !== null,
    showsSizeFields: hasSizeText || found !== null || error === "grid_not_found",
    progress: recognition.progress,
    sizeControl: form.control,
    moveCorners,
    rotate() {
      crop.rotate();
      showOutcome(null);
    },
    submit,
    cancel: recognition.cancel,
  };
}
