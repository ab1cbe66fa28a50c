import * as fc from "fast-check";

import { decodeBase64, encodeBase64 } from "./base64";

const bytesArbitrary = fc.uint8Array({ maxLength: 20_000, size: "max" });

test("encoding agrees with Node's Buffer", async () => {
  await fc.assert(
    fc.property(bytesArbitrary, (bytes) => {
      expect(encodeBase64(bytes)).toBe(Buffer.from(bytes).toString("base64"));
    }),
    { numRuns: 20 },
  );
});

test("decoding agrees with Node's Buffer", async () => {
  await fc.assert(
    fc.property(bytesArbitrary, (bytes) => {
      expect(decodeBase64(Buffer.from(bytes).toString("base64"))).toEqual(bytes);
    }),
    { numRuns: 20 },
  );
});

test("a view is encoded without the rest of its buffer", () => {
  expect(encodeBase64(Uint16Array.of(7, 0x0201, 7).subarray(1, 2))).toBe("AQI=");
});
