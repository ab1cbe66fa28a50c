/** One connection to a board, with one command in flight at a time. */
import type { GridSize } from "@/lib/pattern/grid";

import {
  BoardError,
  getBoardErrorReason,
  type BoardConnection,
  type BoardErrorReason,
  type BoardTransport,
} from "./boardTransport";
import {
  decodeEvent,
  decodeInfo,
  encodeCommand,
  splitFrame,
  STATUS_CODES,
  type BoardButton,
  type BoardCommand,
  type BoardFrame,
} from "./protocol";

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 3000;

export type BoardOutput = { frame: BoardFrame; brightness: number };

export type BoardClientListeners = {
  onConnected(boardSize: GridSize): void;
  onButton(button: BoardButton): void;
  /** The board has acknowledged the latest output. */
  onSynchronized(): void;
  /** Runs at most once. The client is closed by then. */
  onFailure(reason: BoardErrorReason): void;
};

export type BoardClient = {
  /** Replaces any output that is not written yet, so fast steps never queue up. */
  show(output: BoardOutput): void;
  close(): void;
};

type PendingCommand = { sequence: number; resolve(): void; timer: ReturnType<typeof setTimeout> };

export function openBoardClient(
  transport: BoardTransport,
  boardId: string,
  listeners: BoardClientListeners,
): BoardClient {
  const abortController = new AbortController();
  const { signal } = abortController;
  let connection: BoardConnection | undefined;
  let pendingCommand: PendingCommand | undefined;
  let nextSequence = 0;
  let latestOutput: BoardOutput | undefined;
  let writtenFrame: BoardFrame | undefined;
  let writtenBrightness: number | undefined;
  let isVersionKnown = false;
  let isWriting = false;

  function close(): void {
    clearTimeout(pendingCommand?.timer);
    abortController.abort();
  }

  function handleFailure(error: unknown): void {
    if (signal.aborted) return;
    close();
    listeners.onFailure(getBoardErrorReason(error));
  }

  async function handleEvent(bytes: Uint8Array): Promise<void> {
    // Until the version is known, an event may be in another version's format.
    if (signal.aborted || !isVersionKnown) return;
    const event = decodeEvent(bytes);
    if (event.type === "button") return listeners.onButton(event.button);
    if (event.sequence !== pendingCommand?.sequence) throw new BoardError("malformed_reply");
    if (event.status !== STATUS_CODES.ok) throw new BoardError("command_rejected");
    clearTimeout(pendingCommand.timer);
    pendingCommand.resolve();
    pendingCommand = undefined;
  }

  async function sendCommand(target: BoardConnection, command: BoardCommand): Promise<void> {
    const sequence = nextSequence;
    nextSequence = (nextSequence + 1) % 256;
    const acknowledgement = new Promise<void>((resolve) => {
      const onTimeout = (): void => handleFailure(new BoardError("connection_failed"));
      const timer = setTimeout(onTimeout, ACKNOWLEDGEMENT_TIMEOUT_MS);
      pendingCommand = { sequence, resolve, timer };
    });
    await target.writeCommand(encodeCommand(command, sequence));
    await acknowledgement;
  }

  async function writeFrame(target: BoardConnection, frame: BoardFrame): Promise<void> {
    writtenFrame = frame;
    for (const command of splitFrame(frame, target.mtu)) {
      // A frame starts by clearing the board, so the rest of an outdated one can be dropped.
      if (signal.aborted || latestOutput?.frame !== frame) return;
      await sendCommand(target, command);
    }
  }

  async function writeLatestOutput(target: BoardConnection): Promise<void> {
    isWriting = true;
    while (latestOutput && !signal.aborted) {
      const { frame, brightness } = latestOutput;
      if (brightness !== writtenBrightness) {
        writtenBrightness = brightness;
        await sendCommand(target, { type: "brightness", level: brightness });
      } else if (frame !== writtenFrame) {
        await writeFrame(target, frame);
      } else {
        latestOutput = undefined;
        listeners.onSynchronized();
      }
    }
    isWriting = false;
  }

  async function connect(): Promise<void> {
    const onEvent = (bytes: Uint8Array): void => void handleEvent(bytes).catch(handleFailure);
    const newConnection = await transport.connect(
      boardId,
      { onEvent, onDisconnect: handleFailure },
      signal,
    );
    const boardSize = decodeInfo(await newConnection.readInfo());
    if (signal.aborted) return;
    isVersionKnown = true;
    // One acknowledged command shows that both directions work before the session resumes.
    await sendCommand(newConnection, { type: "clear" });
    if (signal.aborted) return;
    connection = newConnection;
    listeners.onConnected(boardSize);
  }

  connect().catch(handleFailure);

  return {
    close,
    show(output) {
      if (!connection) return;
      latestOutput = output;
      if (!isWriting) writeLatestOutput(connection).catch(handleFailure);
    },
  };
}
