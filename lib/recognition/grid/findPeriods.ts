"worklet";

/** A spacing at which the edges along one axis repeat. */
export type Period = {
  /** In the unit of the autocorrelation's lags. */
  length: number;
  /** How far the autocorrelation peaks stand out at the first multiples of `length`: their mean. */
  strength: number;
  /** The lowest of those peaks. A fraction of the true pitch misses some, so its value is low. */
  minStrength: number;
};

/** Multiples of a period that are tested. The fifth is left out because heavy lines raise it. */
const MULTIPLE_COUNT = 4;

/** A lower autocorrelation peak is noise. */
const MIN_STRENGTH = 0.02;

function findPeakLag(correlations: Float32Array, center: number, radius: number): number {
  let peak = Math.round(center);
  const last = Math.min(correlations.length - 2, Math.round(center + radius));
  for (let lag = Math.round(center - radius); lag <= last; lag++) {
    if (correlations[lag] > correlations[peak]) peak = lag;
  }
  return peak;
}

/** The offset from -0.5 to 0.5 of the vertex of the parabola through three values around a peak. */
export function interpolatePeak(before: number, peak: number, after: number): number {
  const curvature = 2 * peak - before - after;
  return curvature > 0 ? Math.max(-0.5, Math.min(0.5, (after - before) / (2 * curvature))) : 0;
}

function measurePeriod(correlations: Float32Array, sums: Float64Array, firstLag: number): Period {
  let length = firstLag;
  const heights: number[] = [];
  for (let multiple = 1; multiple <= MULTIPLE_COUNT; multiple++) {
    if (multiple * length > correlations.length - 2) break;
    const lag = findPeakLag(correlations, multiple * length, Math.max(0.6, length * 0.06));
    const offset = interpolatePeak(correlations[lag - 1], correlations[lag], correlations[lag + 1]);
    const start = Math.round(lag - length / 2);
    const end = Math.min(correlations.length, start + Math.round(length));
    heights.push(correlations[lag] - (sums[end] - sums[start]) / (end - start));
    length = (lag + offset) / multiple;
  }
  const strength = heights.reduce((sum, height) => sum + height, 0) / heights.length;
  return { length, strength, minStrength: Math.min(...heights) };
}

/** The periods from `minPeriod` to `maxPeriod` that `correlations` supports, shortest first. */
export function findPeriods(
  correlations: Float32Array,
  minPeriod: number,
  maxPeriod: number,
): Period[] {
  const sums = new Float64Array(correlations.length + 1);
  for (let lag = 0; lag < correlations.length; lag++) sums[lag + 1] = sums[lag] + correlations[lag];
  const periods: Period[] = [];
  for (let lag = Math.floor(minPeriod); lag <= maxPeriod; lag++) {
    if (correlations[lag] <= correlations[lag - 1] || correlations[lag] < correlations[lag + 1]) {
      continue;
    }
    const period = measurePeriod(correlations, sums, lag);
    if (period.length >= minPeriod && period.minStrength >= MIN_STRENGTH) periods.push(period);
  }
  return periods;
}
