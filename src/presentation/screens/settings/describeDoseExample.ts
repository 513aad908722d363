import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import {
  DEFAULT_DOSE_CONSTANTS,
  DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM,
} from '../../../config/defaultSettings';
import { createChannelResult } from '../../../domain/entities/channel';
import type { DoseConstants } from '../../../domain/entities/dose';
import type { CaseInput } from '../../../domain/entities/evaluation';
import { evaluateCase } from '../../../domain/interpretation/evaluateCase';
import { describeFibrinogenCalculation, describeFindingDose, type DoseText } from '../../format/doseText';
import type { Localizer } from '../../i18n/createLocalizer';

const EXAMPLE_WEIGHT_KG = 70;
const EXAMPLE_EXTEM_A5_MM = 25;
const EXAMPLE_FIBTEM_A5_MM = 12;

function describePlateletExample(plateletMmPerUnit: number, localizer: Localizer): DoseText | null {
  const caseInput: CaseInput = {
    weightKg: EXAMPLE_WEIGHT_KG,
    context: 'other',
    channels: [
      createChannelResult('EXTEM', { a5: EXAMPLE_EXTEM_A5_MM }),
      createChannelResult('FIBTEM', { a5: EXAMPLE_FIBTEM_A5_MM }),
    ],
    // With edited limits, the example might have no platelet finding.
    rangeSet: DEFAULT_RANGE_SETS.adult,
    doseConstants: { ...DEFAULT_DOSE_CONSTANTS, plateletMmPerUnit },
    fibrinogenTargetIncreaseMm: DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM,
  };
  return describeFindingDose({ ...caseInput, ...evaluateCase(caseInput) }, 'PLATELET_DEFICIT', localizer);
}

/** The dose of a fictional adult when the constant `name` is `value`, by the same code as Results. */
export function describeDoseExample(
  name: keyof DoseConstants,
  value: number,
  localizer: Localizer,
): DoseText | null {
  const { t, formatQuantity } = localizer;
  const targetIncreaseMm = DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM;
  const isFibrinogen = name === 'fibrinogenDivisor';
  const doseText = isFibrinogen
    ? describeFibrinogenCalculation(
        { targetIncreaseMm, weightKg: EXAMPLE_WEIGHT_KG, fibrinogenDivisor: value },
        localizer,
      )
    : describePlateletExample(value, localizer);
  const patient = t(`settings.constants.${name}.example`, {
    weight: formatQuantity(EXAMPLE_WEIGHT_KG, 'kg'),
    amplitude: formatQuantity(isFibrinogen ? targetIncreaseMm : EXAMPLE_EXTEM_A5_MM, 'mm'),
  });
  return doseText && { ...doseText, title: t('settings.constants.example'), notes: [patient] };
}
