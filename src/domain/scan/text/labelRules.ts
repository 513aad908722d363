import type { Param } from '../../entities/channel';
import { createRule, type LabelToken, type TokenRule } from './token';

function createLabel(param: Param | null, isMisread = false): LabelToken {
  return { kind: 'label', param, isMisread, isSpelledOut: false };
}

function createAmplitudeLabel([, minutes]: RegExpExecArray): LabelToken {
  if (minutes === '5') return createLabel('a5');
  return createLabel(minutes === '10' ? 'a10' : null);
}

// English, Spanish and French, without accents.
const OF = '(?:de_la|del|de|du|of)?';
const CLOT = `(?:_${OF}_(?:coagulo|caillot|clot))?`;
const TIME = `(?:tiempo|temps|t\\.)_${OF}_`;
const MAXIMUM = 'max(?:imum|imale?|ima|\\.)?';
const FIRMNESS = `(?:clot_)?(?:firmness|firmeza|fermete)${CLOT}`;
const AMPLITUDE = `(?:(?:clot_)?amplitude?${CLOT}|${FIRMNESS})`;
const LYSIS = '(?:clot_)?(?:lysis|lisis|lyse)';
// `à` is often read as 4.
const AT = '(?:at|after|apres|a_los|tras|a|@|4(?= ))?';
const MINUTES = "(?:min(?:ut[eo]s?)?\\.?|mn|')";
const AFTER_CT = `(?:_(?:after|post|apres|tras|despues)_(?:del|de|el|le)?_(?:ct|tc))?`;

/** Tolerates the usual misreads of long words: a lost or confused `i` or `l`, and a single `t` for `tt`. */
function createNameRule(source: string, token: LabelToken | typeof createAmplitudeLabel): TokenRule {
  return createRule(source.replace(/[il]/g, '[il]?').replace(/tt/g, 'tt?'), (match) => ({
    ...(typeof token === 'function' ? token(match) : token),
    isSpelledOut: true,
  }));
}

const SPELLED_OUT_RULES = [
  createNameRule(`activated_clotting_time|${TIME}coagula[ct]ion_activ[a-z]*`, createLabel(null)),
  createNameRule(`(?:clot_)?formation_time|${TIME}forma[ct]ion${CLOT}`, createLabel('cft')),
  createNameRule(`(?:clotting|clot|coagulation)_time|${TIME}coagula[ct]ion`, createLabel('ct')),
  createNameRule(`${MAXIMUM}_${FIRMNESS}|${FIRMNESS}_${MAXIMUM}${CLOT}`, createLabel('mcf')),
  createNameRule(`${MAXIMUM}_${LYSIS}|${LYSIS}_${MAXIMUM}${CLOT}`, createLabel('ml')),
  createNameRule(`${AMPLITUDE}_[(,]?_${AT}_(\\d\\d?)_${MINUTES}${AFTER_CT}`, createAmplitudeLabel),
  createNameRule(`${AMPLITUDE}_${AT}_(5|10|15|20|30)(?![\\d.,]|_mm)`, createAmplitudeLabel),
  createNameRule(
    `(?:${LYSIS}_index|indice_${OF}_${LYSIS}|${LYSIS}(?=_${AT}_\\d\\d_min))(?:_${AT}_[346][05]_${MINUTES}?${AFTER_CT})?`,
    createLabel(null),
  ),
  createNameRule(`al(?:ph|f)a(?:[- ]?angle)?|(?:angle|angulo)(?:_al(?:ph|f)a)?`, createLabel(null)),
];

// A digit after A5 or A10 starts the value only in a joined word such as `A1045mm`.
const END_OF_DIGITS = '(?=\\D|$|\\d\\d?_mm)';

const ABBREVIATION_RULES = [
  // Millilitres, not maximum lysis.
  createRule('mL|/ml', { kind: 'unit', unit: 'other' }, ''),
  createRule('cft|tfc', createLabel('cft')),
  createRule('ct|tc', createLabel('ct')),
  createRule('(?:mcf|fmc)-t|mce|maxv(?:-t)?|auc|cfr|lot|act|α', createLabel(null)),
  createRule('mcf|fmc|mfc', createLabel('mcf')),
  // ML60 is the lysis at 60 minutes.
  createRule('ml(?:30|45|60)(?!_%|[\\d.,])|ml_\\(?(?:30|45|60)_min', createLabel(null)),
  createRule('ml|lm', createLabel('ml')),
  createRule(`c?a-?(5|10)${END_OF_DIGITS}`, createAmplitudeLabel),
  createRule('(?:c?l[i1ly]|il)_[346][05o]|c?a-?(?:[2-6][05o]|[1li][5s])', createLabel(null)),
  createRule('A[Ss$]|a[Ss](?=:)', createLabel('a5', true), ''),
  createRule(`a[1lit|][0o]${END_OF_DIGITS}`, createLabel('a10', true)),
  createRule('a (5|10)(?=_[:(]|$)', ([, minutes]) => createLabel(minutes === '5' ? 'a5' : 'a10', true)),
  createRule('c_f_t', createLabel('cft', true)),
  createRule('m_c_f', createLabel('mcf', true)),
  // The alpha angle, whose Greek letter is usually read as `a`.
  createRule('a(?=_[:(]|$)', createLabel(null)),
];

export const LABEL_RULES: TokenRule[] = [...SPELLED_OUT_RULES, ...ABBREVIATION_RULES];
