import { expect } from "@playwright/test";

import { getButton, getText } from "./support/app";
import { FEED_URL_PATTERN, findSamplePost, getCard, storeSession, test } from "./support/community";
import { createMember } from "./support/members";

const CACHED_FEED_BANNER = "You're offline. Showing what you last saw.";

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

test("a malformed response shows an error, and Try again recovers", async ({ page }) => {
  await page.route(FEED_URL_PATTERN, (route) => route.fulfill({ json: { items: [{ id: 1 }] } }));
  await page.goto("/community");
  await expect(getText(page, "Couldn't load the feed")).toBeVisible();

  await page.unroute(FEED_URL_PATTERN);
  await getButton(page, "Try again").click();

  await expect(getCard(page, ".*").first()).toBeVisible();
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
