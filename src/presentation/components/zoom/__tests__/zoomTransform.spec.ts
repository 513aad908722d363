import { IDENTITY_TRANSFORM, invertPoint, scaleAbout, translateBy } from '../zoomTransform';

const viewport = { width: 400, height: 600 };
const bounds = { viewport, content: viewport };

test('keeps the content under the focal point across consecutive zooms', () => {
  const focalPoint = { x: 300, y: 150 };
  const first = scaleAbout(IDENTITY_TRANSFORM, 2, { x: 100, y: 400 }, bounds);

  const second = scaleAbout(first, 3.2, focalPoint, bounds);

  expect(invertPoint(second, focalPoint)).toEqual(invertPoint(first, focalPoint));
});

test('returns to the identity at 1× from any offset', () => {
  const zoomed = { scale: 3, x: -800, y: -20 };

  expect(scaleAbout(zoomed, 1, { x: 10, y: 590 }, bounds)).toEqual(IDENTITY_TRANSFORM);
});

test.each([
  [9999, { x: -100, y: -200 }],
  [-9999, { x: -300, y: -400 }],
])('a pan of %d stops at the edge of content smaller than the viewport', (distance, expectedOffset) => {
  const letterboxed = { viewport, content: { width: 200, height: 200 } };

  const panned = translateBy({ scale: 2, x: -200, y: -300 }, { x: distance, y: distance }, letterboxed);

  expect(panned).toEqual({ scale: 2, ...expectedOffset });
});
