import { expect } from "@playwright/test";

import { createBearerHeader } from "@/lib/api/authorization";

import { API_URL } from "./support/apiServer";
import { getButton, getText } from "./support/app";
import {
  createNoisePhoto,
  createTitle,
  getCard,
  readStoredSession,
  storeSession,
  test,
} from "./support/community";
import { pickLibraryPhoto } from "./support/files";
import { createMember } from "./support/members";
import { approveItem, QUEUE_URL } from "./support/moderator";

test("a revoked token is cleared, the sheet opens, and browsing continues", async ({
  page,
  request,
}) => {
  const member = await createMember(request);
  const headers = createBearerHeader(member.token);
  await request.delete(`${API_URL}/auth/session`, { headers, failOnStatusCode: true });
  await storeSession(page, member);

  await page.goto("/community");

  await expect(getText(page, "Please sign in again")).toBeVisible();
  expect(await readStoredSession(page)).toBeNull();
  await getButton(page, "Close").click();
  await getCard(page, ".*").first().click();
  await expect(getButton(page, "Import to my patterns")).toBeEnabled();
});

test("Sign out revokes the token on the server", async ({ page, request }) => {
  const member = await createMember(request);
  await storeSession(page, member);
  await page.goto("/me");

  await getButton(page, "Sign out").click();
  await getButton(page, "Sign out of Peglight").click();

  await expect(getText(page, "Not signed in")).toBeVisible();
  const headers = createBearerHeader(member.token);
  await expect
    .poll(async () => (await request.get(`${API_URL}/account`, { headers })).status())
    .toBe(401);
});

test("Delete account removes the public profile", async ({ page, request }) => {
  const member = await createMember(request);
  await storeSession(page, member);
  await page.goto("/me");

  await getButton(page, "Delete account").click();
  await getButton(page, "Delete my account").click();

  await expect(getText(page, "Not signed in")).toBeVisible();
  expect((await request.get(`${API_URL}/artists/${member.id}`)).status()).toBe(404);
});

test("a new name and picture are public after review", async ({ page, request, moderator }) => {
  const member = await createMember(request);
  const name = createTitle("Robin");
  await storeSession(page, member);
  await page.goto("/me");
  await getButton(page, /^Crafter/).click();
  await page.getByLabel("Name").fill(name);
  await getButton(page, "Add a picture").click();
  await pickLibraryPhoto(page, await createNoisePhoto(600, 400));
  await expect(getButton(page, "Change picture")).toBeEnabled();
  await getButton(page, "Save").click();
  await expect(getText(page, "Change in review")).toBeVisible();

  await moderator.goto(QUEUE_URL);
  await approveItem(moderator, name);

  const artist = await (await request.get(`${API_URL}/artists/${member.id}`)).json();
  expect(artist).toMatchObject({ displayName: name, avatarUrl: expect.any(String) });
});
