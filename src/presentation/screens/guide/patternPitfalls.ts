import type { FindingCode } from '../../../domain/entities/finding';
import type { MessageKey } from '../../i18n/createLocalizer';

type Pitfall = [situation: MessageKey, caution: MessageKey];

/** A caution that Results can also give uses the same message, so that the two cannot disagree. */
export const PATTERN_PITFALLS: Record<FindingCode, Pitfall[]> = {
  HYPERFIBRINOLYSIS: [
    ['guide.pattern.situation.traumaOrObstetric', 'clinical.caseNote.tranexamicAcidWithoutDelay'],
    ['guide.pattern.situation.earlyReading', 'clinical.earlyLysisCaveat'],
    ['guide.pattern.situation.noAptem', 'clinical.advice.confirmLysisWithAptem'],
    ['guide.pattern.situation.aptemUncorrected', 'clinical.advice.lysisNotConfirmed'],
    ['guide.pattern.situation.child', 'clinical.advice.lysisCommonInChildren'],
  ],
  HEPARIN_EFFECT: [
    ['guide.pattern.situation.smallCtRatio', 'clinical.advice.repeatWithoutProtamine'],
    ['guide.pattern.situation.heptemLongHighRatio', 'clinical.caseNote.heparinPartlyCorrected'],
    ['guide.pattern.situation.heptemLongLowRatio', 'clinical.caseNote.heptemHighNotHeparin'],
    ['guide.pattern.situation.extemCtLong', 'guide.pattern.caution.factorsMasked'],
  ],
  FIBRINOGEN_DEFICIT: [
    ['guide.pattern.situation.notBleeding', 'guide.pattern.caution.triggerNotMinimum'],
    ['guide.pattern.situation.extemNotLow', 'clinical.advice.clotFirmOverall'],
    ['guide.pattern.situation.bothLow', 'guide.pattern.caution.plateletsMasked'],
    ['guide.pattern.situation.fibtemCtLong', 'clinical.caseNote.flatFibtem'],
  ],
  PLATELET_DEFICIT: [
    ['guide.pattern.situation.bothLow', 'guide.pattern.caution.plateletsMasked'],
    ['guide.pattern.situation.lysis', 'clinical.advice.treatLysisFirst'],
    ['guide.pattern.situation.antiplatelets', 'guide.pattern.caution.drugsNotExcluded'],
  ],
  FACTOR_DEFICIT: [
    ['guide.pattern.situation.fibtemLow', 'clinical.advice.replaceFibrinogenFirst'],
    ['guide.pattern.situation.noFibtem', 'clinical.advice.checkFibtemFirst'],
    ['guide.pattern.situation.noHeptem', 'clinical.advice.runHeptemFirst'],
    ['guide.pattern.situation.afterProtamine', 'clinical.advice.repeatForProtamineExcess'],
  ],
  HYPERCOAGULABLE: [
    ['guide.pattern.situation.labor', 'guide.pattern.caution.obstetricRanges'],
    ['guide.pattern.situation.earlyReading', 'guide.pattern.caution.needsMcf'],
  ],
};
