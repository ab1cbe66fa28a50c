import { getCellBytes } from "./getCellBytes";

test("a view into a larger buffer gives a buffer of only its own cells", () => {
  const view = Uint16Array.of(1, 0x0102, 3).subarray(1, 2);
  expect(new Uint8Array(getCellBytes(view).buffer)).toEqual(Uint8Array.of(2, 1));
});
