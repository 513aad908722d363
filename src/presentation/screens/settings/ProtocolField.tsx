import type { ComponentProps } from 'react';
import { AppText } from '../../../design-system';
import { FormField } from '../../components/keypad/FormField';
import { BLANK_VALUE_TEXT } from '../../format/fieldText';
import { useLocalizer } from '../../i18n/useLocalizer';

interface Props extends Omit<ComponentProps<typeof FormField>, 'aria-label'> {
  spokenUnit?: string;
  errorMessage: string | null;
  isEdited: boolean;
  bundledValue: number | null;
}

/** A limit or a dose constant. An edited value has a pencil, and its default under it. */
export function ProtocolField({ spokenUnit, errorMessage, isEdited, bundledValue, ...fieldProps }: Props) {
  const { t, formatNumber } = useLocalizer();
  const defaultText =
    bundledValue === null
      ? t('settings.editor.noDefault')
      : t('settings.editor.defaultValue', { value: formatNumber(bundledValue) });
  const spokenParts = [
    fieldProps.name,
    spokenUnit,
    fieldProps.caption,
    errorMessage,
    isEdited && `${t('settings.editor.edited')}, ${defaultText}`,
  ];
  const editedIcon = isEdited ? 'pencil' : undefined;
  return (
    <FormField
      {...fieldProps}
      isNumeric

      aria-label={spokenParts.filter(Boolean).join(', ')}
      placeholder={BLANK_VALUE_TEXT}
      tone={errorMessage ? 'critical' : 'neutral'}
      icon={errorMessage ? 'alert-circle' : editedIcon}
    >
      {isEdited && (
        <AppText aria-hidden variant="label" color={errorMessage ? 'critical' : 'accent'}>
          {defaultText}
        </AppText>
      )}
    </FormField>
  );
}
