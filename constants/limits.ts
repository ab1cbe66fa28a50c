/** Cells on a side of a pattern. */
export const MIN_PATTERN_SIDE = 5;
export const MAX_PATTERN_SIDE = 200;

/** Characters in a pattern's name or a post's title. */
export const MAX_NAME_LENGTH = 60;

/** Edits that the editor can undo. */
export const MAX_UNDO_STEPS = 100;

/** Pegs on a side of the common pegboards. */
export const BOARD_SIDES = [29, 52, 78, 104] as const;

/** A scanned cell with a lower confidence is outlined in Review. */
export const LOW_CONFIDENCE_THRESHOLD = 0.6;

/** Pixels on the long edge of an image given to recognition: 20 px a cell at 200 × 200. */
export const MAX_SCAN_IMAGE_EDGE = 4096;

/** Beads of one color in stock. */
export const MAX_STOCK_QUANTITY = 9_999_999;

/** Beads in a shop's bag, until the user enters another size. */
export const DEFAULT_BAG_SIZE = 1000;
export const MAX_BAG_SIZE = 100_000;

/** Pegs on a side of any board. The board protocol holds a side in one byte. */
export const MIN_BOARD_SIDE = 5;
export const MAX_BOARD_SIDE = 255;

/** Bytes in an imported bead list, or characters in a pasted one. */
export const MAX_STOCK_LIST_SIZE = 200_000;

/** Pixels on the long edge of a decoded photo. A 48 MP one then takes 113 MB, not 195 MB. */
export const MAX_PHOTO_EDGE = 6144;

/** A backup stays within the plain ZIP format: under 2^32 bytes and 2^16 entries. */
export const MAX_BACKUP_BYTES = 4_000_000_000;
export const MAX_BACKUP_PATTERN_COUNT = 20_000;

/** A request that takes longer counts as failed. An upload gets more time. */
export const REQUEST_TIMEOUT_MS = 15_000;
export const UPLOAD_TIMEOUT_MS = 60_000;

/** An uploaded image's long edge in pixels, and its size. */
export const MAX_UPLOAD_EDGE = 2048;
export const MAX_UPLOAD_BYTES = 1_500_000;

/** Posts that a member can publish in 24 hours. The server enforces it. */
export const MAX_DAILY_POSTS = 20;
