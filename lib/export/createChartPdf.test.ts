import { PDFDocument } from "@cantoo/pdf-lib";

import { drawCartoon } from "@/test/pictures";
import { SAMPLE_ART } from "@/test/sampleArt";

import { createChartPdf } from "./createChartPdf";

async function createPdf(name: string) {
  const titlePng = await drawCartoon("none", 16);
  const renderTitle = jest.fn(() => titlePng);
  const options = { paper: "letter", boardSide: 29, isMirrored: false } as const;
  const bytes = await createChartPdf(name, SAMPLE_ART.Toadstool, options, renderTitle);
  return { document: await PDFDocument.load(bytes), renderTitle };
}

test.each(["Café (big) \\ <b>&", ") Tj ET /JavaScript (", "小猫 🦊"])(
  "the name %j stays text",
  async (name) => {
    expect((await createPdf(name)).document.getTitle()).toBe(name);
  },
);

test("a name outside the built-in font is drawn with the phone's fonts", async () => {
  expect((await createPdf("小猫")).renderTitle).toHaveBeenCalledWith("小猫", expect.anything());
});

test("pages have the chosen paper's size", async () => {
  const pageSizes = (await createPdf("Fox")).document.getPages().map((page) => page.getSize());
  expect(pageSizes).toEqual(Array(2).fill({ width: 612, height: 792 }));
});
