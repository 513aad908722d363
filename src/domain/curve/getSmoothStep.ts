/** Eases `fraction` from 0 to 1 with a level start and end, and stays at 1 beyond it. */
export function getSmoothStep(fraction: number): number {
  return fraction >= 1 ? 1 : fraction * fraction * (3 - 2 * fraction);
}
