"worklet";

import { accumulateLuma, type ChartImage, getCellFrame } from "./cellSampler";
import { clamp, computeQuantile, listScatteredIndexes } from "./statistics";

/** Where this chart's cells show their fill and their label. Lengths are in cells from the center. */
export type CellLayout = {
  /** The points that labels, lines and bead holes cover least often. */
  fillPoints: { x: number; y: number }[];
  /** The middle and the height of the label's capitals. */
  label: { x: number; y: number; height: number };
  /** Some cells that have marks, the most distinct first. */
  markedCells: number[];
};

/** In cells from the center. Grid lines lie beyond it. */
export const INTERIOR_EXTENT = 0.43;

const PROBED_CELL_COUNT = 160;
/** A cell with a darker fill is a bead. This many of them are enough to locate the labels. */
const BEAD_PROBES = { maxLuma: 195, minCount: 8 };
/** Samples on a side of the map that is averaged over the probed cells. */
const MAP_SIDE = 20;
const FILL_POINT_COUNT = 20;
/** In cells. This ring is outside most labels and bead holes, and inside a round bead. */
const FILL_RING = { inner: 0.24, outer: 0.39 };
/** Luma levels for each cell² of distance from the center, where JPEG mixes in less of the neighbors. */
const CENTER_PREFERENCE = 12;
/** In cells from the center. Grid lines lie beyond the first, and a round bead's outline beyond the second. */
const LABEL_SEARCH_EXTENT = { cell: 0.4, bead: 0.36 };
/** A row or column belongs to the label if it has this share of the strongest one's edges. */
const LABEL_EDGE_SHARE = 0.3;
/** In cells. A label that is nearer to the center is taken as centered. */
const MIN_LABEL_OFFSET = 0.08;
/** In cells. */
const LABEL_HEIGHT_RANGE = { min: 0.12, max: 0.55 };

function getMapOffset(index: number): number {
  return (index + 0.5) / MAP_SIDE - 0.5;
}

const MAP_POINTS = Array.from({ length: MAP_SIDE * MAP_SIDE }, (_, index) => {
  const x = getMapOffset(index % MAP_SIDE);
  const y = getMapOffset(Math.floor(index / MAP_SIDE));
  return { index, x, y, radius: Math.hypot(x, y) };
});
const RING_INDEXES = MAP_POINTS.filter(
  ({ radius }) => radius > FILL_RING.inner && radius < FILL_RING.outer,
).map(({ index }) => index);
/** Every other point, as on a checkerboard, so that no single stroke covers the chosen ones. */
const FILL_CANDIDATES = MAP_POINTS.filter(
  ({ index, radius }) =>
    radius < FILL_RING.outer && (index + Math.floor(index / MAP_SIDE)) % 2 === 0,
);
const CELL_INDEXES = MAP_POINTS.filter(
  ({ x, y }) => Math.max(Math.abs(x), Math.abs(y)) < LABEL_SEARCH_EXTENT.cell,
).map(({ index }) => index);
const BEAD_INDEXES = MAP_POINTS.filter(
  ({ x, radius }) =>
    Math.abs(x) < LABEL_SEARCH_EXTENT.bead - 1 / MAP_SIDE && radius < LABEL_SEARCH_EXTENT.bead,
).map(({ index }) => index);

/** The part of a row or column profile with high values: its offset from the center, and its length, as shares. */
export function findSpan(profile: Float64Array): { middle: number; length: number } {
  const threshold = LABEL_EDGE_SHARE * Math.max(...profile);
  const strong = [...profile.keys()].filter((index) => profile[index] >= threshold);
  const first = strong[0];
  const last = strong[strong.length - 1];
  return {
    middle: (first + last + 1) / 2 / profile.length - 0.5,
    length: (last - first + 1) / profile.length,
  };
}

