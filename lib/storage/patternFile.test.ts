import { EMPTY_CELL } from "@/lib/pattern/grid";
import { createPattern } from "@/test/createPattern";

import { encodeCells, parsePattern, serializePattern } from "./patternFile";

/** As version 1 wrote it: A1, then ZG8, then 23 empty cells. */
const VERSION_1_FILE = {
  formatVersion: 1,
  data: {
    id: "5b0c1f0e-6f0a-4c0b-9a57-3f6c1d2e4a10",
    name: "Two beads",
    width: 5,
    height: 5,
    cells: "AAAiAf////////////////////////////////////////////////////////////8=",
    source: "canvas",
    createdAt: "2027-01-10T12:00:00.000Z",
    updatedAt: "2027-01-10T12:30:00.000Z",
  },
};

test("a version 1 file opens whole", () => {
  expect(parsePattern(JSON.stringify(VERSION_1_FILE))).toEqual({
    ...VERSION_1_FILE.data,
    cells: Uint16Array.of(0, 290, ...Array(23).fill(EMPTY_CELL)),
  });
});

test("a pattern is written as version 1 wrote it", () => {
  const text = JSON.stringify(VERSION_1_FILE);
  expect(serializePattern(parsePattern(text))).toBe(text);
});

test("a cell that could not be read back is refused", () => {
  const pattern = createPattern({ cells: new Uint16Array(25).fill(291) });
  expect(() => serializePattern(pattern)).toThrow("outside the palette");
});

test("a file from a newer release is told apart from a corrupt one", () => {
  const text = JSON.stringify({ ...VERSION_1_FILE, formatVersion: 2 });
  expect(() => parsePattern(text)).toThrow("newer_version");
});

test.each([
  ["too few cells", encodeCells(new Uint16Array(24))],
  ["an index outside the palette", encodeCells(new Uint16Array(25).fill(291))],
  ["truncated base64", "AAAiA"],
  ["a character outside base64", VERSION_1_FILE.data.cells.replace("A", "?")],
])("a file with %s is corrupt", (_description, cells) => {
  const text = JSON.stringify({ ...VERSION_1_FILE, data: { ...VERSION_1_FILE.data, cells } });
  expect(() => parsePattern(text)).toThrow("corrupt");
});
