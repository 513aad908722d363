import { Fragment, type ComponentType, type ReactNode } from 'react';
import { AppText, Column, Icon, Row } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';

import type { EvaluatedCase } from './EvaluatedCase';

interface Props {
  evaluatedCase: EvaluatedCase;
  /** Wraps each section that has content, such as `Card`. */
  Section?: ComponentType<{ children: ReactNode }>;
}

/** What the findings leave open: patterns without data, and the test's blind spots. */
export function RemainingResults({ evaluatedCase, Section = Fragment }: Props) {
  const { t } = useLocalizer();
  const { findings, notAssessable } = evaluatedCase;
  // A masked pattern is shown under the finding that masks it.
  const patternsWithoutData = notAssessable.filter(({ maskedBy }) => maskedBy === null);

  return (
    <>
      {patternsWithoutData.length > 0 && (
        <Section>
          <AppText role="heading" variant="cardTitle">
            {t('clinical.notAssessableTitle')}
          </AppText>
          {patternsWithoutData.map(({ code, reasonKey }) => (
            <Row key={code} align="flex-start" testID={`not-assessable-${code}`}>
              <Icon name="help-circle-outline" size={18} color="secondary" />
              <Column fill accessible>
                <AppText variant="detailStrong">{t(`clinical.finding.${code}`)}</AppText>
                <AppText variant="detail" color="secondary">
                  {t(`clinical.reason.${reasonKey}`)}
                </AppText>
              </Column>
            </Row>
          ))}
        </Section>
      )}
      {findings.length === 0 && (
        <Section>
          <AppText role="heading" variant="cardTitle">
            {t('clinical.blindSpotsTitle')}
          </AppText>
          <AppText>
            {t('clinical.blindSpots')} {t('clinical.earlyLysisCaveat')}
          </AppText>
        </Section>
      )}
    </>
  );
}
