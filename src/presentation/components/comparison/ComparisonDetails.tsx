import { AppText, Badge, Column, Divider, Row, type IconName, type Tone } from '../../../design-system';
import { compareTests } from '../../../domain/comparison/compareTests';
import type { FindingStatus } from '../../../domain/comparison/getFindingStatus';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { formatElapsedTime, formatValueChange } from '../../format/comparisonText';
import { formatFieldName } from '../../format/fieldText';
import { useLocalizer } from '../../i18n/useLocalizer';

const STATUS_BADGES: Record<FindingStatus, { tone: Tone; icon: IconName }> = {
  resolved: { tone: 'positive', icon: 'checkmark' },
  notSeenSoFar: { tone: 'accent', icon: 'hourglass-outline' },
  notReassessed: { tone: 'neutral', icon: 'help' },
  nowMasked: { tone: 'neutral', icon: 'layers-outline' },
  inconclusive: { tone: 'warning', icon: 'help' },
  persisting: { tone: 'warning', icon: 'arrow-forward' },
  nowAssessable: { tone: 'warning', icon: 'eye-outline' },
  new: { tone: 'critical', icon: 'add' },
};

interface Props {
  previousTest: Interpretation;
  currentTest: Interpretation;
}

/** What changed between two tests of one case. */
export function ComparisonDetails({ previousTest, currentTest }: Props) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const comparison = compareTests(previousTest, currentTest);
  return (
    <Column gap="sm" testID="comparison">
      <Column gap="xxs">
        <AppText role="heading" variant="cardTitle">
          {t('results.comparison.title')}
        </AppText>
        <AppText variant="detail" color="secondary">
          {formatElapsedTime(comparison, previousTest, localizer)}
        </AppText>
      </Column>
      {comparison.findingChanges.length === 0 && <AppText>{t('results.comparison.noFindings')}</AppText>}
      {comparison.findingChanges.map(({ code, status }) => (
        <Row key={code} wrap gap="xs" justify="space-between" testID={`change-${code}`}>
          <AppText variant="bodyStrong">{t(`clinical.findingShort.${code}`)}</AppText>
          <Badge {...STATUS_BADGES[status]} label={t(`results.comparison.status.${status}`)} />
        </Row>
      ))}
      {comparison.valueChanges.length > 0 && <Divider />}
      {comparison.valueChanges.map((change) => (
        <Row key={change.fieldKey} accessible wrap gap="xs" justify="space-between">
          <AppText variant="detail" color="secondary">
            {formatFieldName(change.fieldKey)}
          </AppText>
          <AppText variant="detailStrong">{formatValueChange(change, localizer)}</AppText>
        </Row>
      ))}
    </Column>
  );
}
