import { DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM } from '../../../config/defaultSettings';
import { AppText, Column, createThemedStyles, RADIUS, SPACE } from '../../../design-system';
import { FIBTEM_A5_GOAL_MM, OBSTETRIC_FIBTEM_A5_GOAL_MM } from '../../../domain/dosing/doseRules';
import { useLocalizer } from '../../i18n/useLocalizer';
import { ArticleCard } from './ArticleCard';

export function FibrinogenFormulaCard({ fibrinogenDivisor }: { fibrinogenDivisor: number }) {
  const { t, formatNumber, formatQuantity } = useLocalizer();
  const styles = useStyles();
  const dose = t('guide.fibrinogen.dose');
  const numerator = t('guide.fibrinogen.numerator');
  const divisor = formatNumber(fibrinogenDivisor);
  return (
    <ArticleCard title={t('guide.fibrinogen.formula')}>
      <Column
        accessible
        role="img"
        aria-label={`${dose} = ${numerator} ÷ ${divisor}`}
        gap="xs"
        align="center"
        style={styles.formula}
      >
        <AppText variant="cardTitle" color="accent">
          {dose} =
        </AppText>
        <AppText variant="bodyStrong" style={styles.numerator}>
          {numerator}
        </AppText>
        <AppText variant="cardTitle">{divisor}</AppText>
      </Column>
      <AppText>
        {t('guide.fibrinogen.goal', {
          goal: formatQuantity(FIBTEM_A5_GOAL_MM, 'mm'),
          initialRise: formatQuantity(DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM, 'mm'),
          obstetricGoal: formatQuantity(OBSTETRIC_FIBTEM_A5_GOAL_MM, 'mm'),
        })}
      </AppText>
    </ArticleCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  formula: { padding: SPACE.md, borderRadius: RADIUS.field, backgroundColor: colors.field },
  numerator: {
    textAlign: 'center',
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1.5,
    borderColor: colors.text,
  },
}));
