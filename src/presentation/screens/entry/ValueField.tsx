import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText, Icon, Row, type IconName } from '../../../design-system';
import { splitFieldKey, type FieldKey } from '../../../domain/entities/channel';
import { getRangeStatus, type Limits, type RangeStatus } from '../../../domain/entities/rangeSet';
import { parseFieldText } from '../../../domain/entry/parseFieldText';
import { FormField } from '../../components/keypad/FormField';
import {
  BLANK_VALUE_TEXT,
  formatFieldError,
  formatFieldName,
  formatLimits,
  formatParamName,
  getFieldUnit,
} from '../../format/fieldText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { fieldTextChanged } from '../../store/entrySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getFieldIndex } from './fieldIndexes';

const STATUS_APPEARANCES: Record<RangeStatus | 'error', { tone?: 'warning' | 'critical'; icon?: IconName }> =
  {
    blank: {},
    inRange: {},
    low: { tone: 'warning', icon: 'arrow-down' },
    high: { tone: 'warning', icon: 'arrow-up' },
    error: { tone: 'critical', icon: 'alert-circle' },
  };

/** Below this, a field holds three full-size digits beside its arrow instead of four. */
const NARROW_WINDOW_WIDTH = 370;

interface Props {
  fieldKey: FieldKey;
  limits: Limits;
  /** The same field in the previous test of this case. */
  previousValue: number | null;
  onFocus: () => void;
}

export const ValueField = memo(function ValueField({ fieldKey, limits, previousValue, onFocus }: Props) {
  const localizer = useLocalizer();
  const { t, formatNumber } = localizer;
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => state.entry.form.fieldTexts[fieldKey] ?? '');

  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;

  const { param } = splitFieldKey(fieldKey);
  const { value, errorCode } = parseFieldText(text, param);
  const status = getRangeStatus(value, limits);
  const name = formatFieldName(fieldKey);
  const unit = getFieldUnit(fieldKey);
  const range = formatLimits(limits, localizer);
  const previousText =
    previousValue !== null && t('entry.previousValue', { value: formatNumber(previousValue) });
  const spokenParts = [
    name,
    t(`clinical.spokenUnit.${unit}`),
    (status === 'low' || status === 'high') && t(`clinical.rangeStatus.${status}`),
    errorCode && formatFieldError(errorCode, param, localizer),
    range && t('entry.fieldRange', { range }),
    previousText,
  ];

  return (
    <FormField
      {...STATUS_APPEARANCES[errorCode ? 'error' : status]}
      isNumeric
      isCondensed={text.length > (isNarrow ? 3 : 4)}

      index={getFieldIndex(fieldKey)}
      name={name}
      testID={`field-${fieldKey}`}
      aria-label={spokenParts.filter(Boolean).join(', ')}
      label={formatParamName(param)}
      hint={unit}
      caption={range}
      placeholder={BLANK_VALUE_TEXT}
      value={text}
      onChangeText={(newText) => dispatch(fieldTextChanged({ fieldKey, text: newText }))}
      onFocus={onFocus}
    >
      {previousText && (
        <Row aria-hidden gap="xxs">
          {!isNarrow && <Icon name="time-outline" size={12} color="secondary" />}
          <AppText variant="caption" color="secondary">
            {previousText}
          </AppText>
        </Row>
      )}
    </FormField>
  );
});
