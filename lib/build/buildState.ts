/** A session together with what is derived from it and its pattern. `reduceBuild` changes it. */
import { PALETTE } from "@/lib/palette/palette";
import type { Grid } from "@/lib/pattern/grid";
import type { Pattern } from "@/lib/pattern/pattern";

import type { BuildProgress, BuildSession } from "./buildSession";
import { getPlacedCellIndex, keepUnchangedPlacements } from "./placements";
import { findUnfinishedColorIndex, listSectionColors, type SectionColor } from "./sectionColors";
import { countPlacedBeads, findSectionIndex, splitIntoSections, type Section } from "./sections";

export type BuildState = {
  grid: Grid;
  session: Omit<BuildSession, "state">;
  /** The session's state while any bead remains. */
  status: Exclude<BuildSession["state"], "done">;
  /** One byte a cell: 1 if its bead is placed. */
  placedFlags: Uint8Array;
  sections: Section[];
  /** The current section's colors, in the order of `session.colorOrder`. */
  colors: SectionColor[];
  /** The current section waits for the user to start it or to pick another. */
  isChoosingSection: boolean;
  /** The values of `currentColorIndex` that a skip or jump has left since the last step. */
  previousColorIndexes: number[];
};

export function createBuildSession(pattern: Pattern, id: string): BuildSession {
  return {
    id,
    patternId: pattern.id,
    patternSize: { width: pattern.width, height: pattern.height },
    patternUpdatedAt: pattern.updatedAt,
    mode: "manual",
    state: "idle",
    stepSize: "row",
    isMirrored: false,
    boardSize: null,
    sectionOffset: { column: 0, row: 0 },
    sectionIndex: 0,
    colorOrder: [],
    currentColorIndex: 0,
    placements: new Uint32Array(),
    updatedAt: pattern.updatedAt,
  };
}

export function updateSession(
  state: BuildState,
  changes: Partial<BuildState["session"]>,
): BuildState {
  return { ...state, session: { ...state.session, ...changes } };
}

export function getProgress({ session, sections }: BuildState): BuildProgress {
  const totalCount = sections.reduce((total, { beadCount }) => total + beadCount, 0);
  return { placedCount: session.placements.length, totalCount };
}

export function getSessionState(state: BuildState): BuildSession["state"] {
  const { placedCount, totalCount } = getProgress(state);
  return placedCount === totalCount ? "done" : state.status;
}

export function getCurrentSection({ sections, session }: BuildState): Section {
  return sections[session.sectionIndex];
}

export function getCurrentColor({ colors, session }: BuildState): SectionColor {
  return colors[session.currentColorIndex];
}

export function isSectionUnfinished(state: BuildState, sectionIndex: number): boolean {
  const section: Section | undefined = state.sections[sectionIndex];
  if (!section) return false;
  return countPlacedBeads(state.grid, state.placedFlags, section) < section.beadCount;
}

export function isCurrentSectionStarted({ colors }: BuildState): boolean {
  return colors.some(({ cells, remainingCells }) => remainingCells.length < cells.length);
}

/** Makes a section current, at the color `preferredCode` or the next one with remaining cells. */
export function openSection(
  state: BuildState,
  sectionIndex: number,
  preferredCode?: string,
): BuildState {
  const { grid, sections, session, placedFlags } = state;
  const colors = listSectionColors(grid, sections[sectionIndex], session.isMirrored, placedFlags);
  const colorOrder = colors.map(({ colorIndex }) => PALETTE[colorIndex].code);
  const preferredIndex = preferredCode === undefined ? -1 : colorOrder.indexOf(preferredCode);
  const unfinishedIndex = findUnfinishedColorIndex(colors, Math.max(preferredIndex, 0));
  return updateSession(
    { ...state, colors, previousColorIndexes: [] },
    { sectionIndex, colorOrder, currentColorIndex: Math.max(unfinishedIndex, 0) },
  );
}

/**
 * Splits the pattern again, and opens the first unfinished section among `preferredIndex`, that of
 * the last placed bead, and the others.
 */
export function layOutSections(previousState: BuildState, preferredIndex = -1): BuildState {
  const { grid, session } = previousState;
  const sections = splitIntoSections(grid, session.boardSize, session.sectionOffset);
  const state = { ...previousState, sections };
  const lastPlacement = session.placements.at(-1);
  const lastSectionIndex =
    lastPlacement === undefined
      ? -1
      : findSectionIndex(grid, sections, getPlacedCellIndex(lastPlacement));
  const sectionIndex = [preferredIndex, lastSectionIndex, ...sections.keys()].find((index) =>
    isSectionUnfinished(state, index),
  );
  return openSection(state, sectionIndex ?? 0, session.colorOrder.at(session.currentColorIndex));
}

/**
 * Opens a session on the current revision of its pattern, which must hold a bead. A cell that has
 * changed since it was placed is no longer placed.
 */
export function restoreBuildState(pattern: Pattern, storedSession: BuildSession): BuildState {
  const { width, height, cells } = pattern;
  const { state: _storedState, ...session } = storedSession;
  const placements = keepUnchangedPlacements(session.placements, session.patternSize, pattern);
  const placedFlags = new Uint8Array(cells.length);
  for (const placement of placements) placedFlags[getPlacedCellIndex(placement)] = 1;
  const state: BuildState = {
    grid: { width, height, cells },
    session: {
      ...session,
      placements,
      patternSize: { width, height },
      patternUpdatedAt: pattern.updatedAt,
    },
    status: "idle",
    placedFlags,
    sections: [],
    colors: [],
    isChoosingSection: false,
    previousColorIndexes: [],
  };
  // An edit can add or empty a section, which changes the indexes.
  const isSameRevision = session.patternUpdatedAt === pattern.updatedAt;
  return layOutSections(state, isSameRevision ? session.sectionIndex : -1);
}

export function exportBuildSession(state: BuildState, updatedAt: string): BuildSession {
  return { ...state.session, state: getSessionState(state), updatedAt };
}
