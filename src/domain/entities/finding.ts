import type { FieldKey } from './channel';

/** In treatment order. */
export const FINDING_CODES = [
  'HYPERFIBRINOLYSIS',
  'HEPARIN_EFFECT',
  'FIBRINOGEN_DEFICIT',
  'PLATELET_DEFICIT',
  'FACTOR_DEFICIT',
  'HYPERCOAGULABLE',
] as const;
export type FindingCode = (typeof FINDING_CODES)[number];

export const SEVERITIES = ['mild', 'marked'] as const;
export type Severity = (typeof SEVERITIES)[number];

// Advice keys and reason keys are stored in records: add keys, never rename or remove one.
export const ADVICE_KEYS = [
  'antifibrinolytic',
  'confirmLysisWithAptem',
  'lysisNotConfirmed',
  'lysisCommonInChildren',
  'protamine',
  'repeatWithoutProtamine',
  'fibrinogen',
  'clotFirmOverall',
  'platelets',
  'treatLysisFirst',
  'factors',
  'replaceFibrinogenFirst',
  'checkFibtemFirst',
  'runHeptemFirst',
  'repeatForProtamineExcess',
  'noProcoagulant',
] as const;
export type AdviceKey = (typeof ADVICE_KEYS)[number];

/** The advice of each pattern when no variant replaces it. */
export const DEFAULT_ADVICE: Record<FindingCode, AdviceKey> = {
  HYPERFIBRINOLYSIS: 'antifibrinolytic',
  HEPARIN_EFFECT: 'protamine',
  FIBRINOGEN_DEFICIT: 'fibrinogen',
  PLATELET_DEFICIT: 'platelets',
  FACTOR_DEFICIT: 'factors',
  HYPERCOAGULABLE: 'noProcoagulant',
};

export interface Finding {
  code: FindingCode;
  severity: Severity;
  /** The fields that triggered the finding or set its severity, the triggering field first. */
  evidence: FieldKey[];
  /** `DEFAULT_ADVICE[code]`, or the variant that replaces it because another step comes first. */
  advice: AdviceKey;
  /** Further variants that apply, shown after `advice`. */
  additionalAdvice: AdviceKey[];
}

export const REASON_KEYS = [
  'noExtemMl',
  'noIntemCt',
  'noHeptemCt',
  'noFibtemAmplitude',
  'noExtemAmplitude',
  'lowExtemWithoutFibtem',
  'maskedByFibrinogen',
  'maskedByFibrinogenWeakClot',
  'noExtemCt',
  'maskedByHeparin',
  'noMcf',
] as const;
export type ReasonKey = (typeof REASON_KEYS)[number];

export interface NotAssessablePattern {
  code: FindingCode;
  reasonKey: ReasonKey;
  /** The finding that masks this pattern; `null` when the cause is a blank field. */
  maskedBy: FindingCode | null;
}
