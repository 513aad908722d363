import { AppText, Column } from '../../../design-system';
import { AMPLITUDE_PARAMS, getFieldValue, toFieldKey } from '../../../domain/entities/channel';
import { hasFinding } from '../../../domain/entities/evaluation';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { FindingDose } from '../../components/evaluation/FindingDose';
import { ReadingChips } from '../../components/ReadingChips';
import { useLocalizer } from '../../i18n/useLocalizer';

export function FibrinogenSection({ interpretation }: { interpretation: Interpretation }) {
  const { t } = useLocalizer();
  const hasDeficit = hasFinding(interpretation, 'FIBRINOGEN_DEFICIT');
  const amplitudeFields = AMPLITUDE_PARAMS.map((param) => toFieldKey('FIBTEM', param)).filter(
    (fieldKey) => getFieldValue(interpretation.channels, fieldKey) !== null,
  );

  return (
    <Column gap="sm">
      <AppText role="heading" variant="cardTitle">
        {t('clinical.findingShort.FIBRINOGEN_DEFICIT')}
      </AppText>
      {amplitudeFields.length > 0 && <ReadingChips source={interpretation} fieldKeys={amplitudeFields} />}
      {hasDeficit ? (
        <FindingDose evaluatedCase={interpretation} code="FIBRINOGEN_DEFICIT" />
      ) : (
        <AppText variant="detail" color="secondary">
          {t(amplitudeFields.length > 0 ? 'report.noFibrinogenDose' : 'report.fibrinogenNotAssessable')}
        </AppText>
      )}
    </Column>
  );
}
