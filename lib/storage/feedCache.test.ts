import { randomUUID } from "node:crypto";

import { createTestServices } from "@/test/createTestServices";

import { createFeedCache } from "./feedCache";

const FEED = { viewerId: randomUUID(), key: "/posts" };

function createPage(nextCursor: string) {
  return { items: [], nextCursor };
}

function createCache() {
  const { keyValueStore } = createTestServices();
  return { keyValueStore, cache: createFeedCache(keyValueStore) };
}

test("consecutive pages are read in order, up to five", async () => {
  const { cache } = createCache();
  const cursors = ["1", "2", "3", "4", "5", "6"];

  for (const [index, cursor] of cursors.entries()) {
    await cache.writePage(FEED, cursors[index - 1], createPage(cursor));
  }

  expect(await cache.readPages(FEED)).toEqual(cursors.slice(0, 5).map(createPage));
});

test("a new first page replaces the feed's pages", async () => {
  const { cache } = createCache();
  await cache.writePage(FEED, undefined, createPage("1"));
  await cache.writePage(FEED, "1", createPage("2"));

  await cache.writePage(FEED, undefined, createPage("new"));

  expect(await cache.readPages(FEED)).toEqual([createPage("new")]);
});

test("a page that does not follow the stored ones is skipped", async () => {
  const { cache } = createCache();
  await cache.writePage(FEED, undefined, createPage("1"));

  await cache.writePage(FEED, "7", createPage("8"));

  expect(await cache.readPages(FEED)).toEqual([createPage("1")]);
});

test.each([randomUUID(), null])("another viewer reads none of them", async (viewerId) => {
  const { cache } = createCache();

  await cache.writePage(FEED, undefined, createPage("1"));

  expect(await cache.readPages({ ...FEED, viewerId })).toEqual([]);
});

test("the 31st page evicts the least recently fetched feed", async () => {
  const { cache } = createCache();

  for (let index = 0; index <= 30; index++) {
    await cache.writePage({ ...FEED, key: String(index) }, undefined, createPage("1"));
  }

  expect(await cache.readPages({ ...FEED, key: "0" })).toHaveLength(0);
  expect(await cache.readPages({ ...FEED, key: "1" })).toHaveLength(1);
});

test("a corrupt cache reads as empty and then works again", async () => {
  const { cache, keyValueStore } = createCache();
  await keyValueStore.setItem("feed-cache", "{");
  expect(await cache.readPages(FEED)).toEqual([]);

  await cache.writePage(FEED, undefined, createPage("1"));

  expect(await cache.readPages(FEED)).toHaveLength(1);
});
