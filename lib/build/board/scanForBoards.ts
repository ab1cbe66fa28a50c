import type { BoardTransport, NearbyBoard } from "./boardTransport";

export const SCAN_TIMEOUT_MS = 15_000;

/** A board advertises many times a second, and its RSSI varies by a few dB while it lies still. */
const MIN_RSSI_CHANGE = 5;

/** Returns `known` itself unless `report` changes what the list shows. */
function mergeReport(known: NearbyBoard, report: NearbyBoard): NearbyBoard {
  // The name is in the scan response, which not every report includes.
  const name = report.name ?? known.name;
  const hasNewRssi =
    report.rssi !== null &&
    (known.rssi === null || Math.abs(report.rssi - known.rssi) >= MIN_RSSI_CHANGE);
  if (name === known.name && !hasNewRssi) return known;
  return { id: known.id, name, rssi: report.rssi ?? known.rssi };
}

/**
 * Reports the boards found so far, in the order of discovery so that no row moves under a finger.
 * Resolves after `SCAN_TIMEOUT_MS` or when `signal` aborts, and rejects with a `BoardError`.
 */
export async function scanForBoards(
  transport: BoardTransport,
  onChange: (boards: NearbyBoard[]) => void,
  signal: AbortSignal,
): Promise<void> {
  // The timeout starts after the system's permission dialog.
  await transport.requestAccess();
  if (signal.aborted) return;

  const scanController = new AbortController();
  const stopScan = (): void => scanController.abort();
  const timer = setTimeout(stopScan, SCAN_TIMEOUT_MS);
  signal.addEventListener("abort", stopScan);
  const boardsById = new Map<string, NearbyBoard>();
  try {
    await transport.scan((report) => {
      const known = boardsById.get(report.id);
      const board = known ? mergeReport(known, report) : report;
      if (board === known) return;
      boardsById.set(board.id, board);
      onChange([...boardsById.values()]);
    }, scanController.signal);
  } finally {
    clearTimeout(timer);
    stopScan();
  }
}
