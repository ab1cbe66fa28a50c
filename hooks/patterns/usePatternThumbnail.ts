import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useRepositories, useServices } from "@/context/ServicesProvider";
import type { PatternSummary } from "@/lib/pattern/patternSummary";
import { renderPatternImage } from "@/lib/rendering/renderPatternImage";
import { loadThumbnailUri } from "@/lib/storage/thumbnailCache";

import { patternQueryKeys } from "./patternQueryKeys";

/** A card is up to 195 points wide, at 3 pixels a point. */
const THUMBNAIL_EDGE_PIXELS = 584;

export function usePatternThumbnail(
  summary: Pick<PatternSummary, "id" | "updatedAt">,
): UseQueryResult<string> {
  const { fileStore } = useServices();
  const { patterns } = useRepositories();

  async function renderPng(): Promise<Uint8Array> {
    const pattern = await patterns.read(summary.id);
    if (!pattern) throw new Error(`no pattern with id "${summary.id}"`);
    return renderPatternImage(pattern, THUMBNAIL_EDGE_PIXELS);
  }

  return useQuery({
    queryKey: patternQueryKeys.thumbnail(summary.id, summary.updatedAt),
    queryFn: () => loadThumbnailUri(fileStore, summary, renderPng),
    staleTime: Infinity,
  });
}
