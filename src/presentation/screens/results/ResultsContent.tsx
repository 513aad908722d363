import { memo } from 'react';
import { Card, GroupedList, GroupedListItem, Notice } from '../../../design-system';
import { hasFinding } from '../../../domain/entities/evaluation';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { ComparisonDetails } from '../../components/comparison/ComparisonDetails';
import { TrendCard } from '../../components/comparison/TrendCard';
import { CaseNotices } from '../../components/evaluation/CaseNotices';
import { FindingCard } from '../../components/evaluation/FindingCard';
import { FindingDose } from '../../components/evaluation/FindingDose';
import { RemainingResults } from '../../components/evaluation/RemainingResults';
import { useLocalizer } from '../../i18n/useLocalizer';
import { TwoColumns } from '../../layout/TwoColumns';

import { useEarlierTests } from '../../store/useEarlierTests';
import { EditableDose } from './EditableDose';
import { FibrinogenCalculator } from './FibrinogenCalculator';
import { OutOfRangeCard } from './OutOfRangeCard';
import { SummaryCard } from './SummaryCard';

interface Props {
  interpretation: Interpretation;
  /** True for the result of the form, whose weight and target can still change. */
  isEditable: boolean;
  onRepeatTest: () => void;
  onShowPath: () => void;
}

/** Memoized, so that a change of save status renders only the footer. */
export const ResultsContent = memo(function ResultsContent({
  interpretation,
  isEditable,
  onRepeatTest,
  onShowPath,
}: Props) {
  const { t } = useLocalizer();

  const { tests: earlierTests, hasMissingTests } = useEarlierTests(interpretation.earlierTestIds);
  const previousTest = earlierTests.at(-1);
  const hasFibrinogenDeficit = hasFinding(interpretation, 'FIBRINOGEN_DEFICIT');

  const conclusion = (
    <>
      <SummaryCard interpretation={interpretation} />
      <CaseNotices evaluatedCase={interpretation} />
      {previousTest && (
        <Card>
          <ComparisonDetails previousTest={previousTest} currentTest={interpretation} />
        </Card>
      )}
      {hasMissingTests && <Notice tone="neutral" message={t('results.comparison.missingTests')} />}
      {interpretation.findings.map((finding) => (
        <FindingCard key={finding.code} evaluatedCase={interpretation} finding={finding}>
          {isEditable ? (
            <EditableDose interpretation={interpretation} code={finding.code} />
          ) : (
            <FindingDose evaluatedCase={interpretation} code={finding.code} />
          )}
        </FindingCard>
      ))}
    </>
  );

  const followUp = (
    <>
      <TrendCard earlierTests={earlierTests} currentTest={interpretation} />
      <OutOfRangeCard interpretation={interpretation} />
      <RemainingResults evaluatedCase={interpretation} Section={Card} />
      {isEditable && !hasFibrinogenDeficit && <FibrinogenCalculator interpretation={interpretation} />}
      <GroupedList>
        <GroupedListItem
          icon="repeat"
          title={t('results.repeatTest')}
          detail={t('clinical.repeatAfterTreatment')}
          onPress={onRepeatTest}
        />
        <GroupedListItem
          icon="git-network-outline"
          title={t('results.showOnAlgorithm')}
          onPress={onShowPath}
        />
      </GroupedList>
    </>
  );

  return <TwoColumns first={conclusion} second={followUp} />;
});
