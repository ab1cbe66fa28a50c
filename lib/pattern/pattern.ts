import { z } from "zod";

import { MAX_NAME_LENGTH, MAX_PATTERN_SIDE, MIN_PATTERN_SIDE } from "@/constants/limits";

import type { Grid } from "./grid";
import type { SourcePlacement } from "./sourcePlacement";

export const PATTERN_SOURCES = ["scan", "canvas", "imported"] as const;

export type Pattern = Grid & {
  id: string;
  name: string;
  /** A pattern converted from a picture counts as "imported". */
  source: (typeof PATTERN_SOURCES)[number];
  /**
   * The perspective-corrected photo of a scan, whose edges are the grid's edges. The path is
   * relative to the file store, because iOS moves the app's directory on update.
   */
  sourceImagePath?: string;
  /** Where the source image lies once the editor has mirrored, rotated or resized the grid. */
  sourcePlacement?: SourcePlacement;
  remotePostId?: string;
  /** ISO 8601, in UTC. */
  createdAt: string;
  updatedAt: string;
};

export const patternNameSchema = z
  .string()
  .trim()
  .min(1, "Enter a name.")
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

const SIDE_RANGE_MESSAGE = `The allowed range is ${MIN_PATTERN_SIDE}–${MAX_PATTERN_SIDE}.`;

export const patternSideSchema = z
  .number(SIDE_RANGE_MESSAGE)
  .int(SIDE_RANGE_MESSAGE)
  .min(MIN_PATTERN_SIDE, SIDE_RANGE_MESSAGE)
  .max(MAX_PATTERN_SIDE, SIDE_RANGE_MESSAGE);

/** A width or height as typed in a text field. */
const patternSideTextSchema = z
  .string()
  .transform((text) => Number(text.normalize("NFKC")))
  .pipe(patternSideSchema);

export const patternSizeTextSchema = z.object({
  width: patternSideTextSchema,
  height: patternSideTextSchema,
});
