import { isPatternStep, type StepId } from '../../../domain/algorithm/algorithmStep';
import { getPatternResult } from '../../../domain/algorithm/getPatternResult';
import { listPatternCaseNotes } from '../../../domain/algorithm/listPatternCaseNotes';
import { listRuleFields } from '../../../domain/algorithm/ruleFields';
import type { FieldKey } from '../../../domain/entities/channel';
import type { AdviceKey, Finding, FindingCode, ReasonKey } from '../../../domain/entities/finding';
import type { EvaluatedCase } from '../../components/evaluation/EvaluatedCase';
import { joinDetails } from '../../format/caseText';
import { describeReading } from '../../format/fieldText';
import { preventLineBreaks } from '../../format/ruleText';
import type { Localizer, MessageKey } from '../../i18n/createLocalizer';

/** The short form of each advice that replaces a pattern's usual treatment. */
const DEFERRAL_NOTES: Partial<Record<AdviceKey, MessageKey>> = {
  repeatWithoutProtamine: 'algorithm.note.repeatFirst',
  treatLysisFirst: 'algorithm.note.afterLysis',
  replaceFibrinogenFirst: 'algorithm.note.afterFibrinogen',
  checkFibtemFirst: 'algorithm.note.fibtemFirst',
  runHeptemFirst: 'algorithm.note.heptemFirst',
  repeatForProtamineExcess: 'algorithm.note.repeatFirst',
};

/** Every other reason is a blank field. */
const MASKING_NOTES: Partial<Record<ReasonKey, MessageKey>> = {
  maskedByFibrinogen: 'algorithm.note.maskedByFibrinogen',
  maskedByFibrinogenWeakClot: 'algorithm.note.probablyNeeded',
  maskedByHeparin: 'algorithm.note.maskedByHeparin',
};

function formatFindingNote({ advice, additionalAdvice, severity }: Finding, { t }: Localizer): string {
  const deferralNote = DEFERRAL_NOTES[advice];
  if (deferralNote) return t(deferralNote);
  return joinDetails([
    t(`clinical.severity.${severity}`),
    additionalAdvice.length > 0 && t('algorithm.note.caveat'),
  ]);
}

function listPatternNotes(code: FindingCode, evaluatedCase: EvaluatedCase, localizer: Localizer): string[] {
  function formatFirstReading(fieldKeys: FieldKey[]): string[] {
    return fieldKeys.slice(0, 1).map((fieldKey) => {
      const { name, quantity } = describeReading(evaluatedCase, fieldKey, localizer);
      return `${preventLineBreaks(name)} ${quantity}`;
    });
  }

  const result = getPatternResult(evaluatedCase, code);
  if ('finding' in result) {
    return [...formatFirstReading(result.finding.evidence), formatFindingNote(result.finding, localizer)];
  }

  const caseNotes = listPatternCaseNotes(evaluatedCase, code).map((noteKey) =>
    localizer.t(`algorithm.caseNote.${noteKey}`),
  );
  if (result.status === 'notFound') {
    return [...formatFirstReading(listRuleFields(evaluatedCase.channels, code)), ...caseNotes];
  }
  return [
    localizer.t(MASKING_NOTES[result.pattern.reasonKey] ?? 'algorithm.note.missingValue'),
    ...caseNotes,
  ];
}

/** The short lines under a step's action: the case's deciding value, and what qualifies the action. */
export function listResultNotes(id: StepId, evaluatedCase: EvaluatedCase, localizer: Localizer): string[] {
  if (isPatternStep(id)) return listPatternNotes(id, evaluatedCase, localizer);

  const { findings, otherOutOfRangeFields } = evaluatedCase;
  const hasUnexplainedValues = findings.length === 0 && otherOutOfRangeFields.length > 0;
  return id === 'anyFinding' && hasUnexplainedValues
    ? [localizer.t('clinical.outOfRangeCount', { count: otherOutOfRangeFields.length })]
    : [];
}
