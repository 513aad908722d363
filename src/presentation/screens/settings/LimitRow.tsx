import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText, Column, ReflowGrid, Row } from '../../../design-system';
import { PARAM_UNITS, splitFieldKey, type Param } from '../../../domain/entities/channel';
import { FieldError } from '../../components/keypad/FieldError';
import { formatFieldError, formatFieldName, formatParamName, getFieldUnit } from '../../format/fieldText';
import type { Localizer } from '../../i18n/createLocalizer';
import { useLocalizer } from '../../i18n/useLocalizer';
import { haveEqualInputProps, type LimitInput, type LimitKey } from './limitForm';
import { ProtocolField } from './ProtocolField';

/** At the default text size; fits "MCF". */
const PARAM_COLUMN_WIDTH = 40;

type ChangeHandler = (limitKey: LimitKey, text: string) => void;

function formatLimitError({ errorCode, fieldKey }: LimitInput, localizer: Localizer): string | null {
  if (errorCode === null) return null;
  if (errorCode === 'lowAboveHigh' || errorCode === 'requiredByRule') {
    return localizer.t(`settings.ranges.error.${errorCode}`);
  }
  // New's message for CT adds advice on flat traces, which does not apply to a limit. CFT has the same bounds.
  const { param } = splitFieldKey(fieldKey);
  return formatFieldError(errorCode, param === 'ct' ? 'cft' : param, localizer);
}

function LimitField(props: LimitInput & { onChangeText: ChangeHandler }) {
  const { limitKey, fieldKey, kind, onChangeText } = props;
  const localizer = useLocalizer();
  const { t } = localizer;
  return (
    <ProtocolField
      testID={`limit-${limitKey}`}
      index={props.index}
      name={`${formatFieldName(fieldKey)}, ${t(`settings.ranges.limitName.${kind}`)}`}
      label={t(`settings.ranges.limitLabel.${kind}`)}
      spokenUnit={t(`clinical.spokenUnit.${getFieldUnit(fieldKey)}`)}
      value={props.text}
      bundledValue={props.bundledValue}
      isEdited={props.isEdited}
      errorMessage={formatLimitError(props, localizer)}
      onChangeText={(text) => onChangeText(limitKey, text)}
    />
  );
}

interface Props {
  param: Param;
  /** The low limit, then the high limit. */
  inputs: LimitInput[];
  onChangeText: ChangeHandler;
}

/** Memoized, so that a keystroke renders one row and not thirty. */
export const LimitRow = memo(function LimitRow({ param, inputs, onChangeText }: Props) {
  const localizer = useLocalizer();
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="xs">
      <Row>
        <Column aria-hidden style={{ width: PARAM_COLUMN_WIDTH * fontScale }}>
          <AppText variant="bodyStrong">{formatParamName(param)}</AppText>
          <AppText variant="caption" color="secondary">
            {PARAM_UNITS[param]}
          </AppText>
        </Column>
        <Column fill>
          <ReflowGrid maxColumnCount={2} minCellWidth={76}>
            {inputs.map((input) => (
              <LimitField key={input.limitKey} {...input} onChangeText={onChangeText} />
            ))}
          </ReflowGrid>
        </Column>
      </Row>
      {inputs.map((input) => {
        const message = formatLimitError(input, localizer);
        return message && <FieldError key={input.limitKey} message={message} />;
      })}
    </Column>
  );
}, haveEqualInputProps);
