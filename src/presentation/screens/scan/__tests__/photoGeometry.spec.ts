import { fitRegion, getValueRegion } from '../photo/photoGeometry';

const PHOTO = { width: 1000, height: 2000 };

describe('getValueRegion', () => {
  test('is the whole photo without boxes', () => {
    expect(getValueRegion(PHOTO, [])).toEqual({ x: 0, y: 0, ...PHOTO });
  });

  test('adds margins in text heights around all boxes', () => {
    const boxes = [
      { x: 300, y: 400, width: 40, height: 20 },
      { x: 600, y: 500, width: 40, height: 20 },
    ];
    expect(getValueRegion(PHOTO, boxes)).toEqual({ x: 200, y: 350, width: 510, height: 190 });
  });

  test('stays inside the photo', () => {
    expect(getValueRegion(PHOTO, [{ x: 10, y: 10, width: 980, height: 1980 }])).toEqual({
      x: 0,
      y: 0,
      ...PHOTO,
    });
  });
});

describe('fitRegion', () => {
  const VIEWPORT = { width: 200, height: 100 };

  test('centers the region at the largest scale that shows all of it', () => {
    const region = { x: 400, y: 400, width: 200, height: 200 };
    expect(fitRegion(PHOTO, region, VIEWPORT)).toEqual({ scale: 0.5, left: -150, top: -200 });
  });

  test.each([
    [0, 0],
    [800, -300],
  ])('leaves no gap beside a region at x = %d', (x, expectedLeft) => {
    expect(fitRegion(PHOTO, { x, y: 400, width: 200, height: 200 }, VIEWPORT).left).toBe(expectedLeft);
  });

  test('centers a photo that is narrower than the viewport', () => {
    expect(fitRegion(PHOTO, { x: 0, y: 0, ...PHOTO }, VIEWPORT)).toEqual({ scale: 0.05, left: 75, top: 0 });
  });
});
