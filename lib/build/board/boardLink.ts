/** Keeps a board connected: a lost connection is retried, and then left to the user. */
import type { GridSize } from "@/lib/pattern/grid";

import { openBoardClient, type BoardClient } from "./boardClient";
import type { BoardErrorReason, BoardTransport } from "./boardTransport";
import type { BoardButton } from "./protocol";

export const MAX_RETRY_COUNT = 3;
const RETRY_DELAY_MS = 2000;

const RETRIED_REASONS: BoardErrorReason[] = ["connection_failed", "bluetooth_off"];

export type LinkStatus =
  | { type: "connecting"; boardId: string }
  | { type: "connected"; boardId: string; boardSize: GridSize }
  | { type: "retrying"; boardId: string; reason: BoardErrorReason; retryNumber: number }
  | { type: "failed"; boardId: string; reason: BoardErrorReason };

export type BoardLinkListeners = {
  onStatus(status: LinkStatus): void;
  onButton(button: BoardButton): void;
};

/** Connects at once. If this first attempt fails, it is not retried. */
export function openBoardLink(
  transport: BoardTransport,
  boardId: string,
  { onStatus, onButton }: BoardLinkListeners,
): BoardClient {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let remainingRetryCount = MAX_RETRY_COUNT;
  let hasConnected = false;

  function handleFailure(reason: BoardErrorReason): void {
    if (!hasConnected || remainingRetryCount === 0 || !RETRIED_REASONS.includes(reason)) {
      return onStatus({ type: "failed", boardId, reason });
    }
    remainingRetryCount--;
    retryTimer = setTimeout(() => (client = openClient()), RETRY_DELAY_MS);
    const retryNumber = MAX_RETRY_COUNT - remainingRetryCount;
    onStatus({ type: "retrying", boardId, reason, retryNumber });
  }

  function openClient(): BoardClient {
    return openBoardClient(transport, boardId, {
      onButton,
      onFailure: handleFailure,
      onConnected(boardSize) {
        hasConnected = true;
        onStatus({ type: "connected", boardId, boardSize });
      },
      // Not on connect: a board that connects and then fails every frame would be retried forever.
      onSynchronized: () => (remainingRetryCount = MAX_RETRY_COUNT),
    });
  }

  let client = openClient();

  return {
    show: (output) => client.show(output),
    close() {
      clearTimeout(retryTimer);
      client.close();
    },
  };
}
