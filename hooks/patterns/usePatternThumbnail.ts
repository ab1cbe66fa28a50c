import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useRepositories, useServices } from "@/context/ServicesProvider";
import type { PatternSummary } from "@/lib/pattern/patternSummary";
import { renderPatternImage } from "@/lib/rendering/renderPatternImage";
import { loadThumbnailUri } from "@/lib/storage/thumbnailCache";

import { patternQueryKeys } from "./patternQueryKeys";

/** A card is up to 195 points wide, at 3 pixels a point. */
const THUMBNAIL_EDGE_PIXELS = 584;

/** The longest wait for an idle thread before a thumbnail is drawn anyway. */
const IDLE_TIMEOUT_MS = 200;

function waitUntilIdle(): Promise<unknown> {
  return new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }));
}

/** The address of the pattern's picture. After an edit it is the previous one until the next is drawn. */
export function usePatternThumbnail(
  summary: Pick<PatternSummary, "id" | "updatedAt">,
): UseQueryResult<string> {
  const { fileStore } = useServices();
  const { patterns } = useRepositories();

  async function renderPng(signal: AbortSignal): Promise<Uint8Array> {
    const pattern = await patterns.read(summary.id);
    if (!pattern) throw new Error(`no pattern with id "${summary.id}"`);
    // Drawing blocks the JavaScript thread, so it yields to touches and skips a card that has
    // scrolled out of the list.
    await waitUntilIdle();
    signal.throwIfAborted();
    return renderPatternImage(pattern, THUMBNAIL_EDGE_PIXELS);
  }

  return useQuery({
    queryKey: patternQueryKeys.thumbnail(summary.id, summary.updatedAt),
    queryFn: ({ signal }) => loadThumbnailUri(fileStore, summary, () => renderPng(signal)),
    // A recycled card's previous query belongs to another pattern.
    placeholderData: (previousUri, previousQuery) =>
      previousQuery?.queryKey.includes(summary.id) ? previousUri : undefined,
    staleTime: Infinity,
  });
}
