import { useState } from 'react';
import { DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM } from '../../../config/defaultSettings';
import { AppText, Disclosure } from '../../../design-system';
import { FINDING_CODES } from '../../../domain/entities/finding';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { DosePanel } from '../../components/DosePanel';
import { TargetStepper } from '../../components/TargetStepper';
import { describeFibrinogenCalculation } from '../../format/doseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { WeightEntry } from './WeightEntry';

/** The fibrinogen formula for a result without that finding. Its figure enters no record and no report. */
export function FibrinogenCalculator({ interpretation }: { interpretation: Interpretation }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [targetIncreaseMm, setTargetIncreaseMm] = useState(DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM);
  const { weightKg, doseConstants } = interpretation;
  const dose =
    weightKg === null
      ? null
      : describeFibrinogenCalculation({ targetIncreaseMm, weightKg, ...doseConstants }, localizer);

  return (
    <Disclosure icon="calculator-outline" title={t('dose.calculator')}>
      <AppText variant="detail" color="secondary">
        {t('dose.calculatorCaveat')}
      </AppText>
      <DosePanel
        dose={dose}
        missingDoseText={t('dose.enterWeight')}
        control={dose && <TargetStepper targetIncreaseMm={targetIncreaseMm} onChange={setTargetIncreaseMm} />}
      >
        {!dose && <WeightEntry index={FINDING_CODES.length} />}
      </DosePanel>
    </Disclosure>
  );
}
