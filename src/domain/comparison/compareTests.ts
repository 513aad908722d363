import { FIELD_KEYS, getFieldValue, type FieldKey } from '../entities/channel';
import { FINDING_CODES, type FindingCode } from '../entities/finding';
import type { Interpretation } from '../entities/interpretation';
import { TREND_FIELDS } from './buildTrendSeries';
import { getElapsedMinutes } from './getElapsedMinutes';
import { getFindingStatus, type FindingStatus } from './getFindingStatus';

export interface FindingChange {
  code: FindingCode;
  status: FindingStatus;
}

export interface ValueChange {
  fieldKey: FieldKey;
  previousValue: number;
  currentValue: number;
}

export interface TestComparison {
  elapsedMinutes: number;
  /** The patterns that either test found, in treatment order. */
  findingChanges: FindingChange[];
  /** In the order of the entry form. */
  valueChanges: ValueChange[];
}

function listValueChanges(previous: Interpretation, current: Interpretation): ValueChange[] {
  const evidenceFields = [...previous.findings, ...current.findings].flatMap((finding) => finding.evidence);
  const relevantFields = new Set([...TREND_FIELDS, ...evidenceFields]);

  return FIELD_KEYS.filter((fieldKey) => relevantFields.has(fieldKey)).flatMap((fieldKey) => {
    const previousValue = getFieldValue(previous.channels, fieldKey);
    const currentValue = getFieldValue(current.channels, fieldKey);
    return previousValue === null || currentValue === null ? [] : [{ fieldKey, previousValue, currentValue }];
  });
}

export function compareTests(previous: Interpretation, current: Interpretation): TestComparison {
  return {
    elapsedMinutes: getElapsedMinutes(previous, current),
    findingChanges: FINDING_CODES.flatMap((code) => {
      const status = getFindingStatus(code, previous, current);
      return status ? [{ code, status }] : [];
    }),
    valueChanges: listValueChanges(previous, current),
  };
}
