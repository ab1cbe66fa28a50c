/** Writes the icon and splash images: a P of beads on a pegboard, with its next peg lit. */
import sharp from "sharp";

import { colors } from "@/constants/theme";

const ROWS = ["gggo.", "g...r", "g...p", "gggb.", "g....", "*...."];
const BEAD_COLORS: Record<string, string> = {
  g: "#e9c25a",
  o: "#fe8b4c",
  r: "#fd4d6a",
  p: "#ac7bde",
  b: "#41ccff",
};

function drawPeg(letter: string, x: number, y: number): string {
  const center = `cx="${x}" cy="${y}"`;
  if (letter === ".") return `<circle ${center} r="0.1" fill="${colors.selected}"/>`;
  if (letter === "*") {
    return `<circle ${center} r="1" fill="url(#glow)"/><circle ${center} r="0.27" fill="#fffbe8"/>`;
  }
  return `<circle ${center} r="0.315" fill="none" stroke="${BEAD_COLORS[letter]}" stroke-width="0.3"/>`;
}

/** `pegSpan` is the image's edge in pegs. */
function drawIcon(pegSpan: number): Buffer {
  const pegs = ROWS.flatMap((letters, row) =>
    Array.from(letters, (letter, column) => drawPeg(letter, column - 2, row - 2.5)),
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${-pegSpan / 2} ${-pegSpan / 2} ${pegSpan} ${pegSpan}">
      <radialGradient id="glow"><stop stop-color="#ffd66b"/><stop offset="1" stop-color="#ffd66b" stop-opacity="0"/></radialGradient>
      ${pegs.join("")}
    </svg>`,
  );
}

void Promise.all([
  sharp(drawIcon(8.4)).flatten({ background: colors.background }).toFile("assets/images/icon.png"),
  // Android masks the adaptive icon and the splash image to a circle of two thirds of their edge.
  sharp(drawIcon(12.5)).toFile("assets/images/adaptive-icon.png"),
  sharp(drawIcon(8.4)).toFile("assets/images/splash.png"),
]);
