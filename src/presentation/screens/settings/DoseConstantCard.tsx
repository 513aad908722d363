import { DEFAULT_DOSE_CONSTANTS } from '../../../config/defaultSettings';
import { AppText, Card, TitledGroup } from '../../../design-system';
import { ADULT_DOSING_WEIGHT_KG } from '../../../domain/dosing/doseRules';
import { PARAM_UNITS } from '../../../domain/entities/channel';
import type { DoseConstants } from '../../../domain/entities/dose';
import { INPUT_LIMITS, type ParsedField } from '../../../domain/entry/parseFieldText';
import { DosePanel } from '../../components/DosePanel';
import { FieldError } from '../../components/keypad/FieldError';
import { formatFieldError } from '../../format/fieldText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { describeDoseExample } from './describeDoseExample';
import { ProtocolField } from './ProtocolField';

interface Props extends ParsedField {
  name: keyof DoseConstants;
  index: number;
  text: string;
  onChangeText: (text: string) => void;
}

/** One constant with its formula, its limits and an example that follows the typed value. */
export function DoseConstantCard({ name, index, text, value, errorCode, onChangeText }: Props) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isFibrinogen = name === 'fibrinogenDivisor';
  const fieldName = t(`settings.constants.${name}.name`);
  const errorMessage = errorCode && formatFieldError(errorCode, name, localizer);
  const weight = localizer.formatQuantity(ADULT_DOSING_WEIGHT_KG, 'kg');
  return (
    <TitledGroup
      title={t(isFibrinogen ? 'dose.fibrinogen' : 'dose.platelets')}
      caption={t(`settings.constants.${name}.caption`, { weight })}
    >
      <Card>
        <AppText>{t(`settings.constants.${name}.formula`)}</AppText>
        <ProtocolField
          testID={`constant-${name}`}
          index={index}
          name={fieldName}
          label={fieldName}
          hint={isFibrinogen ? undefined : PARAM_UNITS.a5}
          spokenUnit={isFibrinogen ? undefined : t('clinical.spokenUnit.mm')}
          caption={t('settings.constants.limits', INPUT_LIMITS[name])}
          value={text}
          bundledValue={DEFAULT_DOSE_CONSTANTS[name]}
          isEdited={value !== DEFAULT_DOSE_CONSTANTS[name]}
          errorMessage={errorMessage}
          onChangeText={onChangeText}
        />
        {errorMessage && <FieldError message={errorMessage} />}
        {value !== null && <DosePanel dose={describeDoseExample(name, value, localizer)} />}
      </Card>
    </TitledGroup>
  );
}
