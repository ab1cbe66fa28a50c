"worklet";

/** An in-place radix-2 Fourier transform. The length must be a power of two. */
function transformFourier(real: Float64Array, imaginary: Float64Array): void {
  const length = real.length;
  for (let index = 1, reversed = 0; index < length; index++) {
    let bit = length >> 1;
    for (; reversed & bit; bit >>= 1) reversed ^= bit;
    reversed ^= bit;
    if (index < reversed) {
      const swappedReal = real[index];
      const swappedImaginary = imaginary[index];
      real[index] = real[reversed];
      imaginary[index] = imaginary[reversed];
      real[reversed] = swappedReal;
      imaginary[reversed] = swappedImaginary;
    }
  }
  for (let half = 1; half < length; half *= 2) {
    for (let offset = 0; offset < half; offset++) {
      const cosine = Math.cos((Math.PI * offset) / half);
      const sine = -Math.sin((Math.PI * offset) / half);
      for (let even = offset; even < length; even += 2 * half) {
        const odd = even + half;
        const turnedReal = real[odd] * cosine - imaginary[odd] * sine;
        const turnedImaginary = real[odd] * sine + imaginary[odd] * cosine;
        real[odd] = real[even] - turnedReal;
        imaginary[odd] = imaginary[even] - turnedImaginary;
        real[even] += turnedReal;
        imaginary[even] += turnedImaginary;
      }
    }
  }
}

/**
 * The pooled autocorrelation of `profiles` (of equal length, with zero mean), for lags up to half
 * that length. It is 1 at lag 0, or 0 everywhere for flat profiles.
 */
export function autocorrelate(profiles: Float32Array[]): Float32Array {
  const length = profiles[0].length;
  const lagCount = length >> 1;
  const paddedLength = 2 ** Math.ceil(Math.log2(length + lagCount));
  const power = new Float64Array(paddedLength);
  // One transform takes two profiles: their cross terms fall in the unused imaginary result.
  for (let index = 0; index < profiles.length; index += 2) {
    const real = new Float64Array(paddedLength);
    const imaginary = new Float64Array(paddedLength);
    real.set(profiles[index]);
    if (index + 1 < profiles.length) imaginary.set(profiles[index + 1]);
    transformFourier(real, imaginary);
    for (let bin = 0; bin < paddedLength; bin++) {
      power[bin] += real[bin] * real[bin] + imaginary[bin] * imaginary[bin];
    }
  }
  transformFourier(power, new Float64Array(paddedLength));
  const correlations = new Float32Array(lagCount);
  if (power[0] <= 0) return correlations;
  for (let lag = 0; lag < lagCount; lag++) {
    correlations[lag] = (power[lag] / power[0]) * (length / (length - lag));
  }
  return correlations;
}
