import { AMBIGUOUS_LAYOUTS, generateSamples, LAYOUTS } from '../../../../test/scan/generateLayouts';
import { loadSamples } from '../../../../test/scan/samples';
import { scoreSamples } from '../../../../test/scan/scoreSamples';
import { findMissedTargets } from '../../../../test/scan/scoreTargets';
import { LOSSLESS_VARIATIONS, LOSSY_VARIATIONS, varySamples } from '../../../../test/scan/variations';

const samples = loadSamples();
const selectEngine = (engine) => samples.filter((sample) => sample.engine === engine);
// One photo of each layout keeps the suite quick; `npm run bench:scan` varies them all.
const variedSamples = selectEngine('ppocr').filter(({ name }) => name.includes('-2.'));

describe('recorded samples', () => {
  it.each(['ppocr', 'tesseract'])('meet the targets for %s', (engine) => {
    expect(findMissedTargets(engine, scoreSamples(selectEngine(engine)))).toEqual([]);
  });

  it('give no ticked row when they show no ROTEM result', () => {
    expect(scoreSamples(samples.filter(({ expected }) => expected.length === 0)).includedCount).toBe(0);
  });

  it.each(Object.entries(LOSSLESS_VARIATIONS))('meet the targets when %s', (_, vary) => {
    expect(findMissedTargets('ppocr', scoreSamples(varySamples(variedSamples, vary)))).toEqual([]);
  });

  it.each(Object.entries(LOSSY_VARIATIONS))('give no wrong ticked value with %s', (_, vary) => {
    expect(scoreSamples(varySamples(variedSamples, vary)).includedErrorCount).toBe(0);
  });
});

describe('generated layouts', () => {
  it.each(Object.entries(LAYOUTS))('meet the targets: %s', (name, layout) => {
    expect(findMissedTargets('generated', scoreSamples(generateSamples({ [name]: layout }, 4)))).toEqual([]);
  });

  it.each(Object.entries(AMBIGUOUS_LAYOUTS))('give no ticked row: %s', (name, layout) => {
    expect(scoreSamples(generateSamples({ [name]: layout }, 4)).includedCount).toBe(0);
  });
});
