import { randomUUID } from "node:crypto";

import { createBuildSession, restoreBuildState, type BuildState } from "@/lib/build/buildState";
import { reduceBuild, type BuildEvent } from "@/lib/build/reduceBuild";
import type { Grid } from "@/lib/pattern/grid";

import { createPattern } from "./createPattern";

export const NEXT = { type: "next" } as const;
export const BACK = { type: "back" } as const;
export const SKIP_COLOR = { type: "skipColor" } as const;

export function createIdleState(grid: Grid): BuildState {
  const pattern = createPattern(grid);
  return restoreBuildState(pattern, createBuildSession(pattern, randomUUID()));
}

export function applyEvents(state: BuildState, ...events: BuildEvent[]): BuildState {
  return events.reduce(reduceBuild, state);
}

export function createManualState(grid: Grid, ...events: BuildEvent[]): BuildState {
  return applyEvents(createIdleState(grid), { type: "startManual" }, ...events);
}

/** Every cell holds palette index 0. */
export function createSolidGrid(width: number, height: number): Grid {
  return { width, height, cells: new Uint16Array(width * height) };
}
