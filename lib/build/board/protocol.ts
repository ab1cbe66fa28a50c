/** The app's side of `docs/board-protocol.md`. */
import { MIN_BOARD_SIDE } from "@/constants/limits";
import type { Rgb } from "@/lib/color/rgb";
import type { GridSize } from "@/lib/pattern/grid";

import { BoardError } from "./boardTransport";

export const PROTOCOL_VERSION = 1;

export const BOARD_UUIDS = {
  service: "7c1e0001-5b3a-4f6d-9e42-a8d0c6b1f291",
  info: "7c1e0002-5b3a-4f6d-9e42-a8d0c6b1f291",
  command: "7c1e0003-5b3a-4f6d-9e42-a8d0c6b1f291",
  event: "7c1e0004-5b3a-4f6d-9e42-a8d0c6b1f291",
} as const;

export const MIN_MTU = 23;
export const MAX_MTU = 517;

export const OPCODES = { clear: 0x01, showCells: 0x02, addCells: 0x03, brightness: 0x04 } as const;
export const EVENT_TYPES = { acknowledgement: 0x81, button: 0x82 } as const;
export const BUTTON_CODES = { next: 0x01, back: 0x02 } as const;
export const STATUS_CODES = { ok: 0, unknownOpcode: 1, invalidLength: 2, outOfRange: 3 } as const;

/** The opcode, the sequence number, the color and the first peg index. */
export const CELLS_HEADER_LENGTH = 7;

const ATT_HEADER_LENGTH = 3;
const MAX_ATTRIBUTE_LENGTH = 512;

export type BoardButton = keyof typeof BUTTON_CODES;

export type BoardCommand =
  | { type: "clear" }
  | { type: "showCells" | "addCells"; color: Rgb; firstPegIndex: number; bitmap: Uint8Array }
  | { type: "brightness"; level: number };

export type BoardEvent =
  | { type: "acknowledgement"; sequence: number; status: number }
  | { type: "button"; button: BoardButton };

/** The LEDs that are on. `pegIndexes` are row-major on the board, in ascending order. */
export type BoardFrame = { color: Rgb; pegIndexes: Uint16Array };

export function getMaxWriteLength(mtu: number): number {
  return Math.min(Math.max(mtu, MIN_MTU) - ATT_HEADER_LENGTH, MAX_ATTRIBUTE_LENGTH);
}

export function encodeCommand(command: BoardCommand, sequence: number): Uint8Array {
  const opcode = OPCODES[command.type];
  if (command.type === "clear") return Uint8Array.of(opcode, sequence);
  if (command.type === "brightness") return Uint8Array.of(opcode, sequence, command.level);
  const { color, firstPegIndex, bitmap } = command;
  const bytes = new Uint8Array(CELLS_HEADER_LENGTH + bitmap.length);
  bytes.set([opcode, sequence, color.red, color.green, color.blue]);
  new DataView(bytes.buffer).setUint16(5, firstPegIndex, true);
  bytes.set(bitmap, CELLS_HEADER_LENGTH);
  return bytes;
}

/** The commands that replace what the board shows with `frame`, each short enough for one write. */
export function splitFrame({ color, pegIndexes }: BoardFrame, mtu: number): BoardCommand[] {
  const pegCount = pegIndexes.length;
  if (pegCount === 0) return [{ type: "clear" }];
  const maxBitmapLength = getMaxWriteLength(mtu) - CELLS_HEADER_LENGTH;
  const commands: BoardCommand[] = [];
  let index = 0;
  while (index < pegCount) {
    const firstPegIndex = pegIndexes[index];
    const endPegIndex = firstPegIndex + maxBitmapLength * 8;
    const bitmap = new Uint8Array(maxBitmapLength);
    let bitIndex = 0;
    for (; index < pegCount && pegIndexes[index] < endPegIndex; index++) {
      bitIndex = pegIndexes[index] - firstPegIndex;
      bitmap[bitIndex >> 3] |= 1 << (bitIndex & 7);
    }
    const type = commands.length === 0 ? "showCells" : "addCells";
    commands.push({ type, color, firstPegIndex, bitmap: bitmap.subarray(0, (bitIndex >> 3) + 1) });
  }
  return commands;
}

/** Returns the board's size in pegs, or throws `BoardError`. */
export function decodeInfo(bytes: Uint8Array): GridSize {
  const [version, width, height] = bytes;
  // Another version may define any layout after the first byte.
  if (bytes.length > 0 && version !== PROTOCOL_VERSION) throw new BoardError("unsupported_version");
  if (bytes.length !== 3 || width < MIN_BOARD_SIDE || height < MIN_BOARD_SIDE) {
    throw new BoardError("malformed_reply");
  }
  return { width, height };
}

/** Throws `BoardError` unless `bytes` are a valid event. */
export function decodeEvent(bytes: Uint8Array): BoardEvent {
  if (bytes[0] === EVENT_TYPES.acknowledgement && bytes.length === 3) {
    return { type: "acknowledgement", sequence: bytes[1], status: bytes[2] };
  }
  if (bytes[0] === EVENT_TYPES.button && bytes.length === 2) {
    if (bytes[1] === BUTTON_CODES.next) return { type: "button", button: "next" };
    if (bytes[1] === BUTTON_CODES.back) return { type: "button", button: "back" };
  }
  throw new BoardError("malformed_reply");
}
