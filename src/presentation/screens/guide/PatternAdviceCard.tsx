import { AppText, Button, Notice } from '../../../design-system';
import {
  ADULT_DOSING_WEIGHT_KG,
  CHILD_PLATELET_MILLILITERS_PER_KG,
  MAX_CHILD_PLATELET_MILLILITERS,
  MAX_FIRST_PLATELET_UNITS,
} from '../../../domain/dosing/doseRules';
import { DEFAULT_ADVICE, type FindingCode } from '../../../domain/entities/finding';
import { useLocalizer } from '../../i18n/useLocalizer';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectDoseConstants } from '../../store/settingsSlice';
import { ArticleCard } from './ArticleCard';

function PlateletFormula() {
  const { t, formatQuantity } = useLocalizer();
  const { plateletMmPerUnit } = useAppSelector(selectDoseConstants);
  const firstDose = t('dose.giveFirstDose', { count: MAX_FIRST_PLATELET_UNITS });
  const childDose = t('guide.pattern.childPlatelets', {
    weight: formatQuantity(ADULT_DOSING_WEIGHT_KG, 'kg'),
    volume: formatQuantity(CHILD_PLATELET_MILLILITERS_PER_KG, 'mL/kg'),
    maximum: formatQuantity(MAX_CHILD_PLATELET_MILLILITERS, 'mL'),
  });
  return (
    <Notice
      tone="accent"
      icon="calculator-outline"
      title={t('guide.pattern.plateletFormula', { constant: formatQuantity(plateletMmPerUnit, 'mm') })}
      message={`${t('dose.unitDefinition')} ${firstDose}.\n${childDose}`}
    />
  );
}

export function PatternAdviceCard({ code }: { code: FindingCode }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  return (
    <ArticleCard title={t('guide.pattern.advice')}>
      <AppText>{t(`clinical.advice.${DEFAULT_ADVICE[code]}`)}</AppText>
      {code === 'PLATELET_DEFICIT' && <PlateletFormula />}
      {code === 'FIBRINOGEN_DEFICIT' && (
        <Button
          variant="tonal"
          icon="calculator-outline"
          label={t('guide.fibrinogen.title')}
          onPress={() => navigation.navigate('GuideFibrinogen')}
        />
      )}
      {code !== 'HYPERCOAGULABLE' && (
        <AppText variant="detail" color="secondary">
          {t('clinical.treatOnlyIfBleeding')}
          {'\n'}
          {t('clinical.repeatAfterTreatment')}
        </AppText>
      )}
    </ArticleCard>
  );
}
