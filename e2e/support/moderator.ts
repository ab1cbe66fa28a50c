import { expect, type Page } from "@playwright/test";

import { API_URL } from "./apiServer";

export const QUEUE_URL = `${API_URL}/moderation`;

/** Signs in through the link that the sample moderator would get by email, and opens the queue. */
export async function signInAsModerator(page: Page, email = "moderator@example.com") {
  await page.goto(`${API_URL}/dev/moderator?${new URLSearchParams({ email })}`);
  await page.getByRole("button", { name: "Sign in" }).click();
  await expect(page.getByText("Live", { exact: true })).toBeVisible();
}

/** Finds a queue item by the post's title or the member's name. */
export function getQueueItem(page: Page, name: string) {
  return page.getByRole("article", { name, exact: true });
}

export async function approveItem(page: Page, name: string) {
  await getQueueItem(page, name).getByRole("button", { name: "Approve" }).click();
  await expect(getQueueItem(page, name)).toHaveCount(0);
}

export async function decideWithReason(
  page: Page,
  name: string,
  action: "Reject" | "Remove" | "Ban",
  reason: string,
) {
  await getQueueItem(page, name).getByRole("button", { name: action }).click();
  const sheet = page.getByRole("dialog");
  await sheet.getByLabel("Reason").fill(reason);
  await sheet.getByRole("button", { name: action }).click();
  await expect(getQueueItem(page, name)).toHaveCount(0);
}
