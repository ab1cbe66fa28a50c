/** Runs a session: after each transition it saves the session and updates the board. */
import type { BoardClient } from "./board/boardClient";
import { createBoardFrame } from "./board/boardFrame";
import { openBoardLink, type LinkStatus } from "./board/boardLink";
import type { BoardTransport } from "./board/boardTransport";
import type { BoardFrame } from "./board/protocol";
import type { BuildSession } from "./buildSession";
import { DEFAULT_BUILD_SETTINGS } from "./buildSettings";
import { exportBuildSession, type BuildState } from "./buildState";
import { reduceBuild, type BuildEvent } from "./reduceBuild";

export type BuildSnapshot = {
  state: BuildState;
  /** Null unless the user has chosen a board. */
  linkStatus: LinkStatus | null;
  hasSaveFailed: boolean;
};

/** The controller raises the connection's events itself. */
export type UserEvent = Exclude<BuildEvent, { type: "connect" | "connected" | "disconnected" }>;

export type BuildController = {
  getSnapshot(): BuildSnapshot;
  subscribe(listener: () => void): () => void;
  dispatch(event: UserEvent): void;
  /** Connects to a board, or reconnects a paused session. */
  connect(boardId: string): void;
  disconnect(): void;
  setBrightness(level: number): void;
  /** Saves again after a failure. */
  save(): void;
  /** Disconnects, and tries once more to store a step whose save failed. */
  close(): void;
};

export type BuildControllerOptions = {
  initialState: BuildState;
  transport: BoardTransport;
  /** Gets every state of the session, and must store them in the order of the calls. */
  saveSession: (session: BuildSession) => Promise<void>;
};

export function createBuildController({
  initialState,
  transport,
  saveSession,
}: BuildControllerOptions): BuildController {
  const listeners = new Set<() => void>();
  let snapshot: BuildSnapshot = { state: initialState, linkStatus: null, hasSaveFailed: false };
  let link: BoardClient | undefined;
  let frame: BoardFrame | undefined;
  let brightness = DEFAULT_BUILD_SETTINGS.brightness;

  function updateSnapshot(changes: Partial<BuildSnapshot>): void {
    snapshot = { ...snapshot, ...changes };
    for (const listener of listeners) listener();
  }

  function setSaveFailed(hasSaveFailed: boolean): void {
    if (hasSaveFailed !== snapshot.hasSaveFailed) updateSnapshot({ hasSaveFailed });
  }

  function save(): void {
    saveSession(exportBuildSession(snapshot.state, new Date().toISOString())).then(
      () => setSaveFailed(false),
      () => setSaveFailed(true),
    );
  }

  function applyEvent(event: BuildEvent): void {
    const state = reduceBuild(snapshot.state, event);
    if (state === snapshot.state) return;
    updateSnapshot({ state });
    save();
    if (!link || state.status !== "active") return;
    frame = createBoardFrame(state);
    link.show({ frame, brightness });
  }

  function handleLinkStatus(linkStatus: LinkStatus): void {
    updateSnapshot({ linkStatus });
    applyEvent(linkStatus.type === "connected" ? linkStatus : { type: "disconnected" });
  }

  function disconnect(): void {
    if (!link) return;
    link.close();
    link = undefined;
    updateSnapshot({ linkStatus: null });
    applyEvent({ type: "disconnected" });
  }

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    dispatch(event) {
      if (event.type === "startManual" || event.type === "stop") disconnect();
      applyEvent(event);
    },
    connect(boardId) {
      disconnect();
      if (snapshot.state.status !== "paused") applyEvent({ type: "connect" });
      updateSnapshot({ linkStatus: { type: "connecting", boardId } });
      link = openBoardLink(transport, boardId, {
        onStatus: handleLinkStatus,
        onButton: (button) => applyEvent({ type: button }),
      });
    },
    disconnect,
    setBrightness(level) {
      brightness = level;
      if (frame) link?.show({ frame, brightness });
    },
    save,
    close() {
      disconnect();
      if (snapshot.hasSaveFailed) save();
    },
  };
}
