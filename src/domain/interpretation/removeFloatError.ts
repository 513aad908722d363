const PRECISION_FACTOR = 1e9;

/**
 * Rounds a computed `value` to 9 decimals before it is compared or rounded further.
 * In binary floating point 32.2 − 24.2 is 8.000000000000004, which would add a platelet unit.
 */
export function removeFloatError(value: number): number {
  return Math.round(value * PRECISION_FACTOR) / PRECISION_FACTOR;
}
