import { PDFDocument } from "@cantoo/pdf-lib";
import { expect, test } from "@playwright/test";

import { getColorByCode } from "@/lib/palette/palette";
import { countBeads } from "@/lib/pattern/countBeads";
import { drawChart } from "@/test/charts/drawChart";
import { createArtGrid } from "@/test/createPattern";
import { createBeadCounts } from "@/test/createStock";

import { getButton, getText, readStoredPatterns } from "./support/app";
import { chooseStepSize, pressRepeatedly, waitForStoredPlacedCount } from "./support/build";
import { locateCells, tapPoint } from "./support/canvas";
import { openTab } from "./support/community";
import { chooseMenuItem, waitForSheetToClose } from "./support/editor";
import { captureSharedFile, pickFile } from "./support/files";
import { encodePng, getReviewCanvas, pickCode, savePattern, scanFile } from "./support/scan";
import { readStoredQuantities } from "./support/stock";

const SIDE = 100;
/** 2,500 beads of each color, in blocks of 10 × 10. The smallest kit lacks F2. */
const CHART = createArtGrid(
  Array.from({ length: SIDE }, (_, row) =>
    Array.from(
      { length: SIDE },
      (_, column) => "abcd"[(Math.floor(column / 10) + 2 * Math.floor(row / 10)) % 4],
    ).join(""),
  ),
  { a: "A4", b: "B5", c: "H7", d: "F2" },
);

test("a new user goes from a kit and a chart to a post and a restored backup", async ({
  page,
  browser,
}) => {
  test.slow();
  await test.step("add a kit", async () => {
    await page.goto("/");
    await openTab(page, "Stock");
    await getButton(page, "Add beads").click();
    await getButton(page, /^Add a kit/).click();
    await page.getByLabel("Beads of each color").fill("3000");
    await getButton(page, "Add to stock").click();
    await expect(getText(page, "24 of 291 colors · 72,000 beads")).toBeVisible();
  });

  await test.step("scan a chart and correct a cell", async () => {
    await openTab(page, "Patterns");
    await getButton(page, "Scan").click();
    await scanFile(page, await encodePng(await drawChart(CHART, { cellSize: 20 })));
    const getPoint = await locateCells(getReviewCanvas(page), CHART);
    await tapPoint(page, getPoint(45, 45));
    await pickCode(page, "B5");
    const expectedCells = CHART.cells.with(45 * SIDE + 45, getColorByCode("B5").sortIndex);
    expect((await savePattern(page)).cells).toEqual(expectedCells);
  });

  await test.step("substitute the short color", async () => {
    await getButton(page, "Bead count").click();
    await getButton(page, "F2: need 2,500, in stock 0, short 2,500").click();
    await getButton(page, "Use F5").click();
    await waitForSheetToClose(page);
    await expect(getText(page, "Ready to build")).toBeVisible();
    await getButton(page, "Back").click();
  });

  await test.step("export the PDF", async () => {
    await chooseMenuItem(page, "Export or print");
    await page.getByRole("radio", { name: "PDF to print" }).click();
    const { content } = await captureSharedFile(page, getButton(page, "Print or share PDF"));
    expect((await PDFDocument.load(content)).getPageCount()).toBe(5);
    await getButton(page, "Back").click();
  });

  await test.step("build it, with a restart halfway", async () => {
    await getButton(page, "Build").click();
    await getButton(page, "Manual mode").click();
    await chooseStepSize(page, "Color");
    await pressRepeatedly(page, "Next", 2);
    await waitForStoredPlacedCount(page, 5001);

    await page.goto("/");
    await getButton(page, /^Scan \d.*50% built/).click();
    await getButton(page, "Build").click();
    await getButton(page, "Manual mode").click();
    await pressRepeatedly(page, "Next", 2);
    await expect(getText(page, "Finished!")).toBeVisible();
  });

  await test.step("subtract the stock", async () => {
    await getButton(page, /^Subtract from stock/).click();
    await getButton(page, "Subtract 10,000 beads").click();
    await waitForSheetToClose(page);
    expect(await readStoredQuantities(page)).toMatchObject({ A4: 501, B5: 499, F5: 500, H7: 500 });
    await getButton(page, "Back").click();
  });

  await test.step("publish", async () => {
    await chooseMenuItem(page, "Publish");
    await getButton(page, "Continue as a new member").click();
    await waitForSheetToClose(page);
    await getButton(page, "Games").click();
    await getButton(page, "Submit for review").click();
    await expect(getText(page, "Pending review")).toBeVisible();
    await getButton(page, "Done").click();
    await getButton(page, "More").waitFor();
    await getButton(page, "Back").click();
  });

  const backup = await test.step("back up", async () => {
    await openTab(page, "Me");
    await getButton(page, "Back up and restore").click();
    return captureSharedFile(page, getButton(page, "Save a backup"));
  });

  await test.step("restore on another phone", async () => {
    const otherPhone = await browser.newPage();
    await otherPhone.goto("/");
    await openTab(otherPhone, "Me");
    await getButton(otherPhone, "Back up and restore").click();
    await pickFile(otherPhone, "Restore from a backup", backup.name, backup.content);
    await getButton(otherPhone, "Restore").click();
    await getButton(otherPhone, "Go to Patterns").click();

    await expect(getButton(otherPhone, /^Scan \d/)).toContainText("Built");
    const patterns = await readStoredPatterns(otherPhone);
    expect(patterns).toEqual(await readStoredPatterns(page));
    expect(countBeads(patterns[0].cells)).toEqual(
      createBeadCounts({ B5: 2501, F5: 2500, H7: 2500, A4: 2499 }),
    );
    expect(await readStoredQuantities(otherPhone)).toEqual(await readStoredQuantities(page));
    await otherPhone.close();
  });
});
