/** The session's state machine. An event that does not apply returns the same state. */
import type { CellPosition } from "@/lib/pattern/cellPosition";
import type { GridSize } from "@/lib/pattern/grid";

import type { BuildMode, StepSize } from "./buildSession";
import {
  getSessionState,
  isCurrentSectionStarted,
  isSectionUnfinished,
  layOutSections,
  openSection,
  updateSession,
  type BuildState,
} from "./buildState";
import { placeStep, selectColor, skipColor, stepBack } from "./stepTransitions";

export type BuildEvent =
  | { type: "startManual" }
  | { type: "connect" }
  | { type: "connected"; boardId: string; boardSize: GridSize }
  | { type: "disconnected" }
  | { type: "stop" }
  | { type: "next" }
  | { type: "back" }
  | { type: "skipColor" }
  | { type: "selectColor"; index: number }
  | { type: "showSections" }
  | { type: "selectSection"; index: number }
  | { type: "setStepSize"; stepSize: StepSize }
  | { type: "setMirrored"; isMirrored: boolean }
  | { type: "setPegboardSize"; size: GridSize | null }
  | { type: "setSectionOffset"; offset: CellPosition }
  | { type: "startOver" };

const DEFAULT_STEP_SIZES: Record<BuildMode, StepSize> = { board: "bead", manual: "row" };

function setMode(state: BuildState, mode: BuildMode): BuildState {
  if (mode === state.session.mode) return state;
  return updateSession(state, { mode, stepSize: DEFAULT_STEP_SIZES[mode] });
}

function offerSectionChoice(state: BuildState): BuildState {
  const isChoosingSection = state.sections.length > 1 && !isCurrentSectionStarted(state);
  return { ...state, isChoosingSection };
}

function setBoardSize(state: BuildState, boardSize: GridSize | null): BuildState {
  const previousSize = state.session.boardSize;
  if (boardSize?.width === previousSize?.width && boardSize?.height === previousSize?.height) {
    return state;
  }
  const changes = { boardSize, sectionOffset: { column: 0, row: 0 } };
  return offerSectionChoice(layOutSections(updateSession(state, changes)));
}

function activateSession(state: BuildState): BuildState {
  // A session that resumes from a pause goes on exactly where it was.
  const activeState: BuildState = { ...state, status: "active" };
  return state.status === "paused" ? activeState : offerSectionChoice(activeState);
}

/** A connected board sets the size itself. */
export function canChangePegboardSize({ session, status }: BuildState): boolean {
  return session.mode === "manual" || status === "idle";
}

export function canChangeSection(state: BuildState): boolean {
  return !isCurrentSectionStarted(state);
}

/** Another offset would move the pegs of the beads that are already placed. */
export function canChangeSectionOffset(state: BuildState): boolean {
  return state.session.placements.length === 0;
}

function resetProgress(state: BuildState): BuildState {
  const changes = { placements: new Uint32Array(), colorOrder: [] };
  const placedFlags = new Uint8Array(state.placedFlags.length);
  return offerSectionChoice(layOutSections(updateSession({ ...state, placedFlags }, changes)));
}

export function reduceBuild(state: BuildState, event: BuildEvent): BuildState {
  const { session, status } = state;
  const sessionState = getSessionState(state);
  const isActive = sessionState === "active";

  switch (event.type) {
    case "startManual":
      return activateSession(setMode(state, "manual"));
    case "connect":
      return { ...state, status: "connecting" };
    case "connected": {
      if (status !== "connecting" && status !== "paused") return state;
      const boardState = updateSession(setMode(state, "board"), { boardId: event.boardId });
      return activateSession(setBoardSize(boardState, event.boardSize));
    }
    case "disconnected":
      if (status === "connecting") return { ...state, status: "idle" };
      return status === "active" && session.mode === "board"
        ? { ...state, status: "paused" }
        : state;
    case "stop":
      return { ...state, status: "idle" };
    case "next":
      if (!isActive) return state;
      return state.isChoosingSection ? { ...state, isChoosingSection: false } : placeStep(state);
    case "back":
      return isActive || sessionState === "done" ? stepBack(state) : state;
    case "skipColor":
      return isActive && !state.isChoosingSection ? skipColor(state) : state;
    case "selectColor":
      return isActive && !state.isChoosingSection ? selectColor(state, event.index) : state;
    case "showSections":
      return isActive ? { ...state, isChoosingSection: true } : state;
    case "selectSection":
      if (!canChangeSection(state) || !isSectionUnfinished(state, event.index)) return state;
      return { ...openSection(state, event.index), isChoosingSection: true };
    case "setStepSize":
      return updateSession(state, { stepSize: event.stepSize });
    case "setMirrored":
      return openSection(
        updateSession(state, { isMirrored: event.isMirrored }),
        session.sectionIndex,
        session.colorOrder[session.currentColorIndex],
      );
    case "setPegboardSize":
      return canChangePegboardSize(state) ? setBoardSize(state, event.size) : state;
    case "setSectionOffset":
      if (!canChangeSectionOffset(state)) return state;
      return layOutSections(updateSession(state, { sectionOffset: event.offset, colorOrder: [] }));
    case "startOver":
      return resetProgress(state);
  }
}
