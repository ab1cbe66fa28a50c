import { expect } from "@playwright/test";

import { createPattern } from "@/test/createPattern";
import { SAMPLE_ART } from "@/test/sampleArt";

import { API_URL } from "./support/apiServer";
import { getButton, getText, readStoredPatterns, seedPatterns } from "./support/app";
import {
  createTitle,
  FEED_URL_PATTERN,
  findSamplePost,
  getCard,
  openTab,
  publishApprovedPattern,
  readStoredSession,
  storeSession,
  test,
} from "./support/community";
import { createMember } from "./support/members";
import { approveItem, getQueueItem, QUEUE_URL } from "./support/moderator";

const CACHED_FEED_BANNER = "You're offline. Showing what you last saw.";

test("acceptance 7: a guest's Save completes after sign-in", async ({ page, request }) => {
  const post = await findSamplePost(request, "Ginger cat");
  await page.goto("/community");
  await getButton(page, "Pets").click();
  await getCard(page, post.title).click();

  await getButton(page, /^Save Ginger cat/).click();
  await expect(getText(page, "Sign in to save this")).toBeVisible();
  await getButton(page, "Continue as a new member").click();

  await expect(getButton(page, `Unsave Ginger cat, ${post.saveCount + 1} saves`)).toBeVisible();
  await getButton(page, "Back").click();
  await openTab(page, "Me");
  await getButton(page, /^Saved/).click();
  await expect(getCard(page, post.title)).toBeVisible();
});

test("acceptance 8: another device sees a post only after approval, and imports an exact copy", async ({
  page,
  request,
  otherDevice,
  moderator,
}) => {
  const pattern = createPattern({ name: createTitle("Toadstool"), ...SAMPLE_ART.Toadstool });
  await seedPatterns(page, [pattern]);
  await storeSession(page, await createMember(request));
  await page.goto("/community");
  await getButton(page, "New post").click();
  await getButton(page, "Choose a pattern").click();
  await getButton(page, new RegExp(`^${pattern.name}`)).click();
  await getButton(page, "Scenery").click();
  await getButton(page, "Submit for review").click();
  await getButton(page, "See my posts").click();
  await expect(getText(page, "Pending review")).toBeVisible();

  await otherDevice.goto("/community");
  await expect(getCard(otherDevice, ".*").first()).toBeVisible();
  await expect(getCard(otherDevice, pattern.name)).toHaveCount(0);

  await moderator.goto(QUEUE_URL);
  await approveItem(moderator, pattern.name);

  await expect(getText(page, "Published")).toBeVisible();
  await otherDevice.reload();
  await getCard(otherDevice, pattern.name).click();
  await getButton(otherDevice, "Import to my patterns").click();
  await expect(getButton(otherDevice, "Open my copy")).toBeVisible();
  const { name, width, height, cells } = pattern;
  expect(await readStoredPatterns(otherDevice)).toMatchObject([
    { name, width, height, cells, source: "imported" },
  ]);
});

test("acceptance 9: a blocked artist leaves the feed and Following", async ({
  page,
  request,
  moderator,
}) => {
  const artist = await createMember(request);
  const openedPost = await publishApprovedPattern(request, moderator, artist);
  const otherPost = await publishApprovedPattern(request, moderator, artist);
  await storeSession(page, await createMember(request));
  await page.goto("/community");
  await expect(getCard(page, otherPost.title)).toBeVisible();
  await getCard(page, openedPost.title).click();
  await getButton(page, /^Follow Crafter/).click();
  await expect(getText(page, "1 follower")).toBeVisible();

  await getButton(page, "More").click();
  await getButton(page, "Block artist").click();
  await getButton(page, "Block").click();

  await expect(getCard(page, ".*").first()).toBeVisible();
  await expect(getCard(page, openedPost.title)).toHaveCount(0);
  await expect(getCard(page, otherPost.title)).toHaveCount(0);
  await openTab(page, "Me");
  await getButton(page, "Following").last().click();
  await expect(getText(page, "No artists yet")).toBeVisible();
});

test("acceptance 10: a deleted post leaves the feed, and its image is not found", async ({
  page,
  request,
  moderator,
}) => {
  const member = await createMember(request);
  const post = await publishApprovedPattern(request, moderator, member);
  await storeSession(page, member);
  await page.goto("/community");
  await expect(getCard(page, post.title)).toBeVisible();
  expect((await request.get(post.imageUrl)).status()).toBe(200);

  await openTab(page, "Me");
  await getButton(page, /^My posts/).click();
  await getButton(page, `Delete ${post.title}`).click();
  await getButton(page, "Delete post").click();

  await expect(getText(page, "No posts yet")).toBeVisible();
  await getButton(page, "Back").click();
  await openTab(page, "Community");
  await expect(getCard(page, ".*").first()).toBeVisible();
  await expect(getCard(page, post.title)).toHaveCount(0);
  expect((await request.get(post.imageUrl)).status()).toBe(404);
});

