import type { CaseInput } from '../../entities/evaluation';
import type { AdviceKey } from '../../entities/finding';
import { readAmplitude, readMeasurement } from '../measurement';
import {
  createFoundOutcome,
  createNotAssessableOutcome,
  NOT_FOUND,
  type PatternOutcome,
} from '../patternOutcome';
import { reachesProtamineRatio } from '../reachesProtamineRatio';
import { removeFloatError } from '../removeFloatError';
import { MARKED_CT_MULTIPLE, MARKED_CT_MULTIPLE_WITH_LOW_FIBRINOGEN } from '../ruleConstants';

interface PrecedingFindings {
  hasHeparinEffect: boolean;
  hasFibrinogenDeficit: boolean;
}

/** The other causes of a long EXTEM CT to treat or exclude before giving factors, the most urgent first. */
function listOverridingAdvice(input: CaseInput, hasFibrinogenDeficit: boolean): AdviceKey[] {
  const intemCt = readMeasurement(input, 'INTEM.ct');
  const heptemCt = readMeasurement(input, 'HEPTEM.ct');

  const advice: AdviceKey[] = [];
  if (hasFibrinogenDeficit) advice.push('replaceFibrinogenFirst');
  if (!readAmplitude(input, 'FIBTEM')) advice.push('checkFibtemFirst');
  if (intemCt?.isHigh && !heptemCt) advice.push('runHeptemFirst');
  if (heptemCt?.isHigh && input.context === 'cardiac') advice.push('repeatForProtamineExcess');
  return advice;
}

export function assessFactorDeficit(
  input: CaseInput,
  { hasHeparinEffect, hasFibrinogenDeficit }: PrecedingFindings,
): PatternOutcome {
  const extemCt = readMeasurement(input, 'EXTEM.ct');
  if (!extemCt) return createNotAssessableOutcome('FACTOR_DEFICIT', 'noExtemCt');
  if (!extemCt.isHigh) return NOT_FOUND;
  if (hasHeparinEffect && reachesProtamineRatio(input)) {
    return createNotAssessableOutcome('FACTOR_DEFICIT', 'maskedByHeparin', 'HEPARIN_EFFECT');
  }

  const markedMultiple = hasFibrinogenDeficit ? MARKED_CT_MULTIPLE_WITH_LOW_FIBRINOGEN : MARKED_CT_MULTIPLE;
  return createFoundOutcome('FACTOR_DEFICIT', {
    isMarked: extemCt.value >= removeFloatError(extemCt.highLimit * markedMultiple),
    evidence: [extemCt.fieldKey],
    overridingAdvice: listOverridingAdvice(input, hasFibrinogenDeficit),
  });
}
