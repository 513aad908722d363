import type { FieldKey } from '../../entities/channel';
import type { CaseInput } from '../../entities/evaluation';
import type { AdviceKey } from '../../entities/finding';
import { readMeasurement } from '../measurement';
import {
  createFoundOutcome,
  createNotAssessableOutcome,
  NOT_FOUND,
  type PatternOutcome,
} from '../patternOutcome';
import { removeFloatError } from '../removeFloatError';
import { APTEM_MCF_GAIN_MM, MARKED_LYSIS_PERCENT } from '../ruleConstants';

function hasAptemMcfGain(input: CaseInput): boolean {
  const extemMcf = readMeasurement(input, 'EXTEM.mcf');
  const aptemMcf = readMeasurement(input, 'APTEM.mcf');
  if (!extemMcf || !aptemMcf) return false;
  return removeFloatError(aptemMcf.value - extemMcf.value) >= APTEM_MCF_GAIN_MM;
}

export function assessHyperfibrinolysis(input: CaseInput): PatternOutcome {
  const extemMl = readMeasurement(input, 'EXTEM.ml');
  if (!extemMl) return createNotAssessableOutcome('HYPERFIBRINOLYSIS', 'noExtemMl');
  if (!extemMl.isHigh) return NOT_FOUND;

  const aptemMl = readMeasurement(input, 'APTEM.ml');
  const isConfirmedByMcf = hasAptemMcfGain(input);
  const isConfirmed = isConfirmedByMcf || (aptemMl !== null && !aptemMl.isHigh);

  const evidence: FieldKey[] = [extemMl.fieldKey];
  if (aptemMl) evidence.push(aptemMl.fieldKey);
  if (isConfirmedByMcf) evidence.push('EXTEM.mcf', 'APTEM.mcf');

  const caveats: AdviceKey[] = [];
  if (!isConfirmed) caveats.push(aptemMl ? 'lysisNotConfirmed' : 'confirmLysisWithAptem');
  if (input.rangeSet.id === 'pediatric') caveats.push('lysisCommonInChildren');

  const isMarked = isConfirmed || extemMl.value >= MARKED_LYSIS_PERCENT;
  return createFoundOutcome('HYPERFIBRINOLYSIS', { isMarked, evidence, caveats });
}
