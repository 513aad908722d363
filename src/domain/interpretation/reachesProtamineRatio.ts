import { readMeasurement, type MeasurementSource } from './measurement';
import { removeFloatError } from './removeFloatError';
import { PROTAMINE_CT_RATIO } from './ruleConstants';

/** Whether INTEM CT ÷ HEPTEM CT is at least `PROTAMINE_CT_RATIO`; `false` when either is blank. */
export function reachesProtamineRatio(source: MeasurementSource): boolean {
  const intemCt = readMeasurement(source, 'INTEM.ct');
  const heptemCt = readMeasurement(source, 'HEPTEM.ct');
  if (!intemCt || !heptemCt) return false;

  // Multiplied rather than divided, because a HEPTEM CT of 0 is accepted input.
  return intemCt.value >= removeFloatError(heptemCt.value * PROTAMINE_CT_RATIO);
}
