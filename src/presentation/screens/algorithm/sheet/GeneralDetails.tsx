import { AppText, BulletList, Notice } from '../../../../design-system';
import type { StepId } from '../../../../domain/algorithm/algorithmStep';
import type { FindingCode } from '../../../../domain/entities/finding';
import type { EvaluatedCase } from '../../../components/evaluation/EvaluatedCase';
import { ReadingChips } from '../../../components/ReadingChips';
import { formatHeadline } from '../../../format/caseText';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { listPreconditions } from '../describeSteps';
import { SheetSection } from './SheetSection';

interface Props {
  id: Exclude<StepId, FindingCode>;
  evaluatedCase?: EvaluatedCase;
}

/** The explanation of a step that is not a pattern. */
export function GeneralDetails({ id, evaluatedCase }: Props) {
  const localizer = useLocalizer();
  const { t } = localizer;
  switch (id) {
    case 'bleeding':
      return (
        <>
          <AppText variant="bodyStrong">{t('clinical.treatOnlyIfBleeding')}</AppText>
          <AppText>{t('algorithm.sheet.notBleeding')}</AppText>
          <Notice
            tone="accent"
            title={t('algorithm.sheet.traumaOrObstetric')}
            message={t('clinical.caseNote.tranexamicAcidWithoutDelay')}
          />
        </>
      );
    case 'preconditions':
      return (
        <>
          <AppText>{t('algorithm.precondition.intro')}</AppText>
          <BulletList variant="bodyStrong" items={listPreconditions(localizer)} />
        </>
      );
    case 'anyFinding':
      return (
        <>
          {evaluatedCase?.findings.length === 0 && (
            <SheetSection title={t('algorithm.sheet.thisTest')}>
              <AppText variant="bodyStrong">{formatHeadline(evaluatedCase, localizer)}</AppText>
              <ReadingChips source={evaluatedCase} fieldKeys={evaluatedCase.otherOutOfRangeFields} />
            </SheetSection>
          )}
          <SheetSection title={t('clinical.blindSpotsTitle')}>
            <AppText>{t('clinical.blindSpots')}</AppText>
          </SheetSection>
          <Notice tone="accent" message={t('clinical.earlyLysisCaveat')} />
        </>
      );
    case 'repeatTest':
      return (
        <>
          <AppText variant="bodyStrong">{t('clinical.repeatAfterTreatment')}</AppText>
          <AppText>{t('algorithm.sheet.repeatReason')}</AppText>
        </>
      );
  }
}
