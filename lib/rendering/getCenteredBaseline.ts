/** Inter's capital height, as a share of the font size. */
const CAP_HEIGHT_RATIO = 0.727;

/** The baseline that centers a line of Inter's capitals and digits on `centerY`. */
export function getCenteredBaseline(centerY: number, fontSize: number): number {
  return centerY + (fontSize * CAP_HEIGHT_RATIO) / 2;
}
