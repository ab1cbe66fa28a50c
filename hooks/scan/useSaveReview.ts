import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useRouter } from "expo-router";

import { useCreatePattern } from "@/hooks/patterns/usePatternMutations";
import { playHaptic } from "@/lib/haptics";
import type { Grid } from "@/lib/pattern/grid";
import type { ScanDraft } from "@/lib/review/scanDraft";

import { useDeleteScanDraft } from "./useScanDraft";

/** Turns the draft into a pattern, and opens the editor in place of every scan screen. */
export function useSaveReview(
  { name, scan: { sourceImage } }: ScanDraft,
  { width, height, cells }: Grid,
): UseMutationResult<void, Error, void> {
  const router = useRouter();
  const creation = useCreatePattern();
  const deleteDraft = useDeleteScanDraft();
  return useMutation({
    async mutationFn() {
      const newPattern = { name, width, height, cells, sourceImage, source: "scan" as const };
      // A retry after a failed `deleteDraft` must not create the pattern twice.
      const { id } = creation.data ?? (await creation.mutateAsync(newPattern));
      await deleteDraft();
      playHaptic("success");
      router.replace(`/pattern/${id}`);
    },
  });
}
