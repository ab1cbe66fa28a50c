"worklet";

import type { RgbaImage } from "@/lib/image/rgbaImage";

import type { LabelReader } from "../labels/labelReader";
import { sampleLabelPatch } from "../labels/sampleLabelPatch";
import type { Lattice } from "../types";
import { createChartImage } from "./cellSampler";
import { type CellLayout, measureLayout } from "./measureLayout";

export type OrientedChart = { lattice: Lattice; layout: CellLayout };

const PROBED_LABEL_COUNT = 8;
/** The labels are picked from this many of the most distinct cells, to get several codes. */
const CANDIDATE_CELL_COUNT = 32;
/** With this share of upright or blank cells, no other orientation needs to be tried. */
const CONCLUSIVE_SHARE = 0.85;
/** Another orientation must read this much larger a share of the cells than the given one. */
const MIN_ROTATION_GAIN = 0.25;
/** It must also read this share, since the glints on real beads can pass for some text. */
const MIN_ROTATED_SHARE = 0.65;

/** The same cells, numbered from what was the top right corner. */
function rotateLattice({ width, height, vertices }: Lattice): Lattice {
  const rotated = new Float32Array(vertices.length);
  for (let row = 0; row <= width; row++) {
    for (let column = 0; column <= height; column++) {
      const source = 2 * (column * (width + 1) + width - row);
      const target = 2 * (row * (height + 1) + column);
      rotated[target] = vertices[source];
      rotated[target + 1] = vertices[source + 1];
    }
  }
  return { width: height, height: width, vertices: rotated };
}

function probeOrientation(
  image: RgbaImage,
  lattice: Lattice,
  readLabel: LabelReader,
): { chart: OrientedChart; textShare: number; blankShare: number } {
  const chartImage = createChartImage(image, lattice);
  const layout = measureLayout(chartImage);
  const candidates = layout.markedCells.slice(0, CANDIDATE_CELL_COUNT);
  const stride = Math.ceil(candidates.length / PROBED_LABEL_COUNT);
  const readings = candidates
    .filter((_, rank) => rank % stride === 0)
    .map((cell) => readLabel(sampleLabelPatch(chartImage, layout, [cell])));
  const count = Math.max(1, readings.length);
  return {
    chart: { lattice, layout },
    textShare: readings.reduce((sum, { text }) => sum + text, 0) / count,
    blankShare: 1 - readings.reduce((sum, { blank }) => sum + 1 - blank, 0) / count,
  };
}

/** Turns the lattice of a sideways or upside-down photo so that its labels are upright. */
export function orientChart(
  image: RgbaImage,
  lattice: Lattice,
  readLabel: LabelReader,
): OrientedChart {
  const given = probeOrientation(image, lattice, readLabel);
  if (given.textShare + given.blankShare >= CONCLUSIVE_SHARE) return given.chart;

  let best = {
    ...given,
    textShare: Math.max(MIN_ROTATED_SHARE, given.textShare + MIN_ROTATION_GAIN),
  };
  let rotated = lattice;
  for (let turns = 1; turns < 4; turns++) {
    rotated = rotateLattice(rotated);
    const probe = probeOrientation(image, rotated, readLabel);
    if (probe.textShare > best.textShare) best = probe;
  }
  return best.chart;
}
