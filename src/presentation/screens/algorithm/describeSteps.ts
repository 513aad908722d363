import { ALGORITHM_STEPS, PRECONDITION_LIMITS } from '../../../config/algorithmSteps';
import {
  isPatternStep,
  type Answer,
  type StepBranch,
  type StepId,
} from '../../../domain/algorithm/algorithmStep';
import { getPatternResult, type PatternStatus } from '../../../domain/algorithm/getPatternResult';
import { getStepAnswer } from '../../../domain/algorithm/getStepAnswer';
import type { RangeSet } from '../../../domain/entities/rangeSet';
import type { MeasurementSource } from '../../../domain/interpretation/measurement';
import type { EvaluatedCase } from '../../components/evaluation/EvaluatedCase';
import { joinDetails } from '../../format/caseText';
import { formatShortCondition, preventLineBreaks } from '../../format/ruleText';
import type { Localizer } from '../../i18n/createLocalizer';
import { listResultNotes } from './listResultNotes';

/** What the algorithm is shown for: a range set alone, or a case with its own range set. */
export interface AlgorithmSubject {
  rangeSet: RangeSet;
  evaluatedCase?: EvaluatedCase;
}

/** One step, as the chart, the list and the screen reader all present it. */
export interface StepContent {
  id: StepId;
  title: string;
  details: string[];
  branch: (StepBranch & { action: string }) | null;
  /** `null` without a case. */
  result: {
    answer: Answer | null;
    /** `null` for a step that is not a pattern. */
    status: PatternStatus | null;
    notes: string[];
  } | null;
}

export function listPreconditions({ t, formatNumber }: Localizer): string[] {
  const limits = PRECONDITION_LIMITS;
  return [
    t('algorithm.precondition.temperature', { limit: formatNumber(limits.temperatureCelsius) }),
    t('algorithm.precondition.ph', { limit: formatNumber(limits.ph) }),
    t('algorithm.precondition.calcium', { limit: formatNumber(limits.ionizedCalciumMmolPerLiter) }),
    t('algorithm.precondition.hemoglobin', { limit: formatNumber(limits.hemoglobinGramsPerDeciliter) }),
  ];
}

function listDetails(id: StepId, source: MeasurementSource, localizer: Localizer): string[] {
  if (isPatternStep(id)) return [formatShortCondition(id, source, localizer)];
  if (id === 'preconditions') return [joinDetails(listPreconditions(localizer).map(preventLineBreaks))];
  if (id === 'repeatTest') return [localizer.t('algorithm.repeatDelay')];
  return [];
}

function describeResult(
  id: StepId,
  evaluatedCase: EvaluatedCase,
  localizer: Localizer,
): StepContent['result'] {
  return {
    answer: getStepAnswer(evaluatedCase, id),
    status: isPatternStep(id) ? getPatternResult(evaluatedCase, id).status : null,
    notes: listResultNotes(id, evaluatedCase, localizer),
  };
}

export function describeSteps(
  { rangeSet, evaluatedCase }: AlgorithmSubject,
  localizer: Localizer,
): StepContent[] {
  const source = { rangeSet, channels: evaluatedCase?.channels ?? [] };
  return ALGORITHM_STEPS.map((step) => ({
    id: step.id,
    title: localizer.t(`algorithm.step.${step.id}`),
    details: listDetails(step.id, source, localizer),
    branch: step.branch && { ...step.branch, action: localizer.t(`algorithm.action.${step.id}`) },
    result: evaluatedCase ? describeResult(step.id, evaluatedCase, localizer) : null,
  }));
}

/** `If yes: Protamine` */
export function formatBranch({ branch }: StepContent, { t }: Localizer): string | null {
  return branch && t(`algorithm.branch.${branch.answer}`, { action: branch.action });
}

/** The whole step for a screen reader, with its position in `steps`. */
export function formatSpokenStep(step: StepContent, steps: StepContent[], localizer: Localizer): string {
  const { t } = localizer;
  return joinDetails([
    t('algorithm.stepPosition', { position: steps.indexOf(step) + 1, total: steps.length }),
    step.title,
    ...step.details,
    formatBranch(step, localizer),
    step.result?.status && t(`algorithm.status.${step.result.status}`),
    ...(step.result?.notes ?? []),
  ]);
}
