import { createChannelResult } from '../../entities/channel';
import { getAmplitude } from '../getAmplitude';

test.each([
  [
    { a5: 40, a10: 50, mcf: 60 },
    { param: 'a5', value: 40 },
  ],
  [
    { a10: 50, mcf: 60 },
    { param: 'a10', value: 50 },
  ],
  [{ mcf: 60 }, { param: 'mcf', value: 60 }],
  [
    { a5: 0, mcf: 60 },
    { param: 'a5', value: 0 },
  ],
  [{ ct: 60 }, null],
])('the amplitude of %j is %j', (values, expectedAmplitude) => {
  expect(getAmplitude(createChannelResult('EXTEM', values))).toEqual(expectedAmplitude);
});
