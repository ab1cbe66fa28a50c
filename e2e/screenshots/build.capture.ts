import { test } from "@playwright/test";

import { getPatternDirectory } from "@/lib/storage/patternPaths";
import { createArtGrid, createPattern } from "@/test/createPattern";
import { SAMPLE_ART } from "@/test/sampleArt";

import {
  captureScreenshot,
  getButton,
  getText,
  seedFiles,
  seedPatterns,
  setDiskFull,
} from "../support/app";
import {
  choosePegboard,
  chooseStepSize,
  closeSheet,
  connectBoard,
  openBuild,
  openSimulatorPanel,
  pressRepeatedly,
  selectFault,
  togglePower,
} from "../support/build";

const toadstool = createPattern({ name: "Toadstool", ...SAMPLE_ART.Toadstool });

function createEnlargedPattern(scale: number) {
  const [width, height] = [toadstool.width * scale, toadstool.height * scale];
  const cells = Uint16Array.from({ length: width * height }, (_, index) => {
    const [column, row] = [index % width, index / width].map((value) => Math.floor(value / scale));
    return toadstool.cells[row * toadstool.width + column];
  });
  const name = "A very long name for a very large toadstool, sixty letters.";
  return createPattern({ name, width, height, cells });
}

test("manual mode", async ({ page }) => {
  await openBuild(page, toadstool);
  await captureScreenshot(page, "build-start");
  await getButton(page, "Manual mode").click();
  await pressRepeatedly(page, "Next", 4);
  await captureScreenshot(page, "build-manual");
  await getButton(page, "Zoom to this step").click();
  await captureScreenshot(page, "build-manual-zoomed");
  await getButton(page, "Fit to screen").click();
  await getButton(page, /Choose a color/).click();
  await captureScreenshot(page, "build-colors");
  await closeSheet(page);
  await setDiskFull(page, true);
  await chooseStepSize(page, "Color");
  await captureScreenshot(page, "build-save-failed");
  await setDiskFull(page, false);
  await getButton(page, "Retry").click();
  await getButton(page, "Retry").waitFor({ state: "hidden" });
  await page.reload();
  await getText(page, "Pick up where you left off").waitFor();
  await captureScreenshot(page, "build-resume");
  await getButton(page, "Manual mode").click();
  while (!(await getText(page, "Finished!").isVisible())) await getButton(page, "Next").click();
  await captureScreenshot(page, "build-finished");
  await getButton(page, /Build it again/).click();
  await captureScreenshot(page, "build-start-over");
});

test("black and white beads", async ({ page }) => {
  const rows = Array.from({ length: 24 }, (_, row) =>
    "kkkwwwkk".repeat(4).slice(row % 8, (row % 8) + 24),
  );
  await openBuild(
    page,
    createPattern({ name: "Zebra", ...createArtGrid(rows, { k: "H7", w: "H2" }) }),
  );
  await getButton(page, "Manual mode").click();
  await pressRepeatedly(page, "Next", 8);
  await captureScreenshot(page, "build-black");
  await getButton(page, "Skip color").click();
  await pressRepeatedly(page, "Next", 4);
  await captureScreenshot(page, "build-white");
});

test("sections", async ({ page }) => {
  await openBuild(page, createEnlargedPattern(4));
  await getButton(page, /Pegboard/).click();
  await captureScreenshot(page, "build-pegboard");
  await closeSheet(page);
  await choosePegboard(page, "29 × 29");
  await getButton(page, "Manual mode").click();
  await captureScreenshot(page, "build-sections");
  await getButton(page, /Section 3/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, "build-sections-list");
  await getButton(page, "Start section 1").click();
  await pressRepeatedly(page, "Next", 9);
  await captureScreenshot(page, "build-section-step");
  await chooseStepSize(page, "Color");
  while (await getButton(page, "Next").isVisible()) await getButton(page, "Next").click();
  await captureScreenshot(page, "build-section-done");
});

test("large pattern", async ({ page }) => {
  await openBuild(
    page,
    createEnlargedPattern(Math.floor(200 / Math.max(toadstool.width, toadstool.height))),
  );
  await getButton(page, "Manual mode").click();
  await pressRepeatedly(page, "Next", 20);
  await captureScreenshot(page, "build-large");
});

test("board", async ({ page }) => {
  await openBuild(page, toadstool);
  await getButton(page, "Connect a board").click();
  await getText(page, "Tap to connect").waitFor();
  await captureScreenshot(page, "build-scan");
  await closeSheet(page);
  await connectBoard(page);
  await pressRepeatedly(page, "Next", 20);
  await captureScreenshot(page, "build-board-simulator");
  await getButton(page, "Build options").click();
  await captureScreenshot(page, "build-options");
  await closeSheet(page);
  await togglePower(page);
  await getButton(page, "Hide the simulator").click();
  await captureScreenshot(page, "build-reconnecting");
  await getButton(page, "Reconnect").waitFor();
  await captureScreenshot(page, "build-paused");
});

test("board problems", async ({ page }) => {
  await openBuild(page, toadstool);
  await openSimulatorPanel(page);
  for (const fault of ["bluetooth_off", "permission_denied"] as const) {
    await selectFault(page, fault);
    await getButton(page, "Connect a board").click();
    await captureScreenshot(page, `build-${fault}`);
    await closeSheet(page);
  }
  await selectFault(page, "unsupported_version");
  await getButton(page, "Connect a board").click();
  await getButton(page, /Simulated board/).click();
  await captureScreenshot(page, "build-unsupported_version");
  await closeSheet(page);
  await togglePower(page);
  await getButton(page, "Connect a board").click();
  await captureScreenshot(page, "build-scanning");
  await getText(page, "No board found").waitFor();
  await captureScreenshot(page, "build-no-board");
});

test("nothing to open", async ({ page }) => {
  const emptyPattern = createPattern();
  await seedPatterns(page, [emptyPattern, toadstool]);
  await seedFiles(page, { [`${getPatternDirectory(toadstool.id)}/build/session.json`]: "{" });
  await page.goto(`/pattern/${emptyPattern.id}/build`);
  await getText(page, "Nothing to build yet").waitFor();
  await captureScreenshot(page, "build-empty");
  await page.goto(`/pattern/${toadstool.id}/build`);
  await getText(page, "Couldn't open your progress").waitFor();
  await captureScreenshot(page, "build-unreadable");
});
