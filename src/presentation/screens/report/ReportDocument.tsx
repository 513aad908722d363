import { memo, type ReactNode } from 'react';
import { AppText, Column, Divider, Row, Wordmark } from '../../../design-system';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { ComparisonDetails } from '../../components/comparison/ComparisonDetails';
import { CurveGrid } from '../../components/curve/CurveGrid';
import { CaseNotices } from '../../components/evaluation/CaseNotices';
import { FindingDetails } from '../../components/evaluation/FindingDetails';
import { FindingDose } from '../../components/evaluation/FindingDose';
import { Headline } from '../../components/evaluation/Headline';
import { RemainingResults } from '../../components/evaluation/RemainingResults';
import { ValuesTable } from '../../components/ValuesTable';
import { formatCaseDetails } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { FibrinogenSection } from './FibrinogenSection';

export interface ReportProps {
  interpretation: Interpretation;
  previousTest: Interpretation | undefined;
}

function ReportSection({ children }: { children: ReactNode }) {
  return (
    <>
      <Divider />
      <Column gap="sm">{children}</Column>
    </>
  );
}

export const ReportDocument = memo(function ReportDocument({ interpretation, previousTest }: ReportProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { label, createdAt, findings } = interpretation;

  return (
    <Column gap="md">
      <Column gap="xxs">
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          <AppText role="heading" variant="heading">
            {label || t('report.documentTitle')}
          </AppText>
          <Wordmark fontSize={13} />
        </Row>
        <AppText variant="detailStrong">{localizer.formatDateTime(createdAt)}</AppText>
        <AppText variant="detail" color="secondary">
          {formatCaseDetails(interpretation, localizer)}
        </AppText>
      </Column>
      <CurveGrid source={interpretation} />
      <ValuesTable source={interpretation} />
      <ReportSection>
        <FibrinogenSection interpretation={interpretation} />
      </ReportSection>
      <ReportSection>
        <Headline evaluation={interpretation} />
        {findings.length > 0 && (
          <AppText variant="detail" color="secondary">
            {t('clinical.treatOnlyIfBleeding')} {t('clinical.repeatAfterTreatment')}
          </AppText>
        )}
        <CaseNotices evaluatedCase={interpretation} />
      </ReportSection>
      {findings.map((finding) => (
        <FindingDetails key={finding.code} evaluatedCase={interpretation} finding={finding}>
          {finding.code === 'PLATELET_DEFICIT' && (
            <FindingDose evaluatedCase={interpretation} code={finding.code} />
          )}
        </FindingDetails>
      ))}
      {previousTest && (
        <ReportSection>
          <ComparisonDetails previousTest={previousTest} currentTest={interpretation} />
        </ReportSection>
      )}
      <RemainingResults evaluatedCase={interpretation} Section={ReportSection} />
      <ReportSection>
        <AppText variant="caption" color="secondary">
          {t('common.disclaimer.footer')}
        </AppText>
      </ReportSection>
    </Column>
  );
});
