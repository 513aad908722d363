import { SOURCES } from '../sources';

test.each(SOURCES)('the link of $id uses HTTPS, which both platforms require', ({ url }) => {
  expect(new URL(url).protocol).toBe('https:');
});

test('no two sources share a link', () => {
  expect(new Set(SOURCES.map(({ url }) => url)).size).toBe(SOURCES.length);
});
