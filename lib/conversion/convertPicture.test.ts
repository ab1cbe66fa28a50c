import * as fc from "fast-check";
import sharp from "sharp";

import { computeDeltaE2000 } from "@/lib/color/deltaE2000";
import { rankByDistance } from "@/lib/color/rankByDistance";
import { getColorByCode, PALETTE } from "@/lib/palette/palette";
import { countBeads, sumBeadCounts } from "@/lib/pattern/countBeads";
import { EMPTY_CELL, type Grid } from "@/lib/pattern/grid";
import { createConversionOptions } from "@/test/createConversionOptions";
import { createArtGrid } from "@/test/createPattern";
import { createRainbowGrid } from "@/test/createRainbowGrid";
import { decodePicture, drawCartoon, drawPhotoTexture, drawSprite } from "@/test/pictures";
import { SAMPLE_ART } from "@/test/sampleArt";

import { convertPicture } from "./convertPicture";
import { detectPixelArt } from "./detectPixelArt";
import { sampleCellColors } from "./sampleCellColors";

async function convert(file: Buffer | Promise<Buffer>, overrides = {}) {
  return convertPicture(
    await decodePicture(await file),
    createConversionOptions(overrides),
  ) as Grid;
}

function listCodes({ cells }: Grid) {
  return countBeads(cells)
    .map(({ colorIndex }) => PALETTE[colorIndex].code)
    .sort();
}

function createSupplies(quantities: [code: string, quantity: number][]) {
  return quantities.map(([code, quantity]) => {
    const { sortIndex, lab } = getColorByCode(code);
    return { colorIndex: sortIndex, lab, quantity };
  });
}

describe("a cartoon", () => {
  test.each([29, 52, 104])("has no halo colors at width %i", async (side) => {
    const grid = await convert(drawCartoon(), { size: { width: side, height: side } });
    expect(listCodes(grid)).toEqual(["A8", "F2", "H2", "H7"]);
  });

  test("keeps every flat color when the limit is exactly their number", async () => {
    expect(listCodes(await convert(drawCartoon(), { maxColorCount: 4 }))).toEqual([
      "A8",
      "F2",
      "H2",
      "H7",
    ]);
  });

  test("saved as a small JPEG still has only its flat colors", async () => {
    const jpeg = sharp(await drawCartoon("#ffffff", 300))
      .jpeg({ quality: 80 })
      .toBuffer();
    expect(listCodes(await convert(jpeg, { size: { width: 78, height: 78 } }))).toHaveLength(4);
  });

  test("gets empty cells where it is transparent", async () => {
    expect((await convert(drawCartoon("none"))).cells[0]).toBe(EMPTY_CELL);
  });

  test("loses its plain background but keeps the same color inside the outline", async () => {
    const grid = await convert(drawCartoon(), { removesBackground: true });
    expect([grid.cells[0], listCodes(grid)]).toEqual([EMPTY_CELL, ["A8", "F2", "H2", "H7"]]);
  });

  test("keeps an outline that is thinner than a cell closed", async () => {
    const { width, cells } = await convert(drawCartoon(), { removesBackground: true });
    const fillIndex = getColorByCode("A8").sortIndex;
    const exposedFillCells = cells.filter(
      (cell, index) =>
        cell === fillIndex &&
        [-1, 1, -width, width].some((step) => cells[index + step] === EMPTY_CELL),
    );
    expect(exposedFillCells).toHaveLength(0);
  });
});

describe("pixel art", () => {
  async function recover(file: Buffer) {
    const image = await decodePicture(file);
    const pixelArt = detectPixelArt(image)!;
    return convertPicture(image, createConversionOptions({ size: pixelArt, pixelArt }));
  }

  test.each([1, 2, 3, 7.3, 16, 41.7])("is recovered cell for cell at scale %d", async (scale) => {
    for (const grid of Object.values(SAMPLE_ART)) {
      expect(await recover(await drawSprite(grid, scale))).toEqual(grid);
    }
  });

  test("is recovered from a crop that cuts through its outer cells", async () => {
    const grid = SAMPLE_ART.Toadstool;
    const crop = { left: 4, top: 7, width: 21 * 20 - 9, height: 21 * 20 - 10 };
    expect(
      await recover(
        await sharp(await drawSprite(grid, 20))
          .extract(crop)
          .toBuffer(),
      ),
    ).toEqual(grid);
  });

  test("with more edges than are screened is found at its size", async () => {
    const sprite = await drawSprite(createRainbowGrid(150), 5.4);
    expect(detectPixelArt(await decodePicture(sprite))).toMatchObject({ width: 150, height: 150 });
  });

  test("is found in a JPEG", async () => {
    const sprite = sharp(await drawSprite(SAMPLE_ART["Autumn fox"], 19));
    const jpeg = await sprite.flatten({ background: "white" }).jpeg({ quality: 75 }).toBuffer();
    expect(detectPixelArt(await decodePicture(jpeg))).toMatchObject({ width: 21, height: 21 });
  });

  test.each([
    ["a cartoon", drawCartoon],
    ["a photo", () => drawPhotoTexture(1)],
    ["a small photo", () => drawPhotoTexture(1, 120)],
  ])("is not invented in %s", async (_kind, draw) => {
    expect(detectPixelArt(await decodePicture(await draw()))).toBeNull();
  });
});

