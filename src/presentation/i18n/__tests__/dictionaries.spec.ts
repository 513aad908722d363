import { globSync, readFileSync } from 'node:fs';
import { messages as en } from '../en';
import { messages as es } from '../es';
import { messages as fr } from '../fr';

function flattenMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenMessages(value, `${prefix}${name}.`),
  );
}

/** A singular form may spell out its 1; French cannot, because it also serves 0. */
function listPlaceholders(key, message) {
  const placeholders = [...new Set(message.match(/%\{\w+\}/g))].sort();
  return key.endsWith('.one')
    ? placeholders.filter((placeholder) => placeholder !== '%{count}')
    : placeholders;
}

function mapPlaceholders(tree) {
  return Object.fromEntries(
    flattenMessages(tree).map(([key, message]) => [key, listPlaceholders(key, message)]),
  );
}

/** Each key literal of the source as a pattern, in which `${…}` stands for any one path segment or part of one. */
function listKeyPatterns() {
  const source = globSync('src/**/*.{ts,tsx}', { exclude: (path) => path.includes('__tests__') })
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  const literalPattern = new RegExp(
    `['\`]((?:${Object.keys(en).join('|')})\\.(?:[\\w.]|\\$\\{[^}]+\\})+)['\`]`,
    'g',
  );
  return [...source.matchAll(literalPattern)].map(([, literal]) => {
    const pattern = literal.split(/\$\{[^}]+\}/).map((part) => part.replaceAll('.', '\\.'));
    return new RegExp(`^${pattern.join('[^.]+')}(\\.one|\\.other)?$`);
  });
}

test.each([
  ['Spanish', es],
  ['French', fr],
])('%s has the keys and placeholders of English', (_language, messages) => {
  expect(mapPlaceholders(messages)).toEqual(mapPlaceholders(en));
});

test('no message is empty', () => {
  const emptyMessages = flattenMessages({ en, es, fr }).filter(([, message]) => message.trim() === '');
  expect(emptyMessages).toEqual([]);
});

test('the source uses every key', () => {
  const keyPatterns = listKeyPatterns();
  const keys = flattenMessages(en).map(([key]) => key);
  expect(keys.filter((key) => !keyPatterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
