import type { APIRequestContext, Page, Route } from "@playwright/test";

import { Session } from "@/lib/api/generated/schemas";
import { createPattern } from "@/test/createPattern";
import { SAMPLE_ART } from "@/test/sampleArt";

import { API_URL } from "../support/apiServer";
import { captureScreenshot, getButton, getText, seedPatterns } from "../support/app";
import {
  FEED_URL_PATTERN,
  findSamplePost,
  getCard,
  openTab,
  storeSession,
  storeValue,
  test,
} from "../support/community";
import { pickLibraryPhoto } from "../support/files";
import { createMember } from "../support/members";

const LONG_TITLE = "A very long name for a very small whale, sixty letters long.";

async function storeSampleSession(page: Page, request: APIRequestContext) {
  const data = { provider: "google", idToken: "test-login:member-one" };
  const response = await request.post(`${API_URL}/auth/session`, { data });
  const { token, account } = Session.parse(await response.json());
  await storeSession(page, { id: account.id, token });
}

async function captureWhenShown(page: Page, text: string | RegExp, name: string) {
  await getText(page, text).first().waitFor();
  await captureScreenshot(page, name);
}

test("feed", async ({ page, context }) => {
  await page.goto("/community");
  await captureWhenShown(page, "Ginger cat", "community-feed");
  await page.getByRole("radio", { name: "Finished" }).click();
  await captureWhenShown(page, "Fox fridge magnet", "community-finished");
  await context.setOffline(true);
  await captureScreenshot(page, "community-offline-cached");
  await context.setOffline(false);
  await getButton(page, "Search").click();
  await page.getByLabel("Search by title").fill("dragonfly");
  await captureWhenShown(page, "No matches", "community-no-matches");
  await getButton(page, "Show all").click();
  await getButton(page, "Following").click();
  await captureScreenshot(page, "community-sign-in");
  await getButton(page, "Continue as a new member").click();
  await captureWhenShown(page, "Nothing from your artists", "community-following-empty");
});

