import { readFileSync } from "node:fs";

import * as fc from "fast-check";

import { createLedState, executeCommand } from "@/dev/board/boardFirmware";

import {
  BOARD_UUIDS,
  decodeEvent,
  decodeInfo,
  encodeCommand,
  getMaxWriteLength,
  MAX_MTU,
  MIN_MTU,
  splitFrame,
  STATUS_CODES,
} from "./protocol";

const SPECIFICATION = readFileSync("docs/board-protocol.md", "utf8");
const ORANGE = { red: 255, green: 128, blue: 0 };

function parseHex(text: string) {
  return Uint8Array.from(Buffer.from(text.replaceAll(" ", ""), "hex"));
}

/** The bytes of a numbered row in the specification's table of examples. */
function readExample(exampleNumber: number) {
  const match = new RegExp(`^\\| ${exampleNumber} +\\|.*\`([0-9a-f ]+)\` +\\|$`, "m").exec(
    SPECIFICATION,
  );
  if (!match) throw new Error(`no example with number ${exampleNumber}`);
  return parseHex(match[1]);
}

function encodeFrame(pegIndexes: number[], firstSequence: number, mtu = MIN_MTU) {
  return splitFrame({ color: ORANGE, pegIndexes: Uint16Array.from(pegIndexes) }, mtu).map(
    (command, index) => encodeCommand(command, (firstSequence + index) % 256),
  );
}

describe("the specification", () => {
  test.each(Object.entries(BOARD_UUIDS))("gives the %s UUID", (_name, uuid) => {
    expect(SPECIFICATION).toContain(uuid);
  });

  test("example 1 is the info of a 29 × 29 board", () => {
    expect(decodeInfo(readExample(1))).toEqual({ width: 29, height: 29 });
  });

  test("example 2 sets the brightness", () => {
    expect(encodeCommand({ type: "brightness", level: 128 }, 0)).toEqual(readExample(2));
  });

  test("example 3 acknowledges it", () => {
    expect(decodeEvent(readExample(3))).toEqual({
      type: "acknowledgement",
      sequence: 0,
      status: 0,
    });
  });

  test("example 4 lights one peg", () => {
    expect(encodeFrame([384], 1)).toEqual([readExample(4)]);
  });

  test("example 5 lights part of a row", () => {
    expect(encodeFrame([31, 32, 33, 40], 2)).toEqual([readExample(5)]);
  });

  test("examples 6 and 7 light two pegs that are too far apart for one write", () => {
    expect(encodeFrame([0, 840], 3)).toEqual([readExample(6), readExample(7)]);
  });

  test("example 8 clears the board", () => {
    expect(encodeFrame([], 5)).toEqual([readExample(8)]);
  });

  test.each([
    [9, "next"],
    [10, "back"],
  ])("example %i is the %s button", (exampleNumber, button) => {
    expect(decodeEvent(readExample(exampleNumber))).toEqual({ type: "button", button });
  });

  test("example 12 refuses example 11", () => {
    const status = executeCommand(createLedState(), 29 * 29, readExample(11));
    expect(status).toBe(STATUS_CODES.outOfRange);
    expect(decodeEvent(readExample(12))).toEqual({ type: "acknowledgement", sequence: 6, status });
  });
});

test.each(["02 1d 1d", "02", "00 1d 1d 00"])("info %s has an unsupported version", (hex) => {
  expect(() => decodeInfo(parseHex(hex))).toThrow("unsupported_version");
});

test.each(["", "01", "01 1d", "01 00 1d", "01 1d 04", "01 1d 1d 00"])(
  "info %j is malformed",
  (hex) => {
    expect(() => decodeInfo(parseHex(hex))).toThrow("malformed_reply");
  },
);

test.each(["", "81 00", "81 00 00 00", "82", "82 03", "7f 00"])("event %j is malformed", (hex) => {
  expect(() => decodeEvent(parseHex(hex))).toThrow("malformed_reply");
});

test("any frame fits the MTU and lights exactly its pegs, whatever was lit before", async () => {
  const pegCount = 104 * 104;
  const pegsArbitrary = fc.uniqueArray(fc.nat(pegCount - 1), { maxLength: 300, size: "max" });
  await fc.assert(
    fc.property(pegsArbitrary, fc.integer({ min: MIN_MTU, max: MAX_MTU }), (pegs, mtu) => {
      const pegIndexes = pegs.sort((first, second) => first - second);
      const leds = createLedState();
      leds.colors.set(7, "#ffffff");
      for (const bytes of encodeFrame(pegIndexes, 0, mtu)) {
        expect(bytes.length).toBeLessThanOrEqual(getMaxWriteLength(mtu));
        expect(executeCommand(leds, pegCount, bytes)).toBe(STATUS_CODES.ok);
      }
      expect([...leds.colors]).toEqual(pegIndexes.map((pegIndex) => [pegIndex, "#ff8000"]));
    }),
  );
});
