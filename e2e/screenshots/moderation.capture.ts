import { test } from "@playwright/test";

import { API_URL } from "../support/apiServer";
import { captureScreenshot } from "../support/app";
import { createMember, fileReport, publishPattern } from "../support/members";
import {
  approveItem,
  decideWithReason,
  getQueueItem,
  QUEUE_URL,
  signInAsModerator,
} from "../support/moderator";

const LONG_TITLE = "A very long title for a very small square, sixty letters....";
const MIXED_SCRIPT_TITLE = "قطة 🐱 橘猫 100%";
const ZERO_WIDTH_SPACE = "\u200b";

test("sign-in", async ({ page }) => {
  await page.goto(QUEUE_URL);
  await captureScreenshot(page, "moderation-sign-in");
  await page.getByLabel("Email").fill("moderator@example.com");
  await page.getByRole("button", { name: "Email me a link" }).click();
  await captureScreenshot(page, "moderation-link-sent");
  await page.goto(`${QUEUE_URL}/confirm?token=expired`);
  await captureScreenshot(page, "moderation-confirm");
  await page.getByRole("button", { name: "Sign in" }).click();
  await captureScreenshot(page, "moderation-link-expired");
  await page.goto(`${QUEUE_URL}/unknown`);
  await captureScreenshot(page, "moderation-not-found");
  await page.goto(QUEUE_URL);
  await page.getByLabel("Email").fill("moderator@example.com");
  await page.context().clearCookies();
  await page.getByRole("button", { name: "Email me a link" }).click();
  await captureScreenshot(page, "moderation-form-expired");
});

test("queue", async ({ page, request }) => {
  await createMember(request, "Sample newcomer");
  await signInAsModerator(page);
  await captureScreenshot(page, "moderation-queue");
  const items = {
    report: "Power mushroom",
    profile: "Sample newcomer",
    finished: "Hibiscus hair clip",
    highlighted: "Beach crab",
  };
  for (const [state, name] of Object.entries(items)) {
    await getQueueItem(page, name).evaluate((item) => item.scrollIntoView({ block: "end" }));
    await captureScreenshot(page, `moderation-item-${state}`);
  }
  await getQueueItem(page, "Beach crab").getByRole("button", { name: "Ban" }).click();
  await captureScreenshot(page, "moderation-ban");
  await page.goto(`${QUEUE_URL}/history`);
  await captureScreenshot(page, "moderation-history-empty");
});

test("decisions", async ({ page, request, context }) => {
  const author = await createMember(request);
  await publishPattern(request, author, { title: LONG_TITLE });
  await publishPattern(request, author, { title: "Yellow square" });
  await signInAsModerator(page);
  await decideWithReason(page, "Yellow square", "Reject", "The picture doesn't match the pattern.");
  await captureScreenshot(page, "moderation-decided");

  const otherPage = await context.newPage();
  await otherPage.goto(QUEUE_URL);
  await approveItem(otherPage, LONG_TITLE);
  await otherPage.close();
  await getQueueItem(page, LONG_TITLE).getByText("Already decided").scrollIntoViewIfNeeded();
  await captureScreenshot(page, "moderation-item-closed");

  await page.getByRole("link", { name: "History" }).click();
  await captureScreenshot(page, "moderation-history");
  await page.getByRole("button", { name: "Remove" }).first().click();
  await page.getByRole("dialog").getByLabel("Reason").fill("Approved by mistake.");
  await captureScreenshot(page, "moderation-remove");
  await page.getByRole("dialog").getByRole("button", { name: "Remove" }).click();
});

test("connection lost", async ({ page, context }) => {
  await signInAsModerator(page);
  await context.setOffline(true);
  await page.getByText("Reconnecting…").waitFor();
  await captureScreenshot(page, "moderation-reconnecting");
});

test("refused decision", async ({ page }) => {
  await signInAsModerator(page);
  await getQueueItem(page, "Beach crab").getByRole("button", { name: "Reject" }).click();
  await page.getByRole("dialog").getByLabel("Reason").fill(ZERO_WIDTH_SPACE);
  await page.getByRole("dialog").getByRole("button", { name: "Reject" }).click();
  await captureScreenshot(page, "moderation-refused");
});

test("long text", async ({ page, request }) => {
  const name = "W".repeat(60);
  const artist = await createMember(request, name);
  await signInAsModerator(page);
  await getQueueItem(page, name).scrollIntoViewIfNeeded();
  await captureScreenshot(page, "moderation-long-name");
  await approveItem(page, name);

  const post = await publishPattern(request, artist, { title: MIXED_SCRIPT_TITLE });
  await approveItem(page, MIXED_SCRIPT_TITLE);
  await fileReport(request, await createMember(request), { postId: post.id, reason: "other" });
  await getQueueItem(page, MIXED_SCRIPT_TITLE).scrollIntoViewIfNeeded();
  await captureScreenshot(page, "moderation-long-report");
  await decideWithReason(page, MIXED_SCRIPT_TITLE, "Ban", "Repeated spam. ".repeat(20));
  await page.getByRole("link", { name: "History" }).click();
  await captureScreenshot(page, "moderation-long-history");
});

test("desktop", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await signInAsModerator(page);
  await captureScreenshot(page, "moderation-desktop-queue");
  await page.getByRole("link", { name: "History" }).click();
  await captureScreenshot(page, "moderation-desktop-history");
});

test("empty queue", async ({ page }) => {
  await signInAsModerator(page);
  await page.goto(`${QUEUE_URL}?kind=profile`);
  for (const name of await page.locator(".details > h2").allInnerTexts()) {
    await approveItem(page, name);
  }
  await page.reload();
  await page.getByText("All caught up").scrollIntoViewIfNeeded();
  await captureScreenshot(page, "moderation-empty");
});

test("legal pages", async ({ page }) => {
  for (const name of ["terms", "privacy", "contact"]) {
    await page.goto(`${API_URL}/legal/${name}`);
    await captureScreenshot(page, `legal-${name}`);
  }
});
