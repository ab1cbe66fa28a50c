/**
 * The cells' memory, as bytes that span their whole buffer: Skia's native `Data.fromBytes` ignores
 * a view's offset and length. Only cells that are a view into a larger buffer are copied.
 */
export function getCellBytes(cells: Uint16Array): Uint8Array {
  const spansBuffer = cells.byteLength === cells.buffer.byteLength;
  return new Uint8Array(spansBuffer ? cells.buffer : cells.slice().buffer);
}
