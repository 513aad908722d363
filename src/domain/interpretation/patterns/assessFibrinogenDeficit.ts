import type { CaseInput } from '../../entities/evaluation';
import { isMarkedlyLow, readAmplitude } from '../measurement';
import {
  createFoundOutcome,
  createNotAssessableOutcome,
  NOT_FOUND,
  type PatternOutcome,
} from '../patternOutcome';

export function assessFibrinogenDeficit(input: CaseInput): PatternOutcome {
  const fibtem = readAmplitude(input, 'FIBTEM');
  if (!fibtem) return createNotAssessableOutcome('FIBRINOGEN_DEFICIT', 'noFibtemAmplitude');
  if (!fibtem.isLow) return NOT_FOUND;

  const extem = readAmplitude(input, 'EXTEM');
  const isClotWeak = extem !== null && isMarkedlyLow(extem);
  const isClotFirm = extem !== null && !extem.isLow;
  const isObstetric = input.context === 'obstetric' || input.rangeSet.id === 'obstetric';

  return createFoundOutcome('FIBRINOGEN_DEFICIT', {
    isMarked: isMarkedlyLow(fibtem) || isClotWeak,
    evidence: isClotWeak ? [fibtem.fieldKey, extem.fieldKey] : [fibtem.fieldKey],
    caveats: isClotFirm && !isObstetric ? ['clotFirmOverall'] : [],
  });
}
