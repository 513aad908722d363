import {
  calculateFibrinogenDose,
  MILLIGRAMS_PER_GRAM,
  type FibrinogenDose,
  type FibrinogenDoseInput,
} from '../../domain/dosing/calculateFibrinogenDose';
import {
  CHILD_PLATELET_MILLILITERS_PER_KG,
  MAX_CHILD_PLATELET_MILLILITERS,
  MAX_FIRST_PLATELET_UNITS,
  USUAL_FIRST_FIBRINOGEN_DOSE_GRAMS,
} from '../../domain/dosing/doseRules';
import type { FindingCode } from '../../domain/entities/finding';
import type { Interpretation } from '../../domain/entities/interpretation';
import { readAmplitude } from '../../domain/interpretation/measurement';
import { removeFloatError } from '../../domain/interpretation/removeFloatError';
import type { Localizer } from '../i18n/createLocalizer';

/** A dose as Results, the report and the text summary all show it. */
export interface DoseText {
  title: string;
  amount: string;
  unit: string;
  /** `70 mg/kg`, for a child. */
  perKilogram?: string;
  arithmetic: string;
  /** A limit on the first dose, shown as prominently as the amount. */
  instruction?: string;
  notes: string[];
}

type DoseSource = Pick<
  Interpretation,
  'doses' | 'findings' | 'weightKg' | 'channels' | 'rangeSet' | 'doseConstants'
>;

function formatFibrinogenDose(
  input: FibrinogenDoseInput,
  dose: FibrinogenDose,
  localizer: Localizer,
): DoseText {
  const { t, formatNumber, formatQuantity } = localizer;
  const title = t('dose.indicative');
  const formula = `${formatQuantity(input.targetIncreaseMm, 'mm')} × ${formatQuantity(input.weightKg, 'kg')} ÷ ${formatNumber(input.fibrinogenDivisor)}`;
  const isExact =
    removeFloatError(dose.grams * input.fibrinogenDivisor - input.targetIncreaseMm * input.weightKg) === 0;
  const formatArithmetic = (grams: string) => `${formula} ${isExact ? '=' : '≈'} ${grams} g`;

  if (dose.milligramsPerKg !== null) {
    return {
      title,
      amount: formatNumber(dose.grams * MILLIGRAMS_PER_GRAM, 0),
      unit: 'mg',
      perKilogram: formatQuantity(dose.milligramsPerKg, 'mg/kg'),
      arithmetic: formatArithmetic(formatNumber(dose.grams, 2)),
      notes: [],
    };
  }
  return {
    title,
    amount: formatNumber(dose.grams, 1),
    unit: 'g',
    arithmetic: formatArithmetic(formatNumber(dose.grams, 1)),
    instruction: dose.isAboveUsualFirstDose
      ? t('dose.aboveUsualFirstDose', USUAL_FIRST_FIBRINOGEN_DOSE_GRAMS)
      : undefined,
    notes:
      dose.cryoprecipitateUnits === null
        ? []
        : [t('dose.cryoprecipitate', { count: dose.cryoprecipitateUnits })],
  };
}

/** For a calculator or a worked example, which belong to no finding. */
export function describeFibrinogenCalculation(input: FibrinogenDoseInput, localizer: Localizer): DoseText {
  return formatFibrinogenDose(input, calculateFibrinogenDose(input), localizer);
}

/** Formats the stored dose without calculating it again. `null` without a finding or a weight. */
function describeFibrinogenDose(source: DoseSource, localizer: Localizer): DoseText | null {
  const { doses, weightKg, doseConstants } = source;
  if (doses.fibrinogenGrams === null || weightKg === null) return null;

  const doseText = formatFibrinogenDose(
    { targetIncreaseMm: doses.fibrinogenTargetIncreaseMm, weightKg, ...doseConstants },
    {
      grams: doses.fibrinogenGrams,
      milligramsPerKg: doses.fibrinogenMilligramsPerKg,
      cryoprecipitateUnits: doses.cryoprecipitateUnits,
      isAboveUsualFirstDose: doses.notes.includes('fibrinogenAboveUsualFirstDose'),
    },
    localizer,
  );
  if (doses.expectedFibtemA5Mm === null) return doseText;
  const expectedA5 = localizer.t('dose.expectedA5', {
    value: localizer.formatQuantity(doses.expectedFibtemA5Mm, 'mm'),
  });
  return { ...doseText, notes: [expectedA5, ...doseText.notes] };
}

function describeChildPlatelets({ doses, weightKg }: DoseSource, localizer: Localizer): DoseText | null {
  if (doses.plateletMilliliters === null || weightKg === null) return null;
  const { t, formatNumber, formatQuantity } = localizer;
  const cappedNote = t('dose.volumeCapped', { value: formatQuantity(MAX_CHILD_PLATELET_MILLILITERS, 'mL') });
  return {
    title: t('dose.indicative'),
    amount: formatNumber(doses.plateletMilliliters),
    unit: 'mL',
    arithmetic: `${formatQuantity(CHILD_PLATELET_MILLILITERS_PER_KG, 'mL/kg')} × ${formatQuantity(weightKg, 'kg')}`,
    notes: doses.notes.includes('plateletVolumeCapped') ? [cappedNote] : [],
  };
}

function describeAdultPlatelets(source: DoseSource, localizer: Localizer): DoseText | null {
  const { doses, weightKg, doseConstants } = source;
  const extem = readAmplitude(source, 'EXTEM');
  if (doses.plateletUnits === null || !extem) return null;

  const { t, formatNumber, formatQuantity } = localizer;
  const isAboveFirstDose = doses.notes.includes('plateletsAboveFirstDose');
  const deficit = `${formatNumber(extem.lowLimit)} − ${formatQuantity(extem.value, 'mm')}`;
  return {
    title: t(isAboveFirstDose ? 'dose.estimatedTotal' : 'dose.indicative'),
    amount: formatNumber(doses.plateletUnits),
    unit: t('dose.unit', { count: doses.plateletUnits }),
    arithmetic: `(${deficit}) ÷ ${formatQuantity(doseConstants.plateletMmPerUnit, 'mm')}, ${t('dose.roundedUp')}`,
    instruction: isAboveFirstDose ? t('dose.giveFirstDose', { count: MAX_FIRST_PLATELET_UNITS }) : undefined,
    notes:
      weightKg === null ? [t('dose.unitDefinition'), t('dose.adultAssumed')] : [t('dose.unitDefinition')],
  };
}

/** `null` without a finding, or for a child without a weight. */
function describePlateletDose(source: DoseSource, localizer: Localizer): DoseText | null {
  const doseText = describeChildPlatelets(source, localizer) ?? describeAdultPlatelets(source, localizer);
  const waitsForLysis = source.findings.some(({ advice }) => advice === 'treatLysisFirst');
  if (!doseText || !waitsForLysis) return doseText;
  return { ...doseText, notes: [localizer.t('dose.afterLysis'), ...doseText.notes] };
}

export function hasCalculatedDose(code: FindingCode): boolean {
  return code === 'FIBRINOGEN_DEFICIT' || code === 'PLATELET_DEFICIT';
}

/** `null` when the dose needs a weight that is missing, or when `code` has no calculated dose. */
export function describeFindingDose(
  source: DoseSource,
  code: FindingCode,
  localizer: Localizer,
): DoseText | null {
  if (code === 'FIBRINOGEN_DEFICIT') return describeFibrinogenDose(source, localizer);
  return code === 'PLATELET_DEFICIT' ? describePlateletDose(source, localizer) : null;
}
