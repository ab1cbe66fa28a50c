import { Image } from "expo-image";
import { useMemo, type ReactNode } from "react";

import type { SourceCells } from "@/lib/scan/sourceCells";

type SourceCropProps = { source: SourceCells; cellIndex: number; size?: number };

/** One cell as it looks in the photo. */
export function SourceCrop({ source, cellIndex, size = 38 }: SourceCropProps): ReactNode {
  const uri = useMemo(() => source.renderCrop(cellIndex), [source, cellIndex]);
  return (
    <Image
      source={uri}
      cachePolicy="none"
      style={{
        width: size,
        height: size,
        borderRadius: size / 6,
        borderWidth: 1,
        borderColor: "rgba(255, 255, 255, 0.2)",
      }}
    />
  );
}
