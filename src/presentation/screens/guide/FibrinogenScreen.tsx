import { useState } from 'react';
import { DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM } from '../../../config/defaultSettings';
import { createFibtemExample, FIBRINOGEN_EXAMPLE } from '../../../config/guideExamples';
import { AppText, Column } from '../../../design-system';
import { getCurveExtent } from '../../../domain/curve/curvePath';
import { parseFieldText } from '../../../domain/entry/parseFieldText';
import { ClotCurveChart } from '../../components/curve/ClotCurveChart';
import { CurveLegend } from '../../components/curve/CurveLegend';
import { DosePanel } from '../../components/DosePanel';
import { TargetStepper } from '../../components/TargetStepper';
import { WeightError, WeightField } from '../../components/WeightField';
import { describeFibrinogenCalculation } from '../../format/doseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';
import { TwoColumns } from '../../layout/TwoColumns';
import { useAppSelector } from '../../store/hooks';
import { selectActiveRangeSet, selectDoseConstants } from '../../store/settingsSlice';
import { ArticleCard } from './ArticleCard';
import { ChildDosesCard, DivisorComparisonCard } from './FibrinogenComparisons';
import { FibrinogenFormulaCard } from './FibrinogenFormulaCard';

const UNTREATED_FIBTEM = createFibtemExample(0);
/** The usual amplitude axis would make a rise of 1 mm invisible. */
const FIBTEM_EXTENT = { ...getCurveExtent([UNTREATED_FIBTEM]), maxAmplitudeMm: 30 };

function ExpectedCurve({ targetIncreaseMm }: { targetIncreaseMm: number }) {
  const { t, formatQuantity } = useLocalizer();
  const { limits } = useAppSelector(selectActiveRangeSet);
  const { fibtemA5Mm } = FIBRINOGEN_EXAMPLE;
  return (
    <Column gap="xs">
      <ClotCurveChart
        result={createFibtemExample(targetIncreaseMm)}
        previousResult={UNTREATED_FIBTEM}
        limits={limits.FIBTEM}
        extent={FIBTEM_EXTENT}
      />
      <CurveLegend />
      <AppText variant="caption" color="secondary">
        {t('guide.fibrinogen.exampleCurve', {
          before: formatQuantity(fibtemA5Mm, 'mm'),
          after: formatQuantity(fibtemA5Mm + targetIncreaseMm, 'mm'),
        })}
      </AppText>
    </Column>
  );
}

export function FibrinogenScreen() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { fibrinogenDivisor } = useAppSelector(selectDoseConstants);
  const [weightText, setWeightText] = useState(String(FIBRINOGEN_EXAMPLE.weightKg));
  const [targetIncreaseMm, setTargetIncreaseMm] = useState(DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM);
  const weightKg = parseFieldText(weightText, 'weightKg').value;
  // Without a valid weight, only the comparisons use the example's. Each of their rows states its weight.
  const input = { targetIncreaseMm, fibrinogenDivisor, weightKg: weightKg ?? FIBRINOGEN_EXAMPLE.weightKg };

  return (
    <StackPage title={t('guide.fibrinogen.title')} width="wide">
      <TwoColumns
        first={
          <>
            <FibrinogenFormulaCard fibrinogenDivisor={fibrinogenDivisor} />
            <ArticleCard title={t('guide.fibrinogen.example')}>
              <WeightField
                index={0}
                testID="example-weight"
                value={weightText}
                onChangeText={setWeightText}
              />
              <WeightError weightText={weightText} />
              <DosePanel
                dose={weightKg === null ? null : describeFibrinogenCalculation(input, localizer)}
                missingDoseText={t('dose.enterWeight')}
                control={<TargetStepper targetIncreaseMm={targetIncreaseMm} onChange={setTargetIncreaseMm} />}
              />
              <ExpectedCurve targetIncreaseMm={targetIncreaseMm} />
            </ArticleCard>
          </>
        }
        second={
          <>
            <DivisorComparisonCard input={input} />
            <ChildDosesCard input={input} />
            <AppText variant="detail" color="secondary" style={{ textAlign: 'center' }}>
              {t('common.disclaimer.footer')}
            </AppText>
          </>
        }
      />
    </StackPage>
  );
}
