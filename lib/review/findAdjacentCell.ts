/** The outlined cell after or before `cellIndex`, wrapping around. Undefined if there is none. */
export function findAdjacentCell(
  outlinedCells: readonly number[],
  cellIndex: number | undefined,
  direction: "next" | "previous",
): number | undefined {
  return direction === "next"
    ? (outlinedCells.find((index) => index > (cellIndex ?? -1)) ?? outlinedCells.at(0))
    : (outlinedCells.findLast((index) => index < (cellIndex ?? 0)) ?? outlinedCells.at(-1));
}
