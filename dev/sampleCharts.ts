/** Relative to `dev/public`, which Metro serves. `writeSampleCharts.ts` draws them at start-up. */
export const SAMPLE_CHART_PATHS = [
  "samples/labeled.jpg",
  "samples/photographed.jpg",
  "samples/unlabeled.jpg",
] as const;
