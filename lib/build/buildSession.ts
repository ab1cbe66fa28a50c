import { z } from "zod";

import { MAX_BOARD_SIDE, MIN_BOARD_SIDE } from "@/constants/limits";
import { findColorByCode } from "@/lib/palette/palette";
import { patternSideSchema } from "@/lib/pattern/pattern";

import type { Placements } from "./placements";

const boardSideSchema = z.int().min(MIN_BOARD_SIDE).max(MAX_BOARD_SIDE);
const offsetSchema = z.int().min(0).max(MAX_BOARD_SIDE);

/** Every field of a session except its placements. */
export const buildSessionFieldsSchema = z.object({
  id: z.uuid(),
  patternId: z.uuid(),
  /** The size and the revision of the pattern that the placements were last checked against. */
  patternSize: z.object({ width: patternSideSchema, height: patternSideSchema }),
  patternUpdatedAt: z.iso.datetime({ precision: 3 }),
  boardId: z.string().optional(),
  mode: z.enum(["board", "manual"]),
  state: z.enum(["idle", "connecting", "active", "paused", "done"]),
  stepSize: z.enum(["bead", "row", "color"]),
  isMirrored: z.boolean(),
  /** The pegs of the board or pegboard. With null, the whole pattern is one section. */
  boardSize: z.object({ width: boardSideSchema, height: boardSideSchema }).nullable(),
  /** The cell at which a full-size section starts. */
  sectionOffset: z.object({ column: offsetSchema, row: offsetSchema }),
  sectionIndex: z.int().min(0),
  /** The codes of the current section, in build order. */
  colorOrder: z.array(z.string().refine((code) => findColorByCode(code) !== undefined)),
  /** An index into `colorOrder`. */
  currentColorIndex: z.int().min(0),
  updatedAt: z.iso.datetime({ precision: 3 }),
});

export type BuildSession = z.infer<typeof buildSessionFieldsSchema> & { placements: Placements };

export type BuildMode = BuildSession["mode"];
export type StepSize = BuildSession["stepSize"];

export type BuildProgress = { placedCount: number; totalCount: number };
