import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId, useState } from "react";

import { useServices } from "@/context/ServicesProvider";
import { convertPicture } from "@/lib/conversion/convertPicture";
import type { BeadShortfall, ConversionOptions } from "@/lib/conversion/types";
import type { RgbaImage } from "@/lib/image/rgbaImage";
import type { Grid } from "@/lib/pattern/grid";
import { createSerialQueue } from "@/lib/storage/serialQueue";

/** Converts in the background, and keeps the previous result on screen until the next is ready. */
export function useConversion(
  image: RgbaImage,
  options: ConversionOptions,
): UseQueryResult<Grid | BeadShortfall | null> {
  const { backgroundRunner } = useServices();
  const screenId = useId();
  const [enqueue] = useState(createSerialQueue);
  return useQuery({
    queryKey: ["conversion", screenId, options],
    // A running conversion cannot be stopped, so those that went stale behind it are skipped.
    queryFn: ({ signal }) =>
      enqueue(async () =>
        signal.aborted ? null : backgroundRunner(convertPicture, image, options),
      ),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}
