import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, GroupedList, GroupedListItem, Notice, SPACE } from '../../../design-system';
import type { FindingCode } from '../../../domain/entities/finding';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { ComparisonDetails } from '../../components/comparison/ComparisonDetails';
import { TrendCard } from '../../components/comparison/TrendCard';
import { CaseNotices } from '../../components/evaluation/CaseNotices';
import { FindingDetails } from '../../components/evaluation/FindingDetails';
import { RemainingResults } from '../../components/evaluation/RemainingResults';
import { formatCaseDetails, joinDetails } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';
import { TwoColumns } from '../../layout/TwoColumns';
import { useAppNavigation } from '../../navigation/routes';
import { useEarlierTests } from '../../store/useEarlierTests';
import { OutOfRangeCard } from './OutOfRangeCard';
import { ResultsFooter, type SaveStatus } from './ResultsFooter';
import { SummaryCard } from './SummaryCard';

interface Props {
  interpretation: Interpretation;
  renderDose: (code: FindingCode) => ReactNode;
  /** Above the conclusion. */
  notice?: ReactNode;
  /** Above the next steps. */
  calculator?: ReactNode;
  saveStatus: SaveStatus;
  onSave?: () => void;
  onEditValues: () => void;
  onRepeatTest: () => void;
}

/** The layout that a new result and a reopened record share. */
export function ResultsPage({ interpretation, renderDose, notice, calculator, ...actions }: Props) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const { tests: earlierTests, hasMissingTests } = useEarlierTests(interpretation.earlierTestIds);
  const previousTest = earlierTests.at(-1);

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
        <Card key={finding.code} style={styles.findingCard}>
          <FindingDetails evaluatedCase={interpretation} finding={finding}>
            {renderDose(finding.code)}
          </FindingDetails>
          <Button
            variant="plain"
            size="compact"
            icon="book-outline"
            label={t('results.aboutPattern')}
            onPress={() => navigation.navigate('GuidePattern', { code: finding.code })}
            style={styles.patternLink}
          />
        </Card>
      ))}
    </>
  );

  const followUp = (
    <>
      <TrendCard earlierTests={earlierTests} currentTest={interpretation} />
      <OutOfRangeCard interpretation={interpretation} />
      <RemainingResults evaluatedCase={interpretation} Section={Card} />
      {calculator}
      <GroupedList>
        <GroupedListItem
          icon="repeat"
          title={t('results.repeatTest')}
          detail={t('clinical.repeatAfterTreatment')}
          onPress={actions.onRepeatTest}
        />
        <GroupedListItem
          icon="git-network-outline"
          title={t('results.showOnAlgorithm')}
          onPress={() => navigation.navigate('CasePath', { interpretation })}
        />
      </GroupedList>
    </>
  );

  return (
    <StackPage
      title={t('results.title')}
      subtitle={joinDetails([interpretation.label, formatCaseDetails(interpretation, localizer)])}
      width="wide"
      footer={
        <ResultsFooter
          saveStatus={actions.saveStatus}
          onSave={actions.onSave}
          onEditValues={actions.onEditValues}
          onReport={() => navigation.navigate('Report', { interpretation })}
        />
      }
    >
      {notice}
      <TwoColumns first={conclusion} second={followUp} />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  findingCard: { gap: 0, paddingBottom: SPACE.xs },
  patternLink: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
