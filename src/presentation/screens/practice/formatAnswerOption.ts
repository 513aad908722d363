import type { Localizer } from '../../i18n/createLocalizer';
import type { AnswerOption } from './gradeAnswer';

export function formatAnswerOption(option: AnswerOption, { t }: Localizer): string {
  return t(option === 'NO_PATTERN' ? 'practice.noPattern' : `clinical.finding.${option}`);
}
