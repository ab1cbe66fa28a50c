import { expect, type APIRequestContext } from "@playwright/test";

import { MAX_DAILY_POSTS, MAX_UPLOAD_EDGE } from "@/constants/limits";
import { DAILY_LIMIT_MESSAGE } from "@/constants/messages";
import { createBearerHeader } from "@/lib/api/authorization";
import { PostPage } from "@/lib/api/generated/schemas";
import { createPattern } from "@/test/createPattern";
import { SAMPLE_ART } from "@/test/sampleArt";

import { API_URL } from "./support/apiServer";
import { getButton, getText, seedPatterns } from "./support/app";
import { createNoisePhoto, createTitle, storeSession, test } from "./support/community";
import { pickLibraryPhoto } from "./support/files";
import { createMember, publishPattern, type TestMember } from "./support/members";
import { decideWithReason, QUEUE_URL } from "./support/moderator";

const pattern = createPattern({ name: "Toadstool", ...SAMPLE_ART.Toadstool });

async function listOwnPosts(request: APIRequestContext, { token }: TestMember) {
  const headers = createBearerHeader(token);
  const response = await request.get(`${API_URL}/account/posts`, { headers });
  return PostPage.parse(await response.json()).items;
}

test("a photo over both upload limits is compressed and accepted", async ({ page, request }) => {
  const member = await createMember(request);
  await storeSession(page, member);
  await page.goto("/publish?kind=finished");

  await pickLibraryPhoto(page, await createNoisePhoto(2400, 2400));
  await page.getByLabel("Title").fill("Coaster");
  await expect(page.getByRole("img", { name: "Your photo" })).toBeVisible();
  await getButton(page, "Submit for review").click();

  await expect(getText(page, "Pending review")).toBeVisible({ timeout: 60_000 });
  const [post] = await listOwnPosts(request, member);
  expect(post).toMatchObject({ kind: "finished", title: "Coaster", state: "pending" });
  expect(post.imageWidth).toBeLessThanOrEqual(MAX_UPLOAD_EDGE);
});

test("Retry after a lost response keeps the form and posts once", async ({ page, request }) => {
  const member = await createMember(request);
  await seedPatterns(page, [pattern]);
  await storeSession(page, member);
  await page.goto(`/publish?patternId=${pattern.id}`);
  await page.getByLabel("Title").fill("Autumn toadstool");
  await getButton(page, "Scenery").click();
  await page.route(`${API_URL}/posts`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await getButton(page, "Submit for review").click();
  await getButton(page, "Retry").click();

  await expect(getText(page, "Pending review")).toBeVisible();
  expect(await listOwnPosts(request, member)).toMatchObject([
    { title: "Autumn toadstool", category: "scenery" },
  ]);
});

test("the 21st post of a day explains the limit", async ({ page, request }) => {
  const member = await createMember(request);
  const headers = createBearerHeader(member.token);
  for (let index = 0; index < MAX_DAILY_POSTS; index++) {
    const { id } = await publishPattern(request, member, { title: "Filler" });
    await request.delete(`${API_URL}/posts/${id}`, { headers });
  }
  await seedPatterns(page, [pattern]);
  await storeSession(page, member);
  await page.goto(`/publish?patternId=${pattern.id}`);

  await getButton(page, "Scenery").click();
  await getButton(page, "Submit for review").click();

  await expect(getText(page, DAILY_LIMIT_MESSAGE)).toBeVisible();
});

test("a guest who dismisses the sheet leaves Publish", async ({ page }) => {
  await page.goto("/publish");
  await expect(getText(page, "Sign in to publish")).toBeVisible();

  await getButton(page, "Close").click();

  await expect(getText(page, "No patterns yet")).toBeVisible();
});

test("leaving with a typed title asks first", async ({ page, request }) => {
  await storeSession(page, await createMember(request));
  await page.goto("/publish?kind=finished");
  await page.getByLabel("Title").fill("Coaster");

  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();

  await expect(page.getByLabel("Title")).toHaveValue("Coaster");
});

test("a rejection and its reason show up live", async ({ page, request, moderator }) => {
  const member = await createMember(request);
  const { title } = await publishPattern(request, member, { title: createTitle("Cat") });
  await storeSession(page, member);
  await page.goto("/account/posts");
  await expect(getText(page, "Pending review")).toBeVisible();

  await moderator.goto(QUEUE_URL);
  await decideWithReason(moderator, title, "Reject", "The picture is blank.");

  await expect(getText(page, "Rejected")).toBeVisible();
  await expect(getText(page, "The picture is blank.")).toBeVisible();
});
