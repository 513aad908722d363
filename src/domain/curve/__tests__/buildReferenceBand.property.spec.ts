import * as fc from 'fast-check';
import { assertProperty, generateChannelLimits } from '../../interpretation/__tests__/arbitraries';
import { buildReferenceBand } from '../buildReferenceBand';

test('any edited limits give ordered, finite edges', () => {
  assertProperty(
    fc.tuple(generateChannelLimits(), fc.integer({ min: 0, max: 16_200 })),
    ([limits, seconds]) => {
      const { getLowMm, getHighMm } = buildReferenceBand(limits);

      expect(getLowMm(seconds)).toBeGreaterThanOrEqual(0);
      expect(getLowMm(seconds)).toBeLessThanOrEqual(getHighMm(seconds));
      expect(getHighMm(seconds)).toBeLessThanOrEqual(100);
    },
  );
});
