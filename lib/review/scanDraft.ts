import type { GridSize } from "@/lib/pattern/grid";
import type { MatchMethod, RecognizedChart } from "@/lib/recognition/types";

/** What recognition found. It never changes afterwards. */
export type Scan = GridSize &
  Pick<RecognizedChart, "method" | "matches"> & {
    id: string;
    /** JPEG bytes of the perspective-corrected photo, whose edges are the grid's edges. */
    sourceImage: Uint8Array;
  };

/** One undoable step of Review. Each value is a palette index or `EMPTY_CELL`. */
export type ReviewEdit =
  | { type: "cell"; cellIndex: number; value: number }
  | { type: "color"; previousValue: number; value: number }
  | { type: "method"; method: MatchMethod };

/** A scan that is not yet a pattern, with the user's edits in order. */
export type ScanDraft = { scan: Scan; name: string; edits: ReviewEdit[] };
