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
      const { id } = await creation.mutateAsync(newPattern);
      // The pattern is stored. A draft that cannot be deleted stays listed, with its Discard button.
      await deleteDraft().catch(() => undefined);
      playHaptic("success");
      router.replace(`/pattern/${id}`);
    },
  });
}
