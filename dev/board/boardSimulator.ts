/** A board and its radio in memory. It receives and sends the same bytes as the hardware. */
import {
  BoardError,
  type BoardConnectionListeners,
  type BoardTransport,
} from "@/lib/build/board/boardTransport";
import {
  BUTTON_CODES,
  EVENT_TYPES,
  getMaxWriteLength,
  MIN_MTU,
  PROTOCOL_VERSION,
  type BoardButton,
} from "@/lib/build/board/protocol";
import type { GridSize } from "@/lib/pattern/grid";

import { createLedState, executeCommand, type LedState } from "./boardFirmware";

export const SIMULATED_BOARD = { id: "simulated-board", name: "Simulated board", rssi: -52 };

export const SIMULATED_FAULTS = [
  "none",
  "bluetooth_off",
  "permission_denied",
  "unsupported_version",
  "malformed_reply",
  "write_failure",
  "no_acknowledgement",
] as const;

export type SimulatedFault = (typeof SIMULATED_FAULTS)[number];

export type SimulatorSnapshot = {
  isPowered: boolean;
  isConnected: boolean;
  fault: SimulatedFault;
  leds: LedState;
  accessRequestCount: number;
  connectCount: number;
  writeCount: number;
};

export type BoardSimulator = {
  size: GridSize;
  transport: BoardTransport;
  getSnapshot(): SimulatorSnapshot;
  subscribe(listener: () => void): () => void;
  setPowered(isPowered: boolean): void;
  setFault(fault: SimulatedFault): void;
  pressButton(button: BoardButton): void;
};

type SimulatorOptions = { size?: GridSize; mtu?: number; latencyMs?: number };

export function createBoardSimulator({
  size = { width: 29, height: 29 },
  mtu = MIN_MTU,
  latencyMs = 15,
}: SimulatorOptions = {}): BoardSimulator {
  const subscribers = new Set<() => void>();
  let central: BoardConnectionListeners | undefined;
  let snapshot: SimulatorSnapshot = {
    isPowered: true,
    isConnected: false,
    fault: "none",
    leds: createLedState(),
    accessRequestCount: 0,
    connectCount: 0,
    writeCount: 0,
  };

  function updateSnapshot(changes: Partial<SimulatorSnapshot>): void {
    snapshot = { ...snapshot, ...changes };
    for (const subscriber of subscribers) subscriber();
  }

  function subscribe(subscriber: () => void): () => void {
    subscribers.add(subscriber);
    return () => subscribers.delete(subscriber);
  }

  function waitForLatency(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, latencyMs));
  }

  function dropConnection(error?: BoardError): void {
    const previousCentral = central;
    central = undefined;
    updateSnapshot({ isConnected: false, leds: createLedState() });
    if (error) previousCentral?.onDisconnect(error);
  }

  function assertAccess(): void {
    const { fault } = snapshot;
    if (fault === "bluetooth_off" || fault === "permission_denied") throw new BoardError(fault);
  }

  async function writeCommand(sender: BoardConnectionListeners, bytes: Uint8Array): Promise<void> {
    await waitForLatency();
    const { fault, leds, writeCount } = snapshot;
    if (central !== sender || fault === "write_failure" || bytes.length > getMaxWriteLength(mtu)) {
      throw new BoardError("connection_failed");
    }
    const status = executeCommand(leds, size.width * size.height, bytes);
    updateSnapshot({ writeCount: writeCount + 1 });
    if (fault === "no_acknowledgement") return;
    const reply = Uint8Array.of(EVENT_TYPES.acknowledgement, bytes[1], status);
    sender.onEvent(fault === "malformed_reply" ? reply.subarray(0, 1) : reply);
  }

  const transport: BoardTransport = {
    async requestAccess() {
      updateSnapshot({ accessRequestCount: snapshot.accessRequestCount + 1 });
      assertAccess();
    },
    scan(onBoard, signal) {
      const sendAdvertisement = (): void => {
        if (snapshot.isPowered && !snapshot.isConnected) onBoard(SIMULATED_BOARD);
      };
      sendAdvertisement();
      signal.addEventListener("abort", subscribe(sendAdvertisement));
      return new Promise((resolve) => signal.addEventListener("abort", () => resolve()));
    },
    async connect(_boardId, listeners, signal) {
      updateSnapshot({ connectCount: snapshot.connectCount + 1 });
      await waitForLatency();
      assertAccess();
      if (!snapshot.isPowered || central || signal.aborted) {
        throw new BoardError("connection_failed");
      }
      central = listeners;
      updateSnapshot({ isConnected: true });
      signal.addEventListener("abort", () => {
        if (central === listeners) dropConnection();
      });
      const version = PROTOCOL_VERSION + (snapshot.fault === "unsupported_version" ? 1 : 0);
      return {
        mtu,
        readInfo: async () => Uint8Array.of(version, size.width, size.height),
        writeCommand: (bytes) => writeCommand(listeners, bytes),
      };
    },
  };

  return {
    size,
    transport,
    subscribe,
    getSnapshot: () => snapshot,
    setPowered(isPowered) {
      updateSnapshot({ isPowered });
      if (!isPowered) dropConnection(new BoardError("connection_failed"));
    },
    setFault(fault) {
      updateSnapshot({ fault });
      if (fault === "bluetooth_off") dropConnection(new BoardError(fault));
    },
    pressButton: (button) =>
      central?.onEvent(Uint8Array.of(EVENT_TYPES.button, BUTTON_CODES[button])),
  };
}
