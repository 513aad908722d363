import { AppText, Column, Stepper } from '../../design-system';
import { INPUT_LIMITS } from '../../domain/entry/parseFieldText';
import { useLocalizer } from '../i18n/useLocalizer';

interface Props {
  targetIncreaseMm: number;
  onChange: (targetIncreaseMm: number) => void;
}

/** Sets the FIBTEM A5 increase that the fibrinogen dose aims for. */
export function TargetStepper({ targetIncreaseMm, onChange }: Props) {
  const { t, formatQuantity } = useLocalizer();
  return (
    <Column gap="xxs" align="center" style={{ flexShrink: 1 }}>
      <AppText variant="overline" color="accent">
        {t('dose.target')}
      </AppText>
      <Stepper
        {...INPUT_LIMITS.fibrinogenTargetIncreaseMm}
        value={targetIncreaseMm}
        valueText={formatQuantity(targetIncreaseMm, 'mm')}
        decreaseLabel={t('dose.decreaseTarget')}
        increaseLabel={t('dose.increaseTarget')}
        onChange={onChange}
      />
    </Column>
  );
}
