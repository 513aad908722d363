import { View } from 'react-native';
import { FIBRINOGEN_EXAMPLE } from '../../../config/guideExamples';
import { PUBLISHED_FIBRINOGEN_DIVISORS } from '../../../config/sources';
import {
  AppText,
  Badge,
  Column,
  createThemedStyles,
  DividedColumn,
  RADIUS,
  Row,
  SPACE,
} from '../../../design-system';
import {
  calculateFibrinogenDose,
  type FibrinogenDoseInput,
} from '../../../domain/dosing/calculateFibrinogenDose';
import {
  ADULT_DOSING_WEIGHT_KG,
  ADULT_FIBRINOGEN_STEP_GRAMS,
  CHILD_FIBRINOGEN_STEP_GRAMS,
} from '../../../domain/dosing/doseRules';
import { describeFibrinogenCalculation } from '../../format/doseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { ArticleCard } from './ArticleCard';

/** The dose for `input` with each published divisor and with the one in use. */
export function DivisorComparisonCard({ input }: { input: FibrinogenDoseInput }) {
  const localizer = useLocalizer();
  const { t, formatNumber, formatQuantity } = localizer;
  const styles = useStyles();
  const { low, high } = PUBLISHED_FIBRINOGEN_DIVISORS;
  const divisors = [...new Set([low, high, input.fibrinogenDivisor])].sort((first, second) => first - second);
  const largestGrams = calculateFibrinogenDose({ ...input, fibrinogenDivisor: Math.min(...divisors) }).grams;
  const difference = formatQuantity(Math.round(100 * (high / low - 1)), '%');

  return (
    <ArticleCard title={t('guide.fibrinogen.divisors', { low, high })}>
      {divisors.map((fibrinogenDivisor) => {
        const rowInput = { ...input, fibrinogenDivisor };
        const { amount, unit } = describeFibrinogenCalculation(rowInput, localizer);
        const isInUse = fibrinogenDivisor === input.fibrinogenDivisor;
        const barPercent = (100 * calculateFibrinogenDose(rowInput).grams) / largestGrams;
        return (
          <Column key={fibrinogenDivisor} accessible gap="xs" testID={`divisor-${fibrinogenDivisor}`}>
            <Row align="flex-end">
              <Row fill wrap gap="xs">
                <AppText>
                  {formatQuantity(input.targetIncreaseMm, 'mm')} × {formatQuantity(input.weightKg, 'kg')} ÷{' '}
                  <AppText variant="bodyStrong">{formatNumber(fibrinogenDivisor)}</AppText>
                </AppText>
                {isInUse && <Badge tone="accent" label={t('guide.fibrinogen.inUse')} />}
              </Row>
              <AppText variant="cardTitle">
                {amount} {unit}
              </AppText>
            </Row>
            <View style={[styles.bar, isInUse && styles.barInUse, { width: `${barPercent}%` }]} />
          </Column>
        );
      })}
      <AppText>{t('guide.fibrinogen.divisorsBody', { low, high, difference })}</AppText>
    </ArticleCard>
  );
}

/** The dose for a few example children, with the target and the divisor of `input`. */
export function ChildDosesCard({ input }: { input: FibrinogenDoseInput }) {
  const localizer = useLocalizer();
  const { t, formatNumber, formatQuantity } = localizer;
  const styles = useStyles();
  return (
    <ArticleCard title={t('guide.fibrinogen.children')}>
      <DividedColumn>
        {FIBRINOGEN_EXAMPLE.childWeightsKg.map((weightKg) => {
          const { amount, unit, perKilogram } = describeFibrinogenCalculation(
            { ...input, weightKg },
            localizer,
          );
          return (
            <Row key={weightKg} accessible wrap testID={`child-dose-${weightKg}`} style={styles.childRow}>
              <AppText>
                {formatQuantity(input.targetIncreaseMm, 'mm')} ×{' '}
                <AppText variant="bodyStrong">{formatQuantity(weightKg, 'kg')}</AppText> ÷{' '}
                {formatNumber(input.fibrinogenDivisor)}
              </AppText>
              <Column align="flex-end" style={styles.amount}>
                <AppText variant="cardTitle">
                  {amount} {unit}
                </AppText>
                <AppText variant="caption" color="secondary">
                  {perKilogram}
                </AppText>
              </Column>
            </Row>
          );
        })}
      </DividedColumn>
      <AppText>
        {t('guide.fibrinogen.childrenBody', {
          weight: formatQuantity(ADULT_DOSING_WEIGHT_KG, 'kg'),
          childStep: formatQuantity(CHILD_FIBRINOGEN_STEP_GRAMS, 'g'),
          adultStep: formatQuantity(ADULT_FIBRINOGEN_STEP_GRAMS, 'g'),
        })}
      </AppText>
    </ArticleCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  amount: { marginLeft: 'auto' },
  bar: { height: SPACE.sm, borderRadius: RADIUS.full, backgroundColor: colors.border },
  barInUse: { backgroundColor: colors.accent },
  childRow: { paddingVertical: SPACE.sm },
}));
