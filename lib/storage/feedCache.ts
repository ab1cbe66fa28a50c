import { z } from "zod";

import { PostPage } from "@/lib/api/generated/schemas";
import type { KeyValueStore } from "@/lib/services/types";

import { createRecordStore } from "./recordStore";

const MAX_PAGES_PER_FEED = 5;
const MAX_PAGE_COUNT = 30;

/** `json` stays a string, so that a write does not validate every stored post again. */
const cachedFeedPageSchema = z.object({
  key: z.string(),
  json: z.string(),
  fetchedAt: z.iso.datetime(),
});
const feedCacheSchema = z.object({
  viewerId: z.uuid().nullable(),
  pages: z.array(cachedFeedPageSchema),
});

type CachedFeedPage = z.infer<typeof cachedFeedPageSchema>;
type FeedCacheData = z.infer<typeof feedCacheSchema>;

/** One combination of filters, as one member sees it. `viewerId` is null for a guest. */
export type FeedIdentity = { viewerId: string | null; key: string };

/** No method rejects: a cache that cannot be read or written is dropped. */
export type FeedCache = {
  readPages(feed: FeedIdentity): Promise<PostPage[]>;
  /** Without a `cursor`, `page` is the first one and replaces the feed's stored pages. */
  writePage(feed: FeedIdentity, cursor: string | undefined, page: PostPage): Promise<void>;
  updatePages(change: (page: PostPage) => PostPage): Promise<void>;
  clear(): Promise<void>;
};

function parsePage({ json }: CachedFeedPage): PostPage {
  return PostPage.parse(JSON.parse(json));
}

function addPage(
  pages: CachedFeedPage[],
  newPage: CachedFeedPage,
  cursor: string | undefined,
): CachedFeedPage[] {
  const otherPages = pages.filter(({ key }) => key !== newPage.key);
  const earlierPages = cursor === undefined ? [] : pages.filter(({ key }) => key === newPage.key);
  const lastPage = earlierPages.at(-1);
  const isContiguous = cursor === (lastPage && parsePage(lastPage).nextCursor);
  if (!isContiguous || earlierPages.length >= MAX_PAGES_PER_FEED) return pages;
  // Eviction takes the last pages of the least recently fetched feed.
  return [...earlierPages, newPage, ...otherPages].slice(0, MAX_PAGE_COUNT);
}

export function createFeedCache(keyValueStore: KeyValueStore): FeedCache {
  const record = createRecordStore<FeedCacheData>(keyValueStore, {
    key: "feed-cache",
    version: 1,
    schema: feedCacheSchema,
    defaultValue: { viewerId: null, pages: [] },
  });

  const clear = (): Promise<void> => record.clear().catch(() => undefined);

  async function updateRecord(change: (data: FeedCacheData) => FeedCacheData): Promise<void> {
    await record.update(change).catch(clear);
  }

  return {
    clear,
    async readPages({ viewerId, key }) {
      try {
        const data = await record.read();
        if (data.viewerId !== viewerId) return [];
        return data.pages.filter((page) => page.key === key).map(parsePage);
      } catch {
        await clear();
        return [];
      }
    },
    writePage: ({ viewerId, key }, cursor, page) =>
      updateRecord((data) => {
        const newPage = { key, json: JSON.stringify(page), fetchedAt: new Date().toISOString() };
        const pages = data.viewerId === viewerId ? data.pages : [];
        return { viewerId, pages: addPage(pages, newPage, cursor) };
      }),
    updatePages: (change) =>
      updateRecord((data) => ({
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          // `readPages` validates the result before anything shows it.
          json: JSON.stringify(change(JSON.parse(page.json))),
        })),
      })),
  };
}
