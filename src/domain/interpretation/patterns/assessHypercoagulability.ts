import type { FieldKey } from '../../entities/channel';
import type { CaseInput } from '../../entities/evaluation';
import { readMeasurement } from '../measurement';
import {
  createFoundOutcome,
  createNotAssessableOutcome,
  NOT_FOUND,
  type PatternOutcome,
} from '../patternOutcome';
import { MARKED_HYPERCOAGULABLE_CHANNEL_COUNT } from '../ruleConstants';

const MCF_FIELDS: FieldKey[] = ['EXTEM.mcf', 'INTEM.mcf', 'FIBTEM.mcf'];

export function assessHypercoagulability(input: CaseInput): PatternOutcome {
  const mcfMeasurements = MCF_FIELDS.flatMap((fieldKey) => readMeasurement(input, fieldKey) ?? []);
  if (mcfMeasurements.length === 0) return createNotAssessableOutcome('HYPERCOAGULABLE', 'noMcf');

  const evidence = mcfMeasurements.filter((mcf) => mcf.isHigh).map((mcf) => mcf.fieldKey);
  if (evidence.length === 0) return NOT_FOUND;

  const isMarked = evidence.length >= MARKED_HYPERCOAGULABLE_CHANNEL_COUNT;
  return createFoundOutcome('HYPERCOAGULABLE', { isMarked, evidence });
}
