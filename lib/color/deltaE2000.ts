"worklet";

import type { Lab } from "./lab";

const RADIANS_PER_DEGREE = Math.PI / 180;
const CHROMA_WEIGHT_MIDPOINT = 25 ** 7;

// Powers are written as products here, because `**` calls pow() in an interpreter.

function computeHueDegrees(a: number, b: number): number {
  const degrees = Math.atan2(b, a) / RADIANS_PER_DEGREE;
  return degrees < 0 ? degrees + 360 : degrees;
}

function computeChromaWeight(chroma: number): number {
  const cube = chroma * chroma * chroma;
  const power = cube * cube * chroma;
  return Math.sqrt(power / (power + CHROMA_WEIGHT_MIDPOINT));
}

/** The CIEDE2000 color difference, as formulated by Sharma, Wu and Dalal (2005). */
export function computeDeltaE2000(first: Lab, second: Lab): number {
  const inputChroma =
    (Math.sqrt(first.a * first.a + first.b * first.b) +
      Math.sqrt(second.a * second.a + second.b * second.b)) /
    2;
  const aScale = 1.5 - 0.5 * computeChromaWeight(inputChroma);
  const a1 = first.a * aScale;
  const a2 = second.a * aScale;
  const chroma1 = Math.sqrt(a1 * a1 + first.b * first.b);
  const chroma2 = Math.sqrt(a2 * a2 + second.b * second.b);
  const hue1 = computeHueDegrees(a1, first.b);
  const hue2 = computeHueDegrees(a2, second.b);

  let hueDifference = hue2 - hue1;
  let meanHue = (hue1 + hue2) / 2;
  if (Math.abs(hueDifference) > 180) {
    hueDifference -= 360 * Math.sign(hueDifference);
    meanHue = (meanHue + 180) % 360;
  }

  const meanChroma = (chroma1 + chroma2) / 2;
  const lightnessOffset = (first.l + second.l) / 2 - 50;
  const squaredOffset = lightnessOffset * lightnessOffset;
  const hueRadians = meanHue * RADIANS_PER_DEGREE;
  const hueWeight =
    1 -
    0.17 * Math.cos(hueRadians - 30 * RADIANS_PER_DEGREE) +
    0.24 * Math.cos(2 * hueRadians) +
    0.32 * Math.cos(3 * hueRadians + 6 * RADIANS_PER_DEGREE) -
    0.2 * Math.cos(4 * hueRadians - 63 * RADIANS_PER_DEGREE);

  const lightnessTerm =
    (second.l - first.l) / (1 + (0.015 * squaredOffset) / Math.sqrt(20 + squaredOffset));
  const chromaTerm = (chroma2 - chroma1) / (1 + 0.045 * meanChroma);
  const hueTerm =
    (2 * Math.sqrt(chroma1 * chroma2) * Math.sin((hueDifference / 2) * RADIANS_PER_DEGREE)) /
    (1 + 0.015 * meanChroma * hueWeight);
  const blueOffset = (meanHue - 275) / 25;
  const rotationRadians = 60 * Math.exp(-blueOffset * blueOffset) * RADIANS_PER_DEGREE;
  const rotation = -2 * computeChromaWeight(meanChroma) * Math.sin(rotationRadians);

  return Math.sqrt(
    lightnessTerm * lightnessTerm +
      chromaTerm * chromaTerm +
      hueTerm * hueTerm +
      rotation * chromaTerm * hueTerm,
  );
}
