import { createChannels } from '../../interpretation/__tests__/caseBuilders';
import { buildBandPath, buildCurvePath, getCurveExtent, getCurveX, getCurveY } from '../curvePath';

const FRAME = { width: 300, height: 160, maxTimeSeconds: 3600, maxAmplitudeMm: 80 };
const STEP_CURVE = { clottingTimeSeconds: 36, getAmplitudeMm: (seconds) => (seconds > 36 ? 60 : 0) };

/** Returns each subpath as a list of `[x, y]`. */
function parseSubpaths(path) {
  const subpaths = path.replaceAll('Z', '').split('M').slice(1);
  return subpaths.map((subpath) => subpath.split('L').map((point) => point.split(' ').map(Number)));
}

test('time is on a square-root axis that ends at the frame', () => {
  expect([0, 36, 900, 3600, 9000].map((seconds) => getCurveX(FRAME, seconds))).toEqual([
    0, 30, 150, 300, 300,
  ]);
});

test('amplitude is mirrored about the middle and stays in the frame', () => {
  expect([100, 40, 0, -40, -100].map((signedMm) => getCurveY(FRAME, signedMm))).toEqual([
    0, 40, 80, 120, 160,
  ]);
});

test('the outline starts with a flat line to CT', () => {
  const [flatLine] = parseSubpaths(buildCurvePath(STEP_CURVE, FRAME).outline);

  expect(flatLine).toEqual([
    [0, 80],
    [30, 80],
  ]);
});

test('the branches run from CT to the end of the frame and mirror each other', () => {
  const [, upper, lower] = parseSubpaths(buildCurvePath(STEP_CURVE, FRAME).outline);

  expect([upper[0], upper.at(-1)]).toEqual([
    [30, 80],
    [300, 20],
  ]);
  expect(lower).toEqual(upper.map(([x, y]) => [x, FRAME.height - y]));
});

test('the area runs out along the upper branch and back along the lower one', () => {
  const { outline, area } = buildCurvePath(STEP_CURVE, FRAME);

  const [, upper, lower] = parseSubpaths(outline);
  expect(parseSubpaths(area)).toEqual([[...upper, ...lower.reverse()]]);
});

test('the band is two mirrored areas between its edges', () => {
  const areas = parseSubpaths(buildBandPath({ getLowMm: () => 40, getHighMm: () => 60 }, FRAME));

  expect(areas.map((points) => [...new Set(points.map(([, y]) => y))])).toEqual([
    [20, 40],
    [140, 120],
  ]);
});

test.each([
  ['no values', {}, 5400, 80],
  ['a firm clot', { EXTEM: { ct: 45, a5: 60, mcf: 80, ml: 2 } }, 5400, 80],
  ['a slow clot with lysis', { INTEM: { ct: 900, cft: 700, mcf: 30, ml: 100 } }, 5400, 80],
  ['a flat trace', { INTEM: { ct: 3600, cft: 3600, mcf: 0, ml: 10 } }, 5400, 80],
  ['an MCF above 80 mm', { EXTEM: { mcf: 81 }, FIBTEM: { mcf: 30 } }, 5400, 100],
  ['an estimated MCF above 80 mm', { EXTEM: { a5: 70 } }, 5400, 100],
  ['a peak after 90 minutes', { INTEM: { ct: 3000, cft: 1200, mcf: 30 } }, 10_800, 80],
  ['lysis mostly after 90 minutes', { INTEM: { ct: 3000, mcf: 30, ml: 50 } }, 10_800, 80],
])('the extent of %s', (_description, values, maxTimeSeconds, maxAmplitudeMm) => {
  expect(getCurveExtent(createChannels(values))).toEqual({ maxTimeSeconds, maxAmplitudeMm });
});
