import { CHANNELS, PARAMS } from '../../domain/entities/channel';
import { RANGE_SET_IDS } from '../../domain/entities/rangeSet';
import { validateLimitTexts } from '../../domain/protocol/validateLimitTexts';
import { DEFAULT_RANGE_SETS } from '../defaultRangeSets';

const formatLimit = (limit) => String(limit ?? '');

// The table of docs/clinical-rules.md: CT, CFT, A5, A10, MCF, ML.
test.each([
  ['adult', 'EXTEM', '38–79 34–159 34–55 43–65 50–72 –15'],
  ['adult', 'INTEM', '100–240 30–110 33– 44–66 50–72 –15'],
  ['adult', 'FIBTEM', '–600 – 9– 10– 9–25 –15'],
  ['obstetric', 'EXTEM', '38–79 34–159 34– 43– 50–78 –15'],
  ['obstetric', 'INTEM', '100–240 30–110 33– 44– 50–78 –15'],
  ['obstetric', 'FIBTEM', '–600 – 12– 13– 13–45 –15'],
  ['pediatric', 'EXTEM', '38–79 34–159 31–56 40–65 47–74 –15'],
  ['pediatric', 'INTEM', '100–270 30–142 32– 41–66 48–72 –15'],
  ['pediatric', 'FIBTEM', '–600 – 8– 9– 9–26 –15'],
])('%s %s has the documented limits', (id, channel, expectedRow) => {
  const limits = DEFAULT_RANGE_SETS[id].limits[channel];

  const cells = PARAMS.map((param) => `${formatLimit(limits[param].low)}–${formatLimit(limits[param].high)}`);
  expect(cells.join(' ')).toBe(expectedRow);
});

describe.each(RANGE_SET_IDS)('the %s set', (id) => {
  const { limits } = DEFAULT_RANGE_SETS[id];

  test('is its own preset', () => {
    expect(DEFAULT_RANGE_SETS[id]).toMatchObject({ id, preset: id });
  });

  test('gives APTEM the EXTEM limits and HEPTEM the INTEM limits', () => {
    expect(limits).toMatchObject({ APTEM: limits.EXTEM, HEPTEM: limits.INTEM });
  });

  test.each(CHANNELS)('has %s limits that pass validation', (channel) => {
    for (const param of PARAMS) {
      const { low, high } = limits[channel][param];

      const texts = { lowText: formatLimit(low), highText: formatLimit(high) };
      expect(validateLimitTexts(channel, param, texts).limits).toEqual({ low, high });
    }
  });
});
