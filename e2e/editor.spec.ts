import { expect, test, type Page } from "@playwright/test";

import { PALETTE } from "@/lib/palette/palette";
import { createPattern } from "@/test/createPattern";
import { parseLetterGrid } from "@/test/letterGrid";

import { getButton, getText, readStoredPatterns, setDiskFull } from "./support/app";
import { dragThrough, pinchCanvas, playTouchFrames, tapPoint } from "./support/canvas";
import {
  chooseMenuItem,
  expectStoredRows,
  locateEditorCells,
  openEditor,
  waitForSheetToClose,
} from "./support/editor";

/** In these rows "a" is A1, the most used color and so the selected one, and "b" is A2. */
const ROWS = ["aa....", "ab....", "......", "......", "......"];

function openRows(page: Page, rows = ROWS) {
  return openEditor(page, createPattern(parseLetterGrid(rows)));
}

test("acceptance 4: fill with A1, erase a cell and undo leaves 400 cells of A1", async ({
  page,
}) => {
  await page.goto("/");
  await getButton(page, "Draw").click();
  await page.getByLabel("Width").fill("20");
  await page.getByLabel("Height").fill("20");
  await getButton(page, "Create canvas").click();
  const getPoint = await locateEditorCells(page, { width: 20, height: 20 });

  await getButton(page, "All colors").click();
  await getButton(page, "A1, Buttermilk").click();
  await waitForSheetToClose(page);
  await getButton(page, "Fill").click();
  await tapPoint(page, getPoint(10, 10));
  await getButton(page, "Eraser").click();
  await tapPoint(page, getPoint(3, 4));
  await expect(getText(page, "20 × 20 · 399 beads")).toBeVisible();
  await getButton(page, "Undo").click();

  await expect(getText(page, "20 × 20 · 400 beads")).toBeVisible();
  await expectStoredRows(page, Array(20).fill("a".repeat(20)));
});

test("acceptance 5: a width of 250 shows the allowed range", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Draw").click();
  await page.getByLabel("Width").fill("250");
  await getButton(page, "Create canvas").click();

  await expect(getText(page, "The allowed range is 5–200.")).toBeVisible();
  expect(await readStoredPatterns(page)).toEqual([]);
});

test("a board preset sets both sides", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Draw").click();
  await page.getByRole("radio", { name: "52" }).click();
  await getButton(page, "Create canvas").click();

  await expect(getText(page, "52 × 52 · 0 beads")).toBeVisible();
});

test.describe("gestures", () => {
  test("a pattern with beads opens with a tool that never paints", async ({ page }) => {
    const getPoint = await openRows(page);

    await dragThrough(page, [getPoint(0, 3), getPoint(5, 3)]);
    await tapPoint(page, getPoint(1, 1));

    await expect(getText(page, "A2 Ivory · 1 bead")).toBeVisible();
    await expect(getButton(page, "Undo")).toBeDisabled();
  });

  test("a fast drag leaves no gaps and is one undo step", async ({ page }) => {
    const getPoint = await openRows(page);
    await getButton(page, "Pencil").click();

    await dragThrough(page, [getPoint(0, 4), getPoint(5, 4), getPoint(5, 0)]);
    await expectStoredRows(page, ["aa...a", "ab...a", ".....a", ".....a", "aaaaaa"]);

    await getButton(page, "Undo").click();
    await expectStoredRows(page, ROWS);
  });

  test("a second finger takes back the stroke that the first one began", async ({ page }) => {
    const getPoint = await openRows(page);
    await getButton(page, "Pencil").click();

    const [start, moved, second] = [getPoint(0, 3), getPoint(2, 3), getPoint(4, 4)];
    await playTouchFrames(page, [[start], [moved], [moved, second]]);
    await tapPoint(page, getPoint(5, 0));

    await expectStoredRows(page, ["aa...a", ...ROWS.slice(1)]);
  });

  test("two fingers zoom about their midpoint and pan, without a mark", async ({ page }) => {
    const getPoint = await openEditor(page, createPattern({ width: 40, height: 40 }));
    const [from, to] = [getPoint(10, 12), getPoint(20, 20)];

    await pinchCanvas(page, from, 4, to);
    await getButton(page, "Move").click();

    await tapPoint(page, to);
    await expect(getText(page, "Row 13 · Column 11")).toBeVisible();
    // Four cells of the fitted grid are now one cell.
    await tapPoint(page, getPoint(24, 20));
    await expect(getText(page, "Row 13 · Column 12")).toBeVisible();
    await expect(getButton(page, "Undo")).toBeDisabled();
  });
});

