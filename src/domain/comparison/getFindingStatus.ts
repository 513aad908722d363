import { getFieldValue, type FieldKey } from '../entities/channel';
import { hasFinding } from '../entities/evaluation';
import type { Finding, FindingCode } from '../entities/finding';
import type { Interpretation } from '../entities/interpretation';
import { getFieldLimits, getRangeStatus, type RangeStatus } from '../entities/rangeSet';

export type FindingStatus =
  | 'persisting'
  | 'new'
  /** Found now; the previous test could not assess it. */
  | 'nowAssessable'
  | 'resolved'
  /** Lysis that is absent now, which is not final because ML grows during a run. */
  | 'notSeenSoFar'
  /** Found before; the values that it needs were not all measured again. */
  | 'notReassessed'
  /** Found before; another finding masks it now. */
  | 'nowMasked'
  /** Found before and not now, but its triggering value is still outside the previous test's limits. */
  | 'inconclusive';

/** Each high MCF triggers hypercoagulability by itself. Every other pattern has one triggering field. */
function getTriggerFields(finding: Finding): FieldKey[] {
  return finding.code === 'HYPERCOAGULABLE' ? finding.evidence : finding.evidence.slice(0, 1);
}

function isBlank(test: Interpretation, fieldKey: FieldKey): boolean {
  return getFieldValue(test.channels, fieldKey) === null;
}

function getPresentStatus(finding: Finding, previous: Interpretation): FindingStatus {
  if (hasFinding(previous, finding.code)) return 'persisting';
  if (previous.notAssessable.some(({ code }) => code === finding.code)) return 'nowAssessable';

  const isInNewChannels =
    finding.code === 'HYPERCOAGULABLE' && finding.evidence.every((fieldKey) => isBlank(previous, fieldKey));
  return isInNewChannels ? 'nowAssessable' : 'new';
}

/** Reads both tests against the previous test's limits, so that a change of range set resolves nothing. */
function isTriggerStillAbnormal(
  finding: Finding,
  previous: Interpretation,
  current: Interpretation,
): boolean {
  const getStatus = (test: Interpretation, fieldKey: FieldKey): RangeStatus =>
    getRangeStatus(getFieldValue(test.channels, fieldKey), getFieldLimits(previous.rangeSet, fieldKey));

  // After protamine, INTEM CT can stay high for a cause that HEPTEM shows is not heparin.
  const isHeparinExcluded =
    current.caseNotes.includes('heptemHighNotHeparin') && getStatus(current, 'HEPTEM.ct') === 'high';
  if (finding.code === 'HEPARIN_EFFECT' && isHeparinExcluded) return false;

  return getTriggerFields(finding).some(
    (fieldKey) => getStatus(current, fieldKey) === getStatus(previous, fieldKey),
  );
}

function getAbsentStatus(finding: Finding, previous: Interpretation, current: Interpretation): FindingStatus {
  const notAssessable = current.notAssessable.find(({ code }) => code === finding.code);
  if (notAssessable) return notAssessable.maskedBy ? 'nowMasked' : 'notReassessed';
  if (getTriggerFields(finding).some((fieldKey) => isBlank(current, fieldKey))) return 'notReassessed';
  if (isTriggerStillAbnormal(finding, previous, current)) return 'inconclusive';
  return finding.code === 'HYPERFIBRINOLYSIS' ? 'notSeenSoFar' : 'resolved';
}

/** Returns `null` for a pattern that neither test found. */
export function getFindingStatus(
  code: FindingCode,
  previous: Interpretation,
  current: Interpretation,
): FindingStatus | null {
  const currentFinding = current.findings.find((finding) => finding.code === code);
  if (currentFinding) return getPresentStatus(currentFinding, previous);

  const previousFinding = previous.findings.find((finding) => finding.code === code);
  return previousFinding ? getAbsentStatus(previousFinding, previous, current) : null;
}
