import type { BoardTransport, NearbyBoard } from "./boardTransport";

export const SCAN_TIMEOUT_MS = 15_000;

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
    await transport.scan((board) => {
      // The name is in the scan response, which not every report includes.
      const name = board.name ?? boardsById.get(board.id)?.name ?? null;
      boardsById.set(board.id, { ...board, name });
      onChange([...boardsById.values()]);
    }, scanController.signal);
  } finally {
    clearTimeout(timer);
    stopScan();
  }
}
