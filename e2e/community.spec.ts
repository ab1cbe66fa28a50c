import { expect } from "@playwright/test";

import { createPattern } from "@/test/createPattern";
import { SAMPLE_ART } from "@/test/sampleArt";

import { getButton, getText, readStoredPatterns, seedPatterns } from "./support/app";
import {
  createTitle,
  findSamplePost,
  getCard,
  openTab,
  publishApprovedPattern,
  storeSession,
  test,
} from "./support/community";
import { createMember } from "./support/members";
import { approveItem, getQueueItem, QUEUE_URL } from "./support/moderator";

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

test("scrolling the feed loads it to the end", async ({ page }) => {
  await page.goto("/community");
  await getCard(page, ".*").first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getCard(page, "Spring chick")).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});
