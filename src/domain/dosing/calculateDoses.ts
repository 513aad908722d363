import { getFieldValue } from '../entities/channel';
import type { DoseResult } from '../entities/dose';
import type { CaseInput } from '../entities/evaluation';
import type { Measurement } from '../interpretation/measurement';
import { removeFloatError } from '../interpretation/removeFloatError';
import { calculateFibrinogenDose } from './calculateFibrinogenDose';
import { calculatePlateletDose } from './calculatePlateletDose';

interface DoseIndications {
  hasFibrinogenDeficit: boolean;
  /** The low EXTEM amplitude of a platelet finding; `null` without that finding. */
  plateletDeficitAmplitude: Measurement | null;
}

function calculateFibrinogenFields(input: CaseInput): Partial<DoseResult> {
  const { weightKg, doseConstants, fibrinogenTargetIncreaseMm: targetIncreaseMm } = input;
  const fibtemA5 = getFieldValue(input.channels, 'FIBTEM.a5');
  const expectedFibtemA5Mm = fibtemA5 === null ? null : removeFloatError(fibtemA5 + targetIncreaseMm);
  if (weightKg === null) return { expectedFibtemA5Mm, notes: ['fibrinogenNeedsWeight'] };

  const { fibrinogenDivisor } = doseConstants;
  const dose = calculateFibrinogenDose({ targetIncreaseMm, weightKg, fibrinogenDivisor });
  return {
    fibrinogenGrams: dose.grams,
    fibrinogenMilligramsPerKg: dose.milligramsPerKg,
    cryoprecipitateUnits: dose.cryoprecipitateUnits,
    expectedFibtemA5Mm,
    notes: dose.isAboveUsualFirstDose ? ['fibrinogenAboveUsualFirstDose'] : [],
  };
}

export function calculateDoses(
  input: CaseInput,
  { hasFibrinogenDeficit, plateletDeficitAmplitude }: DoseIndications,
): DoseResult {
  const doses: DoseResult = {
    fibrinogenTargetIncreaseMm: input.fibrinogenTargetIncreaseMm,
    fibrinogenGrams: null,
    fibrinogenMilligramsPerKg: null,
    cryoprecipitateUnits: null,
    expectedFibtemA5Mm: null,
    plateletUnits: null,
    plateletMilliliters: null,
    notes: [],
  };
  // The two findings exclude each other: one needs a low FIBTEM amplitude, the other one that is not low.
  if (hasFibrinogenDeficit) return { ...doses, ...calculateFibrinogenFields(input) };
  if (!plateletDeficitAmplitude) return doses;

  const { units, milliliters, notes } = calculatePlateletDose({
    extemAmplitudeMm: plateletDeficitAmplitude.value,
    lowLimitMm: plateletDeficitAmplitude.lowLimit,
    plateletMmPerUnit: input.doseConstants.plateletMmPerUnit,
    weightKg: input.weightKg,
    isPediatric: input.context === 'pediatric' || input.rangeSet.id === 'pediatric',
  });
  return { ...doses, plateletUnits: units, plateletMilliliters: milliliters, notes };
}
