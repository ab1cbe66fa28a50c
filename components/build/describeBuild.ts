import type { BoardErrorReason } from "@/lib/build/board/boardTransport";
import type { BuildState } from "@/lib/build/buildState";
import { formatSize } from "@/lib/formatting";
import type { GridSize } from "@/lib/pattern/grid";

export const BOARD_PROBLEMS: Record<BoardErrorReason, { title: string; message: string }> = {
  bluetooth_off: {
    title: "Bluetooth is off",
    message: "Peglight talks to your board over Bluetooth. Turn it on, or follow along on screen.",
  },
  bluetooth_unsupported: {
    title: "No Bluetooth on this phone",
    message: "The board needs Bluetooth Low Energy. You can still follow along on screen.",
  },
  permission_denied: {
    title: "Bluetooth isn't allowed",
    message:
      "Peglight needs your permission to find your board and light its pegs. Allow it in Settings, or follow along on screen.",
  },
  location_off: {
    title: "Location is off",
    message:
      "This version of Android finds Bluetooth boards only while Location is on. Peglight never reads your location.",
  },
  connection_failed: {
    title: "Can't reach the board",
    message: "Check that it's switched on, close by and not connected to another phone.",
  },
  unsupported_version: {
    title: "This board needs another version",
    message: "Its software doesn't match this version of Peglight. Update the app or the board.",
  },
  malformed_reply: {
    title: "The board's reply made no sense",
    message: "Peglight couldn't understand it. Switch the board off and on, then try again.",
  },
  command_rejected: {
    title: "The board couldn't light the pegs",
    message: "Switch the board off and on, then try again.",
  },
};

export function describeSection({ session, sections }: BuildState): string {
  return `Section ${session.sectionIndex + 1} of ${sections.length}`;
}

export function describePegboard(size: GridSize | null): string {
  return size ? formatSize(size) : "Whole pattern";
}

/** Counts from 1: `formatRange(2, 5)` gives "3–7", and `formatRange(2, 1)` gives "3". */
export function formatRange(start: number, length: number): string {
  return length === 1 ? `${start + 1}` : `${start + 1}–${start + length}`;
}
