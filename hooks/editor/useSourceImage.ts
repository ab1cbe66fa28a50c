import { Skia, type SkImage } from "@shopify/react-native-skia";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/context/ServicesProvider";
import { readAtomicBytes } from "@/lib/storage/atomicFile";

/** Loads a scan's source image when it is first needed, and releases it with the screen. */
export function useSourceImage(
  path: string | undefined,
  isNeeded: boolean,
): UseQueryResult<SkImage> {
  const { fileStore } = useServices();

  async function loadImage(imagePath: string): Promise<SkImage> {
    const bytes = await readAtomicBytes(fileStore, imagePath);
    const image = bytes && Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
    if (!image) throw new Error(`no readable image at "${imagePath}"`);
    return image;
  }

  return useQuery({
    queryKey: ["sourceImage", path],
    queryFn: path === undefined ? skipToken : () => loadImage(path),
    enabled: isNeeded,
    staleTime: Infinity,
    gcTime: 0,
  });
}
