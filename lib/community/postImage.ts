import { Skia } from "@shopify/react-native-skia";

import { MAX_UPLOAD_BYTES, MAX_UPLOAD_EDGE } from "@/constants/limits";
import type { Grid } from "@/lib/pattern/grid";
import { compressImage, compressPhoto } from "@/lib/photo/compressImage";
import type { Photo } from "@/lib/photo/photo";
import { renderPatternImage } from "@/lib/rendering/renderPatternImage";

export type PostContent = { kind: "pattern"; grid: Grid } | { kind: "finished"; photo: Photo };

const PATTERN_IMAGE_EDGE = 1200;

/** A pattern's image is drawn from its cells, so a scan's source photo is never uploaded. */
export async function createPostImage(content: PostContent): Promise<Uint8Array> {
  if (content.kind === "finished") return compressPhoto(content.photo, MAX_UPLOAD_EDGE);
  const png = renderPatternImage(content.grid, PATTERN_IMAGE_EDGE);
  if (png.length <= MAX_UPLOAD_BYTES) return png;
  return compressImage(Skia.Data.fromBytes(png), PATTERN_IMAGE_EDGE);
}
