import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { FINDING_CODES } from '../../../domain/entities/finding';
import { LANGUAGES } from '../../../domain/entities/settings';
import { editAdultLimits } from '../../../domain/interpretation/__tests__/caseBuilders';
import { createLocalizer } from '../../i18n/createLocalizer';
import { describePatternRule, formatShortCondition } from '../ruleText';

const { adult } = DEFAULT_RANGE_SETS;

function describeRule(code, rangeSet, language = 'en') {
  const localizer = createLocalizer(language, []);
  const texts = {
    ...describePatternRule(code, rangeSet, localizer),
    short: formatShortCondition(code, { rangeSet, channels: [] }, localizer),
  };
  return Object.fromEntries(Object.entries(texts).map(([part, text]) => [part, text.replace(/\s/g, ' ')]));
}

test.each([
  ['HYPERFIBRINOLYSIS', 'EXTEM ML > 15 %'],
  ['HEPARIN_EFFECT', 'INTEM CT > 240 s and HEPTEM CT shorter: ≤ 240 s or by ≥ 25 %'],
  ['FIBRINOGEN_DEFICIT', 'FIBTEM A5 < 9 mm'],
  ['PLATELET_DEFICIT', 'EXTEM A5 < 34 mm and FIBTEM A5 ≥ 9 mm'],
  ['FACTOR_DEFICIT', 'EXTEM CT > 79 s, not masked by heparin'],
  ['HYPERCOAGULABLE', 'EXTEM MCF > 72 mm, INTEM MCF > 72 mm or FIBTEM MCF > 25 mm'],
])('the short condition of %s is whole', (code, expectedText) => {
  expect(describeRule(code, adult).short).toBe(expectedText);
});

test('an amplitude rule gives the limits of A5, A10 and MCF', () => {
  expect(describeRule('FIBRINOGEN_DEFICIT', DEFAULT_RANGE_SETS.obstetric).condition).toBe(
    'FIBTEM A5 < 12 mm (without A5: A10 < 13 mm; without either: MCF < 13 mm).',
  );
});

test('the marked thresholds are derived from an edited limit', () => {
  expect(describeRule('FACTOR_DEFICIT', editAdultLimits('EXTEM.ct', { high: 85 })).marked).toBe(
    'EXTEM CT ≥ 127.5 s; with a fibrinogen deficiency, ≥ 170 s.',
  );
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('in %s', (language) => {
  const listThresholds = (text) => text.replace(/(\d),(\d)/g, '$1.$2').match(/[<>≤≥]|\d+(\.\d+)?|\w+TEM/g);

  test.each(FINDING_CODES)(
    'the rule of %s has the channels, operators and numbers of the English one',
    (code) => {
      const listRuleThresholds = (ruleLanguage) => {
        const { short, condition, marked } = describeRule(code, adult, ruleLanguage);
        return [short, condition, marked].map((text) => listThresholds(text)?.sort());
      };

      expect(listRuleThresholds(language)).toEqual(listRuleThresholds('en'));
    },
  );
});
