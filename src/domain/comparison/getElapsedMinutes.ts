import type { Interpretation } from '../entities/interpretation';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Whole minutes between two tests; 0 when the device clock was set back between them. */
export function getElapsedMinutes(earlier: Interpretation, later: Interpretation): number {
  const elapsedMs = Date.parse(later.createdAt) - Date.parse(earlier.createdAt);
  return Math.max(0, Math.round(elapsedMs / MILLISECONDS_PER_MINUTE));
}
