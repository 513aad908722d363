import clinicalCases from '../../../../../test/fixtures/clinical-cases.json';
import { measureTextWidth } from '../../../../../test/support/fontMetrics';
import { DEFAULT_RANGE_SETS } from '../../../../config/defaultRangeSets';
import { LANGUAGES } from '../../../../domain/entities/settings';
import { createCaseInput } from '../../../../domain/interpretation/__tests__/caseBuilders';
import { evaluateCase } from '../../../../domain/interpretation/evaluateCase';
import { createLocalizer } from '../../../i18n/createLocalizer';
import { layoutChart } from '../chart/layoutChart';
import { describeSteps } from '../describeSteps';

const MIN_TEXT_MARGIN = 3;
const CONTROLS = { width: 3 * 44 + 12, height: 44 + 8 };

/** What the header and the tab bar leave of a 320 × 568 phone, a 390 × 844 phone and a tablet. */
const VIEWPORTS = [
  { width: 320, height: 380 },
  { width: 390, height: 610 },
  { width: 550, height: 1100 },
];

function createCaseSubject(values, overrides) {
  const input = createCaseInput(values, overrides);
  return { rangeSet: input.rangeSet, evaluatedCase: { ...input, ...evaluateCase(input) } };
}

const mapValues = (record, mapValue) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]));

const LONG_RANGE_SET = {
  ...DEFAULT_RANGE_SETS.adult,
  limits: mapValues(DEFAULT_RANGE_SETS.adult.limits, (channelLimits) =>
    mapValues(channelLimits, (_limits, param) => ({
      low: 40.444444,
      high: param === 'ct' ? 3000.444444 : 90.444444,
    })),
  ),
};

const SUBJECTS = {
  'default ranges': Object.values(DEFAULT_RANGE_SETS).map((rangeSet) => ({ rangeSet })),
  'long edited limits': [
    { rangeSet: LONG_RANGE_SET },
    createCaseSubject(
      { EXTEM: { ct: 3400.444444, a10: 20.444444 }, FIBTEM: { mcf: 94.444444 } },
      { rangeSet: LONG_RANGE_SET },
    ),
  ],
  'the worked examples': clinicalCases.map(({ channels, context, rangeSetId }) =>
    createCaseSubject(channels, { context, rangeSet: DEFAULT_RANGE_SETS[rangeSetId] }),
  ),
};

describe.each(LANGUAGES.flatMap((language) => Object.keys(SUBJECTS).map((name) => [language, name])))(
  'in %s with %s',
  (language, subjectName) => {
    const localizer = createLocalizer(language, []);
    const layouts = SUBJECTS[subjectName].flatMap((subject) =>
      VIEWPORTS.map((viewport) => ({
        viewport,
        ...layoutChart(describeSteps(subject, localizer), viewport),
      })),
    );

    test('every line fits its node, measured in the bundled font', () => {
      const nodes = layouts.flatMap(({ rows }) =>
        rows.flatMap(({ main, action }) => (action ? [main, action] : [main])),
      );

      const overflowingLines = nodes.flatMap(({ lines, width }) =>
        lines.filter(
          (line) => measureTextWidth(line.text, line.fontFamily, line.fontSize) > width - 2 * MIN_TEXT_MARGIN,
        ),
      );

      expect(overflowingLines).toEqual([]);
    });

    test('the chart is inside the viewport at 1×', () => {
      for (const { viewport, origin, scale, width, rows } of layouts) {
        const lastRow = rows.at(-1);
        expect(origin.x + width * scale).toBeLessThanOrEqual(viewport.width);
        expect(origin.y + (lastRow.centerY + lastRow.height / 2) * scale).toBeLessThanOrEqual(
          viewport.height,
        );
      }
    });

    test('no node is under the zoom controls at 1×', () => {
      for (const { viewport, origin, scale, rows } of layouts) {
        const [lastActionRow, { main }] = rows.slice(-2);
        const actionBottom = origin.y + (lastActionRow.centerY + lastActionRow.height / 2) * scale;
        expect(Math.round(actionBottom)).toBeLessThanOrEqual(viewport.height - CONTROLS.height);
        expect(origin.x + (main.x + main.width) * scale).toBeLessThanOrEqual(viewport.width - CONTROLS.width);
      }
    });
  },
);
