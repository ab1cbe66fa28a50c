import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesProvider";
import { createCopyName } from "@/lib/pattern/createCopyName";
import type { Pattern } from "@/lib/pattern/pattern";
import { readAtomicBytes } from "@/lib/storage/atomicFile";

import { useCreatePattern } from "./usePatternMutations";

/** Stores the given pattern's cells as a new pattern, with its own copy of the source image. */
export function useDuplicatePattern(): UseMutationResult<Pattern, Error, Pattern> {
  const { fileStore } = useServices();
  const creation = useCreatePattern();
  return useMutation({
    async mutationFn({ name, width, height, cells, source, sourceImagePath, sourcePlacement }) {
      const imageBytes = sourceImagePath ? await readAtomicBytes(fileStore, sourceImagePath) : null;
      return creation.mutateAsync({
        name: createCopyName(name),
        width,
        height,
        cells,
        source,
        sourceImage: imageBytes ?? undefined,
        sourcePlacement,
      });
    },
  });
}
