import type { ComponentProps } from 'react';
import { parseFieldText } from '../../domain/entry/parseFieldText';
import { BLANK_VALUE_TEXT, formatFieldError } from '../format/fieldText';
import { useLocalizer } from '../i18n/useLocalizer';
import { FieldError } from './keypad/FieldError';
import { FormField } from './keypad/FormField';

const WEIGHT_UNIT = 'kg';

type Props = Omit<ComponentProps<typeof FormField>, 'name' | 'aria-label'> & { value: string };

export function WeightField(props: Props) {
  const { t } = useLocalizer();
  const hasError = parseFieldText(props.value, 'weightKg').errorCode !== null;
  return (
    <FormField
      isNumeric

      name={t('entry.weight')}
      aria-label={t('entry.weightSpoken')}
      label={t('entry.weight')}
      hint={WEIGHT_UNIT}
      placeholder={BLANK_VALUE_TEXT}
      tone={hasError ? 'critical' : 'neutral'}
      icon={hasError ? 'alert-circle' : undefined}
      {...props}
    />
  );
}

/** Separate from the field, so that the message can take the whole width under a row of fields. */
export function WeightError({ weightText }: { weightText: string }) {
  const localizer = useLocalizer();
  const { errorCode } = parseFieldText(weightText, 'weightKg');
  if (!errorCode) return null;
  return (
    <FieldError
      message={`${localizer.t('entry.weight')} – ${formatFieldError(errorCode, 'weightKg', localizer)}`}
    />
  );
}
