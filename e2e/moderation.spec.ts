import { expect, test, type APIRequestContext } from "@playwright/test";
import { addHours } from "date-fns";
import { io } from "socket.io-client";

import { PostPage } from "@/lib/api/generated/schemas";

import { API_URL } from "./support/apiServer";
import { createMember, fileReport, publishPattern } from "./support/members";
import {
  approveItem,
  decideWithReason,
  getQueueItem,
  QUEUE_URL,
  signInAsModerator,
} from "./support/moderator";

test.use({ viewport: { width: 1200, height: 900 }, isMobile: false });

async function searchFeed(request: APIRequestContext, search: string) {
  const response = await request.get(`${API_URL}/posts`, { params: { search } });
  return PostPage.parse(await response.json()).items.map((post) => post.title);
}

async function publishAsNewMember(request: APIRequestContext, title: string) {
  return publishPattern(request, await createMember(request), { title });
}

test("a moderator signs in through the emailed link", async ({ page, request }) => {
  await page.goto(QUEUE_URL);
  await page.getByLabel("Email").fill("moderator@example.com");
  await page.getByRole("button", { name: "Email me a link" }).click();
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();

  const messages: { body: string }[] = await (await request.get(`${API_URL}/dev/mail`)).json();
  const mailText = messages.map((message) => message.body).join("\n");
  await page.goto(mailText.match(/http\S+token=\S+/g)!.at(-1)!);
  await page.getByRole("button", { name: "Sign in" }).click();

  await expect(page.getByRole("heading", { name: "Queue" })).toBeVisible();
});

test("a new post appears without a reload, with its image and pattern", async ({
  page,
  request,
}) => {
  await signInAsModerator(page);

  await publishAsNewMember(request, "Live arrival");

  const item = getQueueItem(page, "Live arrival");
  await item.scrollIntoViewIfNeeded({ timeout: 10_000 });
  await expect(item.getByAltText("Image")).toHaveJSProperty("naturalWidth", 400);
  await expect(item.getByAltText("Pattern data")).not.toHaveJSProperty("naturalWidth", 0);
});

test("a post is public only after approval", async ({ page, request }) => {
  await publishAsNewMember(request, "Awaiting approval");
  expect(await searchFeed(request, "Awaiting approval")).toEqual([]);

  await signInAsModerator(page);
  await approveItem(page, "Awaiting approval");

  expect(await searchFeed(request, "Awaiting approval")).toEqual(["Awaiting approval"]);
});

test("the author receives a rejection and its reason live", async ({ page, request }) => {
  const author = await createMember(request);
  const post = await publishPattern(request, author, { title: "To be rejected" });
  const socket = io(API_URL, { auth: { token: author.token }, transports: ["websocket"] });
  const decision = new Promise((resolve) => socket.once("postDecided", resolve));
  await expect.poll(() => socket.connected).toBe(true);

  await signInAsModerator(page);
  await decideWithReason(page, "To be rejected", "Reject", "Too blurry");

  expect(await decision).toEqual({
    postId: post.id,
    state: "rejected",
    rejectReason: "Too blurry",
  });
  socket.close();
});

test("a typed reason survives a live update", async ({ page, request }) => {
  await publishAsNewMember(request, "Half reviewed");
  await signInAsModerator(page);
  await getQueueItem(page, "Half reviewed").getByRole("button", { name: "Reject" }).click();
  await page.getByRole("dialog").getByLabel("Reason").fill("Half a sent");

  await publishAsNewMember(request, "Interruption");
  await expect(getQueueItem(page, "Interruption")).toBeAttached();

  await expect(page.getByRole("dialog").getByLabel("Reason")).toHaveValue("Half a sent");
});

test("an item that another moderator decides loses its actions", async ({
  page,
  request,
  browser,
}) => {
  await publishAsNewMember(request, "Contested");
  await signInAsModerator(page);
  const otherPage = await browser.newPage();
  await signInAsModerator(otherPage, "second@example.com");

  await approveItem(otherPage, "Contested");

  const item = getQueueItem(page, "Contested");
  await expect(item.getByText("Already decided")).toBeVisible();
  await expect(item.getByRole("button")).toHaveCount(0);
  await otherPage.close();
});

test("the queue catches up after a lost connection", async ({ page, request, context }) => {
  await signInAsModerator(page);
  await context.setOffline(true);
  await expect(page.getByText("Reconnecting…")).toBeVisible();
  await publishAsNewMember(request, "Published meanwhile");

  await context.setOffline(false);

  await expect(getQueueItem(page, "Published meanwhile")).toBeAttached();
});

test("an open queue returns to sign-in when the session ends", async ({ page, context }) => {
  await signInAsModerator(page);

  await context.clearCookies();

  await expect(page.getByLabel("Email")).toBeVisible();
});

test("a report is listed as due 24 hours after it was filed", async ({ page, request }) => {
  const post = await publishAsNewMember(request, "Reported work");
  await signInAsModerator(page);
  await approveItem(page, "Reported work");

  await fileReport(request, await createMember(request), { postId: post.id, reason: "spam" });

  const times = getQueueItem(page, "Reported work").locator("time");
  const filedAt = (await times.first().getAttribute("datetime"))!;
  const dueAt = (await times.last().getAttribute("datetime"))!;
  expect(new Date(dueAt)).toEqual(addHours(filedAt, 24));
});

test("removing a reported post takes it out of the feed", async ({ page, request }) => {
  const post = await publishAsNewMember(request, "Copied work");
  await signInAsModerator(page);
  await approveItem(page, "Copied work");
  await fileReport(request, await createMember(request), { postId: post.id, reason: "copyright" });

  await decideWithReason(page, "Copied work", "Remove", "This is someone else's work.");

  expect(await searchFeed(request, "Copied work")).toEqual([]);
});

test("a ban is recorded in the history", async ({ page, request }) => {
  await createMember(request, "Offensive name");
  await signInAsModerator(page);

  await decideWithReason(page, "Offensive name", "Ban", "Slur in the name");
  await page.getByRole("link", { name: "History" }).click();

  await expect(page.getByRole("listitem").first()).toContainText(
    /Banned.*Slur in the name.*moderator@example\.com/s,
  );
});

test("signing out closes the queue", async ({ page }) => {
  await signInAsModerator(page, "second@example.com");

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.goto(QUEUE_URL);

  await expect(page.getByLabel("Email")).toBeVisible();
});
