/** The board's side of `docs/board-protocol.md`: it decodes commands and sets the LEDs. */
import { CELLS_HEADER_LENGTH, OPCODES, STATUS_CODES } from "@/lib/build/board/protocol";

export type LedState = {
  /** The color of each lit LED as `#rrggbb`, by peg index. */
  colors: Map<number, string>;
  brightness: number;
};

export function createLedState(): LedState {
  return { colors: new Map(), brightness: 128 };
}

function decodePegIndexes(bytes: Uint8Array): number[] {
  const firstPegIndex = bytes[5] | (bytes[6] << 8);
  const bitmap = bytes.subarray(CELLS_HEADER_LENGTH);
  const pegIndexes: number[] = [];
  for (let bitIndex = 0; bitIndex < bitmap.length * 8; bitIndex++) {
    if (bitmap[bitIndex >> 3] & (1 << (bitIndex & 7))) pegIndexes.push(firstPegIndex + bitIndex);
  }
  return pegIndexes;
}

function lightCells(leds: LedState, pegCount: number, bytes: Uint8Array): number {
  if (bytes.length <= CELLS_HEADER_LENGTH) return STATUS_CODES.invalidLength;
  const pegIndexes = decodePegIndexes(bytes);
  if (pegIndexes.some((pegIndex) => pegIndex >= pegCount)) return STATUS_CODES.outOfRange;
  const channels = Array.from(bytes.subarray(2, 5), (byte) => byte.toString(16).padStart(2, "0"));
  if (bytes[0] === OPCODES.showCells) leds.colors.clear();
  for (const pegIndex of pegIndexes) leds.colors.set(pegIndex, `#${channels.join("")}`);
  return STATUS_CODES.ok;
}

/** Applies a command to `leds` and returns its status. A refused command changes nothing. */
export function executeCommand(leds: LedState, pegCount: number, bytes: Uint8Array): number {
  switch (bytes[0]) {
    case OPCODES.clear:
      if (bytes.length !== 2) return STATUS_CODES.invalidLength;
      leds.colors.clear();
      return STATUS_CODES.ok;
    case OPCODES.showCells:
    case OPCODES.addCells:
      return lightCells(leds, pegCount, bytes);
    case OPCODES.brightness:
      if (bytes.length !== 3) return STATUS_CODES.invalidLength;
      if (bytes[2] === 0) return STATUS_CODES.outOfRange;
      leds.brightness = bytes[2];
      return STATUS_CODES.ok;
    default:
      return STATUS_CODES.unknownOpcode;
  }
}
