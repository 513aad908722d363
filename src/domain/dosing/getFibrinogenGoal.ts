import type { RangeSetId } from '../entities/rangeSet';
import { INPUT_LIMITS } from '../entry/parseFieldText';
import { FIBTEM_A5_GOAL_MM, OBSTETRIC_FIBTEM_A5_GOAL_MM } from './doseRules';

export interface FibrinogenGoal {
  goalMm: number;
  /** The smallest whole target increase that reaches `goalMm`. */
  increaseMm: number;
}

/** Returns `null` when `fibtemA5` is blank, or closer to the goal than the smallest target increase. */
export function getFibrinogenGoal(fibtemA5: number | null, rangeSetId: RangeSetId): FibrinogenGoal | null {
  if (fibtemA5 === null) return null;

  const goalMm = rangeSetId === 'obstetric' ? OBSTETRIC_FIBTEM_A5_GOAL_MM : FIBTEM_A5_GOAL_MM;
  const deficitMm = goalMm - fibtemA5;
  if (deficitMm < INPUT_LIMITS.fibrinogenTargetIncreaseMm.min) return null;
  return { goalMm, increaseMm: Math.ceil(deficitMm) };
}
