export type BoardErrorReason =
  | "bluetooth_off"
  | "bluetooth_unsupported"
  | "permission_denied"
  | "location_off"
  | "connection_failed"
  | "unsupported_version"
  | "malformed_reply"
  | "command_rejected";

export class BoardError extends Error {
  constructor(
    readonly reason: BoardErrorReason,
    options?: ErrorOptions,
  ) {
    super(`the board cannot be used: ${reason}`, options);
  }
}

export function getBoardErrorReason(error: unknown): BoardErrorReason {
  return error instanceof BoardError ? error.reason : "connection_failed";
}

/** `rssi` is the signal strength in dBm. */
export type NearbyBoard = { id: string; name: string | null; rssi: number | null };

export type BoardConnection = {
  /** The ATT MTU in bytes. */
  mtu: number;
  readInfo(): Promise<Uint8Array>;
  writeCommand(bytes: Uint8Array): Promise<void>;
};

export type BoardConnectionListeners = {
  onEvent(bytes: Uint8Array): void;
  onDisconnect(error: BoardError): void;
};

/** Carries the bytes of `docs/board-protocol.md`. Every promise rejects with a `BoardError`. */
export type BoardTransport = {
  /** Asks for any missing permission, and resolves once Bluetooth can be used. */
  requestAccess(): Promise<void>;
  /** Reports each advertisement, and resolves when `signal` aborts. */
  scan(onBoard: (board: NearbyBoard) => void, signal: AbortSignal): Promise<void>;
  /** Resolves once events are subscribed to. `signal` cancels the attempt or the connection. */
  connect(
    boardId: string,
    listeners: BoardConnectionListeners,
    signal: AbortSignal,
  ): Promise<BoardConnection>;
};
