import type { CaseInput } from '../../entities/evaluation';
import { isMarkedlyLow, readAmplitude } from '../measurement';
import {
  createFoundOutcome,
  createNotAssessableOutcome,
  NOT_FOUND,
  type PatternOutcome,
} from '../patternOutcome';

export function assessPlateletDeficit(input: CaseInput, { hasLysis }: { hasLysis: boolean }): PatternOutcome {
  const extem = readAmplitude(input, 'EXTEM');
  if (!extem) return createNotAssessableOutcome('PLATELET_DEFICIT', 'noExtemAmplitude');
  if (!extem.isLow) return NOT_FOUND;

  const isMarked = isMarkedlyLow(extem);
  const fibtem = readAmplitude(input, 'FIBTEM');
  if (!fibtem) return createNotAssessableOutcome('PLATELET_DEFICIT', 'lowExtemWithoutFibtem');
  if (fibtem.isLow) {
    const reasonKey = isMarked ? 'maskedByFibrinogenWeakClot' : 'maskedByFibrinogen';
    return createNotAssessableOutcome('PLATELET_DEFICIT', reasonKey, 'FIBRINOGEN_DEFICIT');
  }

  const aptem = readAmplitude(input, 'APTEM');
  const isExplainedByLysis = hasLysis && aptem !== null && !aptem.isLow;
  return createFoundOutcome('PLATELET_DEFICIT', {
    isMarked,
    evidence: [extem.fieldKey, fibtem.fieldKey],
    overridingAdvice: isExplainedByLysis ? ['treatLysisFirst'] : [],
  });
}