test("cleaning up replaces a lone bead and removes a detached one", async () => {
  const codes = { a: "A8", b: "C5" };
  const sprite = createArtGrid(["aaa..", "aba.a", "aaa..", ".....", "....."], codes);

  const grid = await convert(drawSprite(sprite, 8), { size: sprite, removesStrayBeads: true });

  expect(grid).toEqual(createArtGrid(["aaa..", "aaa..", "aaa..", ".....", "....."], codes));
});

test("dithering mixes two colors to show one between them", async () => {
  const gray = sharp({ create: { width: 60, height: 60, channels: 3, background: "#777" } })
    .png()
    .toBuffer();
  const supplies = createSupplies([
    ["H3", Infinity],
    ["H5", Infinity],
  ]);
  expect(listCodes(await convert(gray, { supplies, isDithered: true }))).toEqual(["H3", "H5"]);
});

test("a fully transparent picture gives an empty grid", async () => {
  const transparent = sharp({ create: { width: 60, height: 60, channels: 4, background: "#0000" } })
    .png()
    .toBuffer();
  expect(listCodes(await convert(transparent))).toEqual([]);
});

test("too few beads gives the needed and available counts", async () => {
  const supplies = createSupplies([
    ["A8", 300],
    ["H7", 200],
    ["H2", 100],
  ]);
  expect(await convert(drawCartoon(), { supplies, maxColorCount: 2 })).toEqual({
    error: "not_enough_beads",
    neededCount: 841,
    availableCount: 500,
  });
});

test("a photo's cells are on average within 0.1 ΔE of their nearest chosen color", async () => {
  const image = await decodePicture(await drawPhotoTexture(5));
  const size = { width: 104, height: 104 };
  const { cells } = convertPicture(image, createConversionOptions({ size })) as Grid;
  const chosenColors = countBeads(cells).map(({ colorIndex }) => PALETTE[colorIndex]);

  const excesses = sampleCellColors(image, size).colors.map(
    (lab, index) =>
      computeDeltaE2000(lab, PALETTE[cells[index]].lab) -
      rankByDistance(lab, chosenColors)[0].deltaE,
  );

  expect(excesses.reduce((total, excess) => total + excess) / cells.length).toBeLessThan(0.1);
});

describe("with any limited stock", () => {
  const SIDE = 12;
  const optionsArbitrary = fc.record({
    supplies: fc
      .uniqueArray(
        fc.tuple(
          fc.constantFrom(...PALETTE.map(({ code }) => code)),
          fc.integer({ min: 1, max: 80 }),
        ),
        {
          minLength: 6,
          maxLength: 30,
          selector: ([code]) => code,
        },
      )
      .map(createSupplies),
    maxColorCount: fc.integer({ min: 3, max: 12 }),
    isDithered: fc.boolean(),
    removesStrayBeads: fc.boolean(),
  });

  async function assertProperty(check) {
    const image = await decodePicture(await drawPhotoTexture(7, 96));
    await fc.assert(
      fc.property(optionsArbitrary, (options) => {
        const result = convertPicture(
          image,
          createConversionOptions({ ...options, size: { width: SIDE, height: SIDE } }),
        );
        fc.pre(!("error" in result));
        check(countBeads(result.cells), options);
      }),
      { numRuns: 40 },
    );
  }

  test("no color is used beyond its quantity", () =>
    assertProperty((beadCounts, { supplies }) => {
      for (const { colorIndex, count } of beadCounts) {
        expect(count).toBeLessThanOrEqual(
          supplies.find((supply) => supply.colorIndex === colorIndex).quantity,
        );
      }
    }));

  test("the color limit holds", () =>
    assertProperty((beadCounts, { maxColorCount }) =>
      expect(beadCounts.length).toBeLessThanOrEqual(maxColorCount),
    ));

  test("every opaque cell gets a bead", () =>
    assertProperty((beadCounts) => expect(sumBeadCounts(beadCounts)).toBe(SIDE * SIDE)));
});
