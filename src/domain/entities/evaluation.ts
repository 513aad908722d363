import type { ChannelResult, FieldKey } from './channel';
import type { DoseConstants, DoseResult } from './dose';
import type { Finding, FindingCode, NotAssessablePattern } from './finding';
import type { RangeSet } from './rangeSet';

export const CLINICAL_CONTEXTS = [
  'trauma',
  'cardiac',
  'obstetric',
  'perioperative',
  'pediatric',
  'other',
] as const;
export type ClinicalContext = (typeof CLINICAL_CONTEXTS)[number];

export interface CaseInput {
  weightKg: number | null;
  context: ClinicalContext;
  /** An absent channel is all blank. */
  channels: ChannelResult[];
  rangeSet: RangeSet;
  doseConstants: DoseConstants;
  fibrinogenTargetIncreaseMm: number;
}

// Case note keys and typo codes are stored in records: add values, never rename or remove one.
export const CASE_NOTE_KEYS = [
  'tranexamicAcidWithoutDelay',
  'heparinPartlyCorrected',
  'heptemHighNotHeparin',
  'flatFibtem',
] as const;
export type CaseNoteKey = (typeof CASE_NOTE_KEYS)[number];

export const TYPO_CODES = [
  'amplitudeAboveMcf',
  'fibtemAboveExtem',
  'cftWithLowMcf',
  'lowWeightForContext',
  'highWeightForRangeSet',
] as const;
export type TypoCode = (typeof TYPO_CODES)[number];

export interface TypoPrompt {
  code: TypoCode;
  /** The suspect field, then the field that it contradicts; empty for a prompt about the weight. */
  fieldKeys: FieldKey[];
}

export interface Evaluation {
  /** In treatment order. */
  findings: Finding[];
  /** In treatment order. */
  notAssessable: NotAssessablePattern[];
  doses: DoseResult;
  caseNotes: CaseNoteKey[];
  /** Out-of-range fields that are in no finding's evidence. */
  otherOutOfRangeFields: FieldKey[];
  typoPrompts: TypoPrompt[];
}

export function hasFinding({ findings }: Evaluation, code: FindingCode): boolean {
  return findings.some((finding) => finding.code === code);
}
