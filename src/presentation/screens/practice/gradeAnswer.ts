import type { Evaluation } from '../../../domain/entities/evaluation';
import { FINDING_CODES, type FindingCode } from '../../../domain/entities/finding';

export const ANSWER_OPTIONS = [...FINDING_CODES, 'NO_PATTERN'] as const;
export type AnswerOption = FindingCode | 'NO_PATTERN';

export type OptionMark = 'identified' | 'missed' | 'notFound' | 'masked' | 'notAssessable';

export interface Grade {
  verdict: 'correct' | 'partlyCorrect' | 'incorrect';
  /** The options that were selected or expected, in `ANSWER_OPTIONS` order. */
  marks: { option: AnswerOption; mark: OptionMark }[];
}

/** `NO_PATTERN` and the patterns exclude each other. */
export function toggleOption(selection: AnswerOption[], option: AnswerOption): AnswerOption[] {
  if (selection.includes(option)) return selection.filter((selected) => selected !== option);
  if (option === 'NO_PATTERN') return [option];
  return [...selection.filter((selected) => selected !== 'NO_PATTERN'), option];
}

export function gradeAnswer(selection: AnswerOption[], { findings, notAssessable }: Evaluation): Grade {
  const expected: AnswerOption[] = findings.length > 0 ? findings.map(({ code }) => code) : ['NO_PATTERN'];

  function getMark(option: AnswerOption): OptionMark {
    if (expected.includes(option)) return selection.includes(option) ? 'identified' : 'missed';
    const pattern = notAssessable.find(({ code }) => code === option);
    if (!pattern) return 'notFound';
    return pattern.maskedBy ? 'masked' : 'notAssessable';
  }

  const marks = ANSWER_OPTIONS.filter(
    (option) => selection.includes(option) || expected.includes(option),
  ).map((option) => ({ option, mark: getMark(option) }));
  // The evaluation says that a masked pattern may be present, so selecting one is not an error.
  if (marks.every(({ mark }) => mark === 'identified' || mark === 'masked'))
    return { verdict: 'correct', marks };
  return { verdict: marks.some(({ mark }) => mark === 'identified') ? 'partlyCorrect' : 'incorrect', marks };
}