test.describe("tools", () => {
  test("the eyedropper picks a color and switches to the pencil", async ({ page }) => {
    const getPoint = await openRows(page);
    await getButton(page, "Eyedropper").click();

    await tapPoint(page, getPoint(1, 1));
    await getText(page, "Tap or drag to place A2").waitFor();
    await tapPoint(page, getPoint(5, 4));

    await expectStoredRows(page, [...ROWS.slice(0, 4), ".....b"]);
  });

  test("the strip scrolls to a picked color among 291", async ({ page }) => {
    const cells = Uint16Array.from({ length: 18 * 18 }, (_, index) => index % PALETTE.length);
    const getPoint = await openEditor(page, createPattern({ width: 18, height: 18, cells }));
    await getButton(page, "Eyedropper").click();

    await tapPoint(page, getPoint(0, 16));

    const { code, name } = PALETTE[16 * 18];
    await expect(getButton(page, `${code} ${name}`)).toBeInViewport();
  });

  test("Replace color changes every bead of the tapped color", async ({ page }) => {
    const getPoint = await openRows(page, ["aa..b.", "ab....", "......", "...b..", "a....."]);
    await getButton(page, "Replace color").click();

    await tapPoint(page, getPoint(1, 1));

    await expectStoredRows(page, ["aa..a.", "aa....", "......", "...a..", "a....."]);
  });

  test("symmetry repeats a stroke on the other side", async ({ page }) => {
    const getPoint = await openRows(page);
    await getButton(page, "Pencil").click();
    await getButton(page, "Symmetry").click();
    await page.getByRole("switch", { name: "Left and right" }).click();
    await getButton(page, "Close").click();
    await waitForSheetToClose(page);

    await dragThrough(page, [getPoint(0, 3), getPoint(1, 4)]);

    await expectStoredRows(page, [...ROWS.slice(0, 3), "a....a", ".a..a."]);
  });
});

test.describe("menu", () => {
  test("a rotation can be undone and redone", async ({ page }) => {
    const rotatedRows = ["...aa", "...ba", ".....", ".....", ".....", "....."];
    await openRows(page);

    await chooseMenuItem(page, "Mirror, rotate or resize", "Rotate clockwise");
    await expectStoredRows(page, rotatedRows);
    await getButton(page, "Undo").click();
    await expectStoredRows(page, ROWS);
    await getButton(page, "Redo").click();
    await expectStoredRows(page, rotatedRows);
  });

  test("Resize says how many beads it cuts off", async ({ page }) => {
    await openRows(page);
    await chooseMenuItem(page, "Mirror, rotate or resize", /^Resize canvas/);

    await page.getByLabel("Width").fill("5");
    await page.getByRole("radio", { name: "Top right" }).click();
    await expect(getText(page, "2 beads will be cut off.")).toBeVisible();
    await getButton(page, "Resize").click();

    await expectStoredRows(page, ["a....", "b....", ".....", ".....", "....."]);
  });

  test("Rename keeps the edits and the undo history", async ({ page }) => {
    const getPoint = await openRows(page);
    await getButton(page, "Eraser").click();
    await tapPoint(page, getPoint(1, 1));

    await chooseMenuItem(page, "Rename");
    await page.getByLabel("Name", { exact: true }).fill("  Café sign ");
    await getButton(page, "Save name").click();
    await expect(page.getByRole("heading", { name: "Café sign" })).toBeVisible();
    await getButton(page, "Undo").click();

    await expectStoredRows(page, ROWS);
    await expect(getButton(page, "Undo")).toBeDisabled();
  });

  test("Duplicate stores a second pattern with the same cells", async ({ page }) => {
    await openRows(page);

    await chooseMenuItem(page, "Duplicate");
    await getButton(page, "Open").click();

    await expect(page.getByRole("heading", { name: "Test pattern copy" })).toBeVisible();
    const [first, second] = await readStoredPatterns(page);
    expect(first.cells).toEqual(second.cells);
  });

  test("Delete returns to the list", async ({ page }) => {
    await openRows(page);

    await chooseMenuItem(page, "Delete", "Delete pattern");

    await expect(getText(page, "No patterns yet")).toBeVisible();
  });
});

test.describe("a full disk", () => {
  test.beforeEach(async ({ page }) => {
    const getPoint = await openRows(page);
    await setDiskFull(page, true);
    await getButton(page, "Pencil").click();
    await tapPoint(page, getPoint(5, 4));
    await getText(page, /^Your latest changes aren't saved/).waitFor();
  });

  test("keeps the edit, and Retry stores it", async ({ page }) => {
    await setDiskFull(page, false);
    await getButton(page, "Retry").click();

    await expectStoredRows(page, [...ROWS.slice(0, 4), ".....a"]);
    await expect(getButton(page, "Retry")).toHaveCount(0);
  });

  test("asks before leaving", async ({ page }) => {
    await getButton(page, "Back").click();
    await getButton(page, "Discard changes").click();

    await expect(getText(page, "1 pattern")).toBeVisible();
    await expectStoredRows(page, ROWS);
  });
});
