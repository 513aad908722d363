import type { CaseNoteKey, Evaluation } from '../entities/evaluation';
import type { FindingCode } from '../entities/finding';

const PATTERN_BY_CASE_NOTE: Record<CaseNoteKey, FindingCode> = {
  tranexamicAcidWithoutDelay: 'HYPERFIBRINOLYSIS',
  heparinPartlyCorrected: 'HEPARIN_EFFECT',
  heptemHighNotHeparin: 'HEPARIN_EFFECT',
  flatFibtem: 'FIBRINOGEN_DEFICIT',
};

/** The case notes that qualify the step of `code`: absent lysis, say, is no reason to withhold tranexamic acid. */
export function listPatternCaseNotes(evaluation: Evaluation, code: FindingCode): CaseNoteKey[] {
  return evaluation.caseNotes.filter((noteKey) => PATTERN_BY_CASE_NOTE[noteKey] === code);
}
