import type { DoseNoteKey } from '../entities/dose';
import { removeFloatError } from '../interpretation/removeFloatError';
import {
  ADULT_DOSING_WEIGHT_KG,
  CHILD_PLATELET_MILLILITERS_PER_KG,
  MAX_CHILD_PLATELET_MILLILITERS,
  MAX_FIRST_PLATELET_UNITS,
} from './doseRules';

export interface PlateletDoseInput {
  extemAmplitudeMm: number;
  /** The low limit of the parameter that `extemAmplitudeMm` was read from. */
  lowLimitMm: number;
  plateletMmPerUnit: number;
  weightKg: number | null;
  /** The context or the range set is pediatric. Read only when `weightKg` is `null`. */
  isPediatric: boolean;
}

export interface PlateletDose {
  /** Adult pooled or apheresis doses. */
  units: number | null;
  /** Set instead of `units` for a child. */
  milliliters: number | null;
  notes: DoseNoteKey[];
}

function calculateAdultDose({
  extemAmplitudeMm,
  lowLimitMm,
  plateletMmPerUnit,
}: PlateletDoseInput): PlateletDose {
  const units = Math.max(1, Math.ceil(removeFloatError((lowLimitMm - extemAmplitudeMm) / plateletMmPerUnit)));
  return {
    units,
    milliliters: null,
    notes: units > MAX_FIRST_PLATELET_UNITS ? ['plateletsAboveFirstDose'] : [],
  };
}

function calculateChildDose(weightKg: number): PlateletDose {
  const milliliters = Math.round(removeFloatError(weightKg * CHILD_PLATELET_MILLILITERS_PER_KG));
  if (milliliters > MAX_CHILD_PLATELET_MILLILITERS) {
    return { units: null, milliliters: MAX_CHILD_PLATELET_MILLILITERS, notes: ['plateletVolumeCapped'] };
  }
  return { units: null, milliliters, notes: [] };
}

export function calculatePlateletDose(input: PlateletDoseInput): PlateletDose {
  const { weightKg, isPediatric } = input;
  if (weightKg === null) {
    return isPediatric
      ? { units: null, milliliters: null, notes: ['plateletsNeedWeight'] }
      : calculateAdultDose(input);
  }
  return weightKg < ADULT_DOSING_WEIGHT_KG ? calculateChildDose(weightKg) : calculateAdultDose(input);
}
