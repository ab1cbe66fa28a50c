import { expect, type Page } from "@playwright/test";

import type { SimulatedFault } from "@/dev/board/boardSimulator";
import type { Pattern } from "@/lib/pattern/pattern";

import { getButton, getText, readStoredTexts, seedPatterns } from "./app";

export async function openBuild(page: Page, pattern: Pattern) {
  await seedPatterns(page, [pattern]);
  await page.goto(`/pattern/${pattern.id}/build`);
  await getText(page, "Ready to build").waitFor();
}

export async function connectBoard(page: Page) {
  await getButton(page, "Connect a board").click();
  await getButton(page, /Simulated board/).click();
  await getButton(page, "Build options").waitFor();
  await expect(getButton(page, "Close")).toBeHidden();
}

export async function closeSheet(page: Page) {
  await getButton(page, "Close").click();
  await expect(getButton(page, "Close")).toBeHidden();
}

export async function pressRepeatedly(page: Page, buttonName: string, pressCount: number) {
  await getButton(page, buttonName).click();
  for (let count = 1; count < pressCount; count++) {
    await getButton(page, buttonName).click({ force: true });
  }
}

export async function chooseStepSize(page: Page, label: "Bead" | "Row" | "Color") {
  await getButton(page, "Build options").click();
  await page.getByRole("radio", { name: label, exact: true }).click();
  await closeSheet(page);
}

export async function choosePegboard(page: Page, size: string) {
  await getButton(page, /Pegboard/).click();
  await getButton(page, new RegExp(size)).click();
  await expect(getButton(page, "Close")).toBeHidden();
}

export function togglePower(page: Page) {
  return page.getByRole("switch", { name: "Board power" }).click();
}

/** The simulator's panel must be open. */
export async function selectFault(page: Page, fault: SimulatedFault) {
  while (!(await getText(page, `Fault: ${fault}`).isVisible())) {
    await getButton(page, "Next simulated fault").click();
  }
}

/** The panel opens at the first search for boards. */
export async function openSimulatorPanel(page: Page) {
  await getButton(page, "Connect a board").click();
  await getButton(page, /Simulated board/).waitFor();
  await closeSheet(page);
}

/** A step is saved in the background, a moment after the screen shows it. */
export async function waitForStoredPlacedCount(page: Page, placedCount: number) {
  await expect
    .poll(async () => (await readStoredTexts(page, "/build/session.json")).join())
    .toContain(`"placedCount":${placedCount}}`);
}
