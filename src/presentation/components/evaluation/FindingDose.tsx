import type { FindingCode } from '../../../domain/entities/finding';
import { describeFindingDose, hasCalculatedDose } from '../../format/doseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { DosePanel } from '../DosePanel';
import type { EvaluatedCase } from './EvaluatedCase';

/** A finding's dose with no controls. Renders nothing for a product that is dosed per local protocol. */
export function FindingDose({ evaluatedCase, code }: { evaluatedCase: EvaluatedCase; code: FindingCode }) {
  const localizer = useLocalizer();
  if (!hasCalculatedDose(code)) return null;
  return (
    <DosePanel
      dose={describeFindingDose(evaluatedCase, code, localizer)}
      missingDoseText={localizer.t('dose.weightMissing')}
    />
  );
}
