import { getBoardErrorReason, type BoardTransport } from "@/lib/build/board/boardTransport";

import { SIMULATED_BOARD } from "./boardSimulator";

/** A device without Bluetooth, such as a virtual phone, still offers the simulated board. */
function ignoreUnsupported(error: unknown): void {
  if (getBoardErrorReason(error) !== "bluetooth_unsupported") throw error;
}

/** Lists the simulated board beside the real ones. */
export function addSimulatedBoard(real: BoardTransport, simulated: BoardTransport): BoardTransport {
  return {
    async requestAccess() {
      await simulated.requestAccess();
      await real.requestAccess().catch(ignoreUnsupported);
    },
    async scan(onBoard, signal) {
      await Promise.all([
        simulated.scan(onBoard, signal),
        real.scan(onBoard, signal).catch(ignoreUnsupported),
      ]);
    },
    connect: (boardId, listeners, signal) =>
      (boardId === SIMULATED_BOARD.id ? simulated : real).connect(boardId, listeners, signal),
  };
}
