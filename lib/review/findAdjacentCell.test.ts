import { findAdjacentCell } from "./findAdjacentCell";

test.each([
  [undefined, "next", 0],
  [undefined, "previous", 9],
  [0, "next", 4],
  [5, "previous", 4],
  [9, "next", 0],
  [0, "previous", 9],
] as const)("from cell %s the %s outlined cell is %i", (cellIndex, direction, expectedIndex) => {
  expect(findAdjacentCell([0, 4, 9], cellIndex, direction)).toBe(expectedIndex);
});