test("acceptance 12: a report is in the queue, due 24 hours after filing", async ({
  page,
  request,
  moderator,
}) => {
  const post = await publishApprovedPattern(request, moderator, await createMember(request));
  await storeSession(page, await createMember(request));
  await page.goto(`/post/${post.id}`);

  await getButton(page, "More").click();
  await getButton(page, "Report post").click();
  await getButton(page, "Copyright").click();
  await page.getByLabel("Note (optional)").fill("This is <b>my</b> design.");
  await getButton(page, "Send report").click();

  await expect(getText(page, /^Report sent/)).toBeVisible();
  await moderator.goto(QUEUE_URL);
  const report = getQueueItem(moderator, post.title);
  await expect(report).toContainText("This is <b>my</b> design.");
  const [filedAt, dueAt] = await report
    .locator("time")
    .evaluateAll((times) => times.map((time) => Date.parse(time.getAttribute("datetime")!)));
  expect(dueAt - filedAt).toBe(24 * 60 * 60 * 1000);
});

test.describe("when the server stops mid-use", () => {
  test("Save rolls back and says that the user is offline", async ({
    page,
    request,
    stopServer,
  }) => {
    const post = await findSamplePost(request, "Burger");
    await storeSession(page, await createMember(request));
    await page.goto(`/post/${post.id}`);
    await expect(getText(page, "Beads")).toBeVisible();
    await stopServer();

    await getButton(page, /^Save Burger/).click();

    await expect(getText(page, /^You're offline/)).toBeVisible();
    await expect(getButton(page, `Save Burger, ${post.saveCount} saves`)).toBeVisible();
  });

  test("the feed shows its cached pages after a restart", async ({ page, stopServer }) => {
    await page.goto("/community");
    const firstCardLabel = await getCard(page, ".*").first().getAttribute("aria-label");
    await stopServer();

    await page.reload();

    await expect(getText(page, CACHED_FEED_BANNER)).toBeVisible();
    await expect(getButton(page, firstCardLabel!)).toBeVisible();
  });
});

test("a request that passes 15 s leaves the cached feed with the banner", async ({ page }) => {
  await page.goto("/community");
  const firstCardLabel = await getCard(page, ".*").first().getAttribute("aria-label");
  await page.route(FEED_URL_PATTERN, () => undefined);

  await page.reload();

  await expect(getButton(page, firstCardLabel!)).toBeVisible();
  await expect(getText(page, CACHED_FEED_BANNER)).toHaveCount(0);
  await expect(getText(page, CACHED_FEED_BANNER)).toBeVisible({ timeout: 30_000 });
});

test("an expired token is cleared, the sheet opens, and browsing goes on", async ({
  page,
  request,
}) => {
  const member = await createMember(request);
  const headers = { Authorization: `Bearer ${member.token}` };
  await request.delete(`${API_URL}/auth/session`, { headers, failOnStatusCode: true });
  await storeSession(page, member);

  await page.goto("/community");

  await expect(getText(page, "Please sign in again")).toBeVisible();
  expect(await readStoredSession(page)).toBeNull();
  await getButton(page, "Close").click();
  await getCard(page, ".*").first().click();
  await expect(getButton(page, "Import to my patterns")).toBeEnabled();
});

test("a malformed response shows an error, and Try again recovers", async ({ page }) => {
  await page.route(FEED_URL_PATTERN, (route) => route.fulfill({ json: { items: [{ id: 1 }] } }));
  await page.goto("/community");
  await expect(getText(page, "Couldn't load the feed")).toBeVisible();

  await page.unroute(FEED_URL_PATTERN);
  await getButton(page, "Try again").click();

  await expect(getCard(page, ".*").first()).toBeVisible();
});

test("scrolling the feed loads it to the end", async ({ page }) => {
  await page.goto("/community");
  await getCard(page, ".*").first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getCard(page, "Spring chick")).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

test("offline, writes are disabled and Import still works", async ({ page, request, context }) => {
  const post = await findSamplePost(request, "Burger");
  await storeSession(page, await createMember(request));
  await page.goto(`/post/${post.id}`);
  await expect(getText(page, "Beads")).toBeVisible();

  await context.setOffline(true);

  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(getButton(page, /^Save Burger/)).toBeDisabled();
  await expect(getButton(page, /^Follow /)).toBeDisabled();
  await getButton(page, "Import to my patterns").click();
  await expect(getButton(page, "Open my copy")).toBeVisible();
});

test("Sign out revokes the token on the server", async ({ page, request }) => {
  const member = await createMember(request);
  await storeSession(page, member);
  await page.goto("/me");

  await getButton(page, "Sign out").click();
  await getButton(page, "Sign out of Peglight").click();

  await expect(getText(page, "Not signed in")).toBeVisible();
  const headers = { Authorization: `Bearer ${member.token}` };
  await expect
    .poll(async () => (await request.get(`${API_URL}/account`, { headers })).status())
    .toBe(401);
});
