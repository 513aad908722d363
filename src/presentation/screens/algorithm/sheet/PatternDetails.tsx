import { AppText, Badge, Button, Notice, Row } from '../../../../design-system';
import { DEFAULT_ADVICE, type FindingCode } from '../../../../domain/entities/finding';
import { formatRangeSetPhrase } from '../../../format/caseText';
import { describePatternRule } from '../../../format/ruleText';
import { useLocalizer } from '../../../i18n/useLocalizer';
import type { AlgorithmSubject } from '../describeSteps';
import { CaseResult } from './CaseResult';
import { SheetSection } from './SheetSection';
import { ThresholdTiles } from './ThresholdTiles';

interface Props extends AlgorithmSubject {
  code: FindingCode;
  onOpenGuide: () => void;
}

export function PatternDetails({ code, rangeSet, evaluatedCase, onOpenGuide }: Props) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const rule = describePatternRule(code, rangeSet, localizer);
  return (
    <>
      <Row>
        <Badge tone="neutral" icon="options-outline" label={formatRangeSetPhrase(rangeSet, localizer)} />
      </Row>
      {evaluatedCase && <CaseResult code={code} evaluatedCase={evaluatedCase} />}
      <SheetSection title={t('algorithm.sheet.condition')}>
        <ThresholdTiles code={code} source={{ rangeSet, channels: evaluatedCase?.channels ?? [] }} />
        <AppText>{rule.condition}</AppText>
      </SheetSection>
      <SheetSection title={t('algorithm.sheet.marked')}>
        <AppText>{rule.marked}</AppText>
      </SheetSection>
      {/* A case has its own advice, which the default advice could contradict. */}
      {!evaluatedCase && (
        <SheetSection title={t('algorithm.sheet.advice')}>
          <AppText>{t(`clinical.advice.${DEFAULT_ADVICE[code]}`)}</AppText>
          <Notice tone="accent" message={rule.caution} />
        </SheetSection>
      )}
      {rangeSet.id === 'pediatric' && (
        <Notice tone="neutral" message={t('clinical.rangeSetNote.pediatric')} />
      )}
      <Button
        variant="tonal"
        icon="book-outline"
        label={t('algorithm.sheet.openGuide')}
        onPress={onOpenGuide}
      />
    </>
  );
}