test("feed failures", async ({ page }) => {
  await page.route(FEED_URL_PATTERN, () => undefined);
  await page.goto("/community");
  await captureWhenShown(page, "Reviewed by a person", "community-loading");
  await page.route(FEED_URL_PATTERN, (route) => route.abort());
  await getButton(page, "Pets").click();
  await captureWhenShown(page, "You're offline", "community-offline");
  await page.route(FEED_URL_PATTERN, (route) => route.fulfill({ json: {} }));
  await getButton(page, "Try again").click();
  await captureWhenShown(page, "Couldn't load the feed", "community-error");
  await page.route(FEED_URL_PATTERN, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await getButton(page, "Try again").click();
  await captureWhenShown(page, "Nothing here yet", "community-empty");
});

test("post and artist", async ({ page, request }) => {
  const item = { quantity: 120, updatedAt: new Date().toISOString() };
  const items = Object.fromEntries(
    ["A26", "H16", "G6", "A11", "H6", "M3"].map((code) => [code, item]),
  );
  const stock = JSON.stringify({ formatVersion: 1, data: { items, subtractedAt: {} } });
  await storeValue(page, "stock", stock);
  await storeSession(page, await createMember(request));
  await page.goto("/community");
  await getCard(page, "Ginger cat").click();
  await captureWhenShown(page, "Beads", "post");
  const postUrl = page.url();
  await getButton(page, /^Save Ginger cat/).click();
  await getButton(page, /^Follow /).click();
  await getButton(page, "Import to my patterns").click();
  await getText(page, "Beads").evaluate((label) => label.scrollIntoView({ block: "center" }));
  await captureScreenshot(page, "post-imported");
  await getButton(page, "More").click();
  await captureScreenshot(page, "post-menu");
  await getButton(page, "Report post").click();
  await getButton(page, "Send report").click();
  await captureScreenshot(page, "post-report");
  await getButton(page, "Close").click();
  await getButton(page, /^Profile of/).click();
  await captureWhenShown(page, /followers · /, "artist");
  await getButton(page, "More").click();
  await getButton(page, "Block artist").click();
  await captureWhenShown(page, /^Block .*\?$/, "artist-block");
  await getButton(page, "Block").click();
  await getText(page, /^Blocked /).waitFor();
  await page.goto(postUrl);
  await captureWhenShown(page, "This post isn't available", "post-unavailable");
  await page.goto("/account/blocked");
  await captureWhenShown(page, "Unblock", "me-blocked");
  await page.goto(`/post/${(await findSamplePost(request, "Whale coaster")).id}`);
  await captureWhenShown(page, "Finished piece", "post-finished");
});

test("post and artist failures", async ({ page, request }) => {
  const { id, author } = await findSamplePost(request, "Ginger cat");
  for (const [path, apiPath, name] of [
    [`/post/${id}`, `/posts/${id}`, "post"],
    [`/artist/${author.id}`, `/artists/${author.id}`, "artist"],
  ]) {
    const heldRoute = Promise.withResolvers<Route>();
    await page.route(`${API_URL}${apiPath}`, heldRoute.resolve);
    await page.goto(path);
    const route = await heldRoute.promise;
    await captureScreenshot(page, `${name}-loading`);
    await route.fulfill({ status: 500 });
    await captureWhenShown(page, "Try again", `${name}-error`);
  }
  await page.goto(`/artist/${(await createMember(request)).id}`);
  await captureWhenShown(page, "No posts yet", "artist-empty");
});

test("me as a guest and as a new member", async ({ page }) => {
  await page.goto("/me");
  await captureWhenShown(page, "Join the community", "me-guest");
  await getButton(page, "Continue as a new member").click();
  for (const [row, text, name] of [
    ["My posts", "No posts yet", "me-posts-empty"],
    ["Saved", "Nothing saved yet", "me-saved-empty"],
    ["Following", "No artists yet", "me-following-empty"],
    ["Blocked users", "No one is blocked", "me-blocked-empty"],
  ]) {
    await getButton(page, row).click();
    await captureWhenShown(page, text, name);
    await getButton(page, "Back").click();
  }
  await getButton(page, /^Crafter/).click();
  await page.getByLabel("Name").fill(LONG_TITLE);
  await getButton(page, "Save").click();
  await getText(page, "Sent for review").waitFor();
  await getText(page, "Sent for review").waitFor({ state: "hidden" });
  await getText(page, "Change in review").click();
  await captureWhenShown(page, /^Your change is in review/, "me-profile-pending");
});

test("me as a member", async ({ page, request }) => {
  await storeSampleSession(page, request);
  await page.goto("/");
  await openTab(page, "Me");
  await captureWhenShown(page, "Sample member", "me");
  for (const [row, text, name] of [
    [/^Sample member/, "Change picture", "me-profile"],
    [/^Saved/, /^Sample artist/, "me-saved"],
    [/^Following/, "Unfollow", "me-following"],
    [/^My posts/, "Pending review", "me-posts"],
  ] as const) {
    await getButton(page, row).click();
    await captureWhenShown(page, text, name);
    if (name !== "me-posts") await getButton(page, "Back").click();
  }
  await getText(page, "Red balloon").click();
  await captureWhenShown(page, "Finished piece", "post-rejected");
  await getButton(page, "Back").click();
  await getText(page, "Birthday cupcake").click();
  await captureWhenShown(page, "Beads", "post-pending");
  await getButton(page, "Back").click();
  await getButton(page, "Delete Birthday cupcake").click();
  await captureScreenshot(page, "me-delete-post");
  await getButton(page, "Cancel").click();
  await getButton(page, "Back").click();
  await getText(page, /^Peglight 1/).evaluate((version) => version.scrollIntoView());
  await captureScreenshot(page, "me-settings");
  await getButton(page, "Delete account").click();
  await captureScreenshot(page, "me-delete-account");
});

test("publish", async ({ page, request }) => {
  await seedPatterns(page, [
    createPattern({ name: LONG_TITLE, ...SAMPLE_ART["Little whale"] }),
    createPattern({ name: "Toadstool", ...SAMPLE_ART.Toadstool }),
  ]);
  await storeSession(page, await createMember(request));
  await page.goto("/publish");
  await getButton(page, "Submit for review").click();
  await captureScreenshot(page, "publish-invalid");
  await getButton(page, "Choose a pattern").click();
  await captureScreenshot(page, "publish-choose");
  await getButton(page, /^A very long/).click();
  await getButton(page, "Pets").click();
  await captureScreenshot(page, "publish-pattern");

  await page.getByRole("radio", { name: "Finished piece" }).click();
  await captureScreenshot(page, "publish-photo-empty");
  const { imageUrl } = await findSamplePost(request, "Whale coaster");
  await pickLibraryPhoto(page, await (await request.get(imageUrl)).body());
  await page.getByRole("img", { name: "Your photo" }).waitFor();
  await page.route(`${API_URL}/posts`, async (route) => {
    await captureScreenshot(page, "publish-uploading");
    await route.abort();
  });
  await getButton(page, "Submit for review").click();
  await captureWhenShown(page, "Retry", "publish-failed");
  await page.unroute(`${API_URL}/posts`);
  await getButton(page, "Retry").click();
  await captureWhenShown(page, "Pending review", "publish-done");
});
