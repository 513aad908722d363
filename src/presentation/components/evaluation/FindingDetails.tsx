import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Column, Notice, RADIUS, Row, TONES, useColors } from '../../../design-system';
import type { Finding } from '../../../domain/entities/finding';
import { listAdvice, SEVERITY_TONES } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { ReadingChips } from '../ReadingChips';
import type { EvaluatedCase } from './EvaluatedCase';

interface Props {
  evaluatedCase: EvaluatedCase;
  finding: Finding;
  /** The finding's dose. */
  children?: ReactNode;
}

/** A finding's rank, severity, triggering values and advice, then the patterns that it masks. */
export function FindingDetails({ evaluatedCase, finding, children }: Props) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const colors = useColors();
  const tone = SEVERITY_TONES[finding.severity];
  const maskedPatterns = evaluatedCase.notAssessable.filter(({ maskedBy }) => maskedBy === finding.code);

  return (
    <Column gap="md" testID={`finding-${finding.code}`}>
      <Row>
        <AppText
          variant="bodyStrong"
          color={TONES[tone].foreground}
          style={[styles.rank, { backgroundColor: colors[TONES[tone].surface] }]}
        >
          {evaluatedCase.findings.indexOf(finding) + 1}
        </AppText>
        <Row fill wrap gap="xs" justify="space-between">
          <AppText role="heading" variant="cardTitle">
            {t(`clinical.finding.${finding.code}`)}
          </AppText>
          <Badge tone={tone} label={t(`clinical.severity.${finding.severity}`)} />
        </Row>
      </Row>
      <ReadingChips source={evaluatedCase} fieldKeys={finding.evidence} />
      <Column gap="xs">
        {listAdvice(finding, localizer).map((advice) => (
          <AppText key={advice}>{advice}</AppText>
        ))}
      </Column>
      {children}
      {maskedPatterns.map(({ code, reasonKey }) => (
        <Notice
          key={code}
          tone={reasonKey === 'maskedByFibrinogenWeakClot' ? 'warning' : 'neutral'}
          icon="layers-outline"
          title={t(`clinical.finding.${code}`)}
          message={t(`clinical.reason.${reasonKey}`)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  rank: {
    flexShrink: 0,
    minWidth: 29,
    paddingVertical: 4,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