/** The box around the vertical strokes among `indexes` of the map `edges`. */
function locateStrokes(edges: Float64Array, indexes: number[]): CellLayout["label"] {
  const rowEdges = new Float64Array(MAP_SIDE);
  const columnEdges = new Float64Array(MAP_SIDE);
  for (const index of indexes) {
    rowEdges[Math.floor(index / MAP_SIDE)] += edges[index];
    columnEdges[index % MAP_SIDE] += edges[index];
  }
  const { middle: x } = findSpan(columnEdges);
  const { middle: y, length } = findSpan(rowEdges);
  const height = clamp(length, LABEL_HEIGHT_RANGE.min, LABEL_HEIGHT_RANGE.max);
  return { x: Math.abs(x) < MIN_LABEL_OFFSET ? 0 : x, y, height };
}

/** A label is looked for inside a round bead first. One that is off center is on a square cell. */
function locateLabel(edges: Float64Array): CellLayout["label"] {
  const label = locateStrokes(edges, BEAD_INDEXES);
  return Math.abs(label.y) < MIN_LABEL_OFFSET
    ? { ...label, x: 0 }
    : locateStrokes(edges, CELL_INDEXES);
}

/** A map of one cell's luma, with the luma of its fill and the energy of its vertical strokes. */
type CellProbe = { cellIndex: number; lumas: Int32Array; fill: number; edgeEnergy: number };

function probeCell(chart: ChartImage, cellIndex: number): CellProbe {
  const window = { x: 0, y: 0, width: 1, height: 1, columns: MAP_SIDE, rows: MAP_SIDE };
  const lumas = new Int32Array(MAP_POINTS.length);
  accumulateLuma(chart, getCellFrame(chart.lattice, cellIndex), window, 1, lumas);
  const ringLumas = RING_INDEXES.map((index) => lumas[index]);
  let edgeEnergy = 0;
  for (const index of CELL_INDEXES) {
    const edge = lumas[index + 1] - lumas[index - 1];
    edgeEnergy += edge * edge;
  }
  return { cellIndex, lumas, fill: computeQuantile(ringLumas, 0.5) | 0, edgeEnergy };
}

function sumEdges(probes: CellProbe[]): Float64Array {
  const edges = new Float64Array(MAP_POINTS.length);
  for (const { lumas } of probes) {
    for (const index of CELL_INDEXES) {
      const edge = lumas[index + 1] - lumas[index - 1];
      edges[index] += edge * edge;
    }
  }
  return edges;
}

function chooseFillPoints(probes: CellProbe[]): CellLayout["fillPoints"] {
  return FILL_CANDIDATES.map(({ index, x, y, radius }) => {
    let deviation = 0;
    for (const { lumas, fill } of probes) deviation += Math.abs(lumas[index] - fill);
    return { x, y, cost: deviation / probes.length + CENTER_PREFERENCE * radius * radius };
  })
    .sort((first, second) => first.cost - second.cost)
    .slice(0, FILL_POINT_COUNT);
}

/** Learns the chart's style from a sample of its cells, so that no tool needs a rule of its own. */
export function measureLayout(chart: ChartImage): CellLayout {
  const { width, height } = chart.lattice;
  const probes = listScatteredIndexes(width * height, PROBED_CELL_COUNT).map((cellIndex) =>
    probeCell(chart, cellIndex),
  );
  // The checkerboard, dot or dash of an empty cell says nothing about where labels are.
  const beadProbes = probes.filter(({ fill }) => fill < BEAD_PROBES.maxLuma);
  const labelProbes = beadProbes.length < BEAD_PROBES.minCount ? probes : beadProbes;
  const markedCells = probes
    .filter(({ edgeEnergy }) => edgeEnergy > 0)
    .sort((first, second) => second.edgeEnergy - first.edgeEnergy)
    .map(({ cellIndex }) => cellIndex);
  return {
    fillPoints: chooseFillPoints(probes),
    label: locateLabel(sumEdges(labelProbes)),
    markedCells,
  };
}
