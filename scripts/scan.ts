/**
 * Runs the app's recognition on an image file and prints one line of JSON:
 * `npm run --silent scan -- IMAGE [--corners x1,y1,x2,y2,x3,y3,x4,y4]`.
 *
 * The corners run clockwise from the top left, in the pixels of the upright image.
 */
import path from "node:path";
import { parseArgs } from "node:util";

import type { Corners } from "@/lib/image/rgbaImage";

import { UnreadableImageError } from "./scanning/decodeRegion";
import { scanFile } from "./scanning/scanFile";

const USAGE = "usage: npm run scan -- IMAGE [--corners x1,y1,x2,y2,x3,y3,x4,y4]";

function exitWithUsage(problem: string): never {
  console.error(`${problem}\n${USAGE}`);
  process.exit(2);
}

function parseCorners(text: string): Corners {
  const numbers = text.split(",").map((part) => (part.trim() === "" ? NaN : Number(part)));
  if (numbers.length !== 8 || !numbers.every(Number.isFinite)) {
    exitWithUsage(`--corners needs 8 numbers, but got "${text}"`);
  }
  return [0, 2, 4, 6].map((index) => ({ x: numbers[index], y: numbers[index + 1] })) as Corners;
}

function parseArguments(): { file: string; corners?: Corners } {
  // Strict parsing refuses a value that starts with a dash, such as a negative first coordinate.
  const { values, positionals } = parseArgs({
    options: { corners: { type: "string" } },
    strict: false,
  });
  const { corners, ...unknownOptions } = values;
  const [unknownOption] = Object.keys(unknownOptions);
  if (unknownOption) exitWithUsage(`unknown option "${unknownOption}"`);
  if (positionals.length !== 1) exitWithUsage(`expected 1 IMAGE, but got ${positionals.length}`);
  return {
    // npm runs a script in the project's root, and names the caller's directory in INIT_CWD.
    file: path.resolve(process.env.INIT_CWD ?? "", positionals[0]),
    corners: corners === undefined ? undefined : parseCorners(String(corners)),
  };
}

function reportFailure(code: string): void {
  console.log(JSON.stringify({ error: code }));
  process.exitCode = 1;
}

async function runScan(): Promise<void> {
  const { file, corners } = parseArguments();
  try {
    const outcome = await scanFile(file, corners);
    if ("error" in outcome) return reportFailure(outcome.error);
    const { width, height, cells, lowConfidenceIndexes, elapsedMs } = outcome;
    console.log(JSON.stringify({ width, height, cells, lowConfidenceIndexes, elapsedMs }));
  } catch (error) {
    if (!(error instanceof UnreadableImageError)) throw error;
    reportFailure("image_unreadable");
  }
}

void runScan();
