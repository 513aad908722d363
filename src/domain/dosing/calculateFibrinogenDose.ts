import { removeFloatError } from '../interpretation/removeFloatError';
import {
  ADULT_DOSING_WEIGHT_KG,
  ADULT_FIBRINOGEN_STEP_GRAMS,
  CHILD_FIBRINOGEN_STEP_GRAMS,
  CRYOPRECIPITATE_UNITS_PER_GRAM,
  HIGH_FIBRINOGEN_DOSE_GRAMS,
} from './doseRules';

export interface FibrinogenDoseInput {
  targetIncreaseMm: number;
  weightKg: number;
  fibrinogenDivisor: number;
}

export interface FibrinogenDose {
  grams: number;
  /** Child dose only: the rounded `grams` per kilogram, so that the two figures agree. */
  milligramsPerKg: number | null;
  /** Adult dose only. */
  cryoprecipitateUnits: number | null;
  isAboveUsualFirstDose: boolean;
}

export const MILLIGRAMS_PER_GRAM = 1000;

/** Rounds half up to a multiple of `step`, and never to 0. */
function roundToStep(value: number, step: number): number {
  const stepCount = Math.max(1, Math.round(removeFloatError(value / step)));
  return removeFloatError(stepCount * step);
}

export function calculateFibrinogenDose({
  targetIncreaseMm,
  weightKg,
  fibrinogenDivisor,
}: FibrinogenDoseInput): FibrinogenDose {
  const isChild = weightKg < ADULT_DOSING_WEIGHT_KG;
  const stepGrams = isChild ? CHILD_FIBRINOGEN_STEP_GRAMS : ADULT_FIBRINOGEN_STEP_GRAMS;
  const grams = roundToStep((targetIncreaseMm * weightKg) / fibrinogenDivisor, stepGrams);

  return {
    grams,
    milligramsPerKg: isChild ? roundToStep((grams * MILLIGRAMS_PER_GRAM) / weightKg, 1) : null,
    cryoprecipitateUnits: isChild ? null : roundToStep(grams * CRYOPRECIPITATE_UNITS_PER_GRAM, 1),
    isAboveUsualFirstDose: grams > HIGH_FIBRINOGEN_DOSE_GRAMS,
  };
}
