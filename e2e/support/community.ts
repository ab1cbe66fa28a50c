import { randomUUID } from "node:crypto";
import { connect, createServer, type Socket } from "node:net";

import { test as base, type APIRequestContext, type Page } from "@playwright/test";
import sharp from "sharp";

import { API_PORT_STORAGE_KEY } from "@/dev/community/storageKeys";
import { PostPage, type NewPost } from "@/lib/api/generated/schemas";
import { SESSION_RECORD } from "@/lib/storage/sessionRecord";
import { serializeVersionedJson } from "@/lib/storage/versionedJson";

import { API_PORT, API_URL } from "./apiServer";
import { getButton, seedFiles } from "./app";
import { publishPattern, type TestMember } from "./members";
import { approveItem, QUEUE_URL, signInAsModerator } from "./moderator";

export const FEED_URL_PATTERN = /\/posts\?/;

type Fixtures = {
  /** A guest, in a browser context of its own. */
  otherDevice: Page;
  /** The moderation queue, signed in. */
  moderator: Page;
  /** Routes `page` through a loopback proxy. Calling it drops and refuses all connections. */
  stopServer: () => Promise<void>;
};

export const test = base.extend<Fixtures>({
  async otherDevice({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
  async moderator({ browser }, provide) {
    const context = await browser.newContext();
    const page = await context.newPage();
    await signInAsModerator(page);
    await provide(page);
    await context.close();
  },
  async stopServer({ page }, provide) {
    const sockets = new Set<Socket>();
    const proxy = createServer((client) => {
      const upstream = connect(API_PORT, "127.0.0.1");
      client.pipe(upstream).pipe(client);
      for (const socket of [client, upstream]) sockets.add(socket.on("error", () => client.end()));
    });
    const stopProxy = () =>
      new Promise<void>((resolve) => {
        proxy.close(() => resolve());
        sockets.forEach((socket) => socket.destroy());
      });
    await new Promise<void>((resolve) => proxy.listen(API_PORT + 1, "127.0.0.1", resolve));
    await storeValue(page, API_PORT_STORAGE_KEY, String(API_PORT + 1));
    await provide(stopProxy);
    await stopProxy();
  },
});

/** Writes to the preview's key-value store. Call it before opening the app. */
export async function storeValue(page: Page, key: string, value: string) {
  await seedFiles(page, {});
  await page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value });
}

export async function storeSession(page: Page, { id, token }: Omit<TestMember, "idToken">) {
  const text = serializeVersionedJson(SESSION_RECORD, { memberId: id, token });
  await storeValue(page, SESSION_RECORD.key, text);
}

export function readStoredSession(page: Page) {
  return page.evaluate((key) => localStorage.getItem(key), SESSION_RECORD.key);
}

export function createTitle(prefix: string) {
  return `${prefix} ${randomUUID().slice(0, 4)}`;
}

export function getCard(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title}, by `));
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tab", { name }).or(page.getByRole("link", { name })).click();
}

export async function findSamplePost(request: APIRequestContext, title: string) {
  const response = await request.get(`${API_URL}/posts`, { params: { search: title } });
  return PostPage.parse(await response.json()).items.find((post) => post.title === title)!;
}

export async function publishApprovedPattern(
  request: APIRequestContext,
  moderator: Page,
  author: TestMember,
  fields: Partial<NewPost> = {},
) {
  const post = await publishPattern(request, author, { title: createTitle("Post"), ...fields });
  await moderator.goto(QUEUE_URL);
  await approveItem(moderator, post.title);
  return post;
}

/** Noise compresses badly, so a large one exceeds the upload limit at any usual quality. */
export function createNoisePhoto(width: number, height: number) {
  const noise = { type: "gaussian", mean: 128, sigma: 80 } as const;
  return sharp({ create: { width, height, channels: 3, background: "gray", noise } })
    .jpeg({ quality: 95 })
    .toBuffer();
}
