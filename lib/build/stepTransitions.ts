/** The transitions that move through the beads: Next, Back, Skip color and a jump to a color. */
import { PALETTE } from "@/lib/palette/palette";

import {
  getCurrentColor,
  getSessionState,
  isSectionUnfinished,
  openSection,
  updateSession,
  type BuildState,
} from "./buildState";
import { getStepCells } from "./currentStep";
import {
  appendStep,
  getPlacedCellIndex,
  getPlacedColorIndex,
  removeLastStep,
  type PlacedBeads,
} from "./placements";
import { findUnfinishedColorIndex, selectRemainingCells } from "./sectionColors";
import { findSectionIndex } from "./sections";

function getPlacedBeads({ session, placedFlags }: BuildState): PlacedBeads {
  return { placements: session.placements, placedFlags };
}

function setPlacedBeads(state: BuildState, { placements, placedFlags }: PlacedBeads): BuildState {
  return updateSession({ ...state, placedFlags }, { placements });
}

function setRemainingCells(state: BuildState, index: number, cells: Uint16Array): BuildState {
  const colors = state.colors.slice();
  colors[index] = { ...colors[index], remainingCells: cells };
  return { ...state, colors };
}

function openNextSection(state: BuildState): BuildState {
  const { sections, session } = state;
  const sectionIndex = sections
    .map((_, offset) => (session.sectionIndex + 1 + offset) % sections.length)
    .find((index) => isSectionUnfinished(state, index));
  if (sectionIndex === undefined) throw new Error("no section has remaining cells");
  return { ...openSection(state, sectionIndex), isChoosingSection: true };
}

/** Marks the current step as placed, and moves on to the next color or section if it was the last. */
export function placeStep(previousState: BuildState): BuildState {
  const { currentColorIndex } = previousState.session;
  const { colorIndex, remainingCells } = getCurrentColor(previousState);
  const stepCells = getStepCells(previousState);
  const placedState = setPlacedBeads(
    { ...previousState, previousColorIndexes: [] },
    appendStep(getPlacedBeads(previousState), stepCells, colorIndex),
  );
  const cellsAfterStep = remainingCells.subarray(stepCells.length);
  const state = setRemainingCells(placedState, currentColorIndex, cellsAfterStep);
  const nextColorIndex = findUnfinishedColorIndex(state.colors, currentColorIndex);
  if (nextColorIndex >= 0) return updateSession(state, { currentColorIndex: nextColorIndex });
  return getSessionState(state) === "done" ? state : openNextSection(state);
}

function undoLastStep(previousState: BuildState): BuildState {
  const { grid, sections, session } = previousState;
  const placedBeads = removeLastStep(getPlacedBeads(previousState));
  const state = setPlacedBeads({ ...previousState, isChoosingSection: false }, placedBeads);

  const stepPlacements = session.placements.subarray(placedBeads.placements.length);
  const [firstPlacement] = stepPlacements;
  const { code } = PALETTE[getPlacedColorIndex(firstPlacement)];
  const sectionIndex = findSectionIndex(grid, sections, getPlacedCellIndex(firstPlacement));
  if (sectionIndex !== session.sectionIndex) return openSection(state, sectionIndex, code);

  const currentColorIndex = session.colorOrder.indexOf(code);
  const { cells, remainingCells: previousCells } = state.colors[currentColorIndex];
  // Undoing a color's only step needs no pass over its cells. With several sections the counts do
  // not show that, because a step from an earlier layout can span them.
  const isOnlyStep =
    sections.length === 1 && previousCells.length + stepPlacements.length === cells.length;
  const remainingCells = isOnlyStep ? cells : selectRemainingCells(cells, state.placedFlags);
  return updateSession(setRemainingCells(state, currentColorIndex, remainingCells), {
    currentColorIndex,
  });
}

export function canStepBack({ previousColorIndexes, session }: BuildState): boolean {
  return previousColorIndexes.length > 0 || session.placements.length > 0;
}

/** Undoes the last skip or jump, or else the last step. */
export function stepBack(state: BuildState): BuildState {
  if (!canStepBack(state)) return state;
  const currentColorIndex = state.previousColorIndexes.at(-1);
  if (currentColorIndex === undefined) return undoLastStep(state);
  const previousColorIndexes = state.previousColorIndexes.slice(0, -1);
  return updateSession({ ...state, previousColorIndexes }, { currentColorIndex });
}

/** `index` is an index into `state.colors`. A finished color cannot be selected. */
export function selectColor(state: BuildState, index: number): BuildState {
  const { currentColorIndex } = state.session;
  if (index === currentColorIndex || !state.colors[index]?.remainingCells.length) return state;
  const previousColorIndexes = [...state.previousColorIndexes, currentColorIndex];
  return updateSession({ ...state, previousColorIndexes }, { currentColorIndex: index });
}

function findColorAfterCurrent({ colors, session }: BuildState): number {
  return findUnfinishedColorIndex(colors, session.currentColorIndex + 1);
}

export function canSkipColor(state: BuildState): boolean {
  return findColorAfterCurrent(state) !== state.session.currentColorIndex;
}

export function skipColor(state: BuildState): BuildState {
  return selectColor(state, findColorAfterCurrent(state));
}
