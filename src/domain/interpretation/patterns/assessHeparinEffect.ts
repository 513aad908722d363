import type { CaseInput } from '../../entities/evaluation';
import { readMeasurement } from '../measurement';
import {
  createFoundOutcome,
  createNotAssessableOutcome,
  NOT_FOUND,
  type PatternOutcome,
} from '../patternOutcome';
import { reachesProtamineRatio } from '../reachesProtamineRatio';
import { removeFloatError } from '../removeFloatError';
import { HEPARIN_SHORTENING_PERCENT } from '../ruleConstants';

export function assessHeparinEffect(input: CaseInput): PatternOutcome {
  const intemCt = readMeasurement(input, 'INTEM.ct');
  if (!intemCt) return createNotAssessableOutcome('HEPARIN_EFFECT', 'noIntemCt');
  if (!intemCt.isHigh) return NOT_FOUND;

  const heptemCt = readMeasurement(input, 'HEPTEM.ct');
  if (!heptemCt) return createNotAssessableOutcome('HEPARIN_EFFECT', 'noHeptemCt');
  if (heptemCt.value >= intemCt.value) return NOT_FOUND;

  const shorteningPercent = removeFloatError(100 * (1 - heptemCt.value / intemCt.value));
  const isMarked = shorteningPercent >= HEPARIN_SHORTENING_PERCENT;
  if (heptemCt.isHigh && !isMarked) return NOT_FOUND;

  return createFoundOutcome('HEPARIN_EFFECT', {
    isMarked,
    evidence: [intemCt.fieldKey, heptemCt.fieldKey],
    overridingAdvice: reachesProtamineRatio(input) ? [] : ['repeatWithoutProtamine'],
  });
}
