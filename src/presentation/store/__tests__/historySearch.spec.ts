import { filterEntries, normalizeSearchText } from '../historySearch';

function isMatch(label, query) {
  return filterEntries([{ searchText: normalizeSearchText(label) }], query).length === 1;
}

test.each([
  ['Quirófano', 'QUIROFANO'],
  ['Quirofano', 'quiró'],
  ['Re\u0301a', 'réa'],
  ['Cœur', 'coeur'],
  ['Salle d’accouchement', "d'acc"],
  ['Theatre 4', ' 4  theatre '],
  ['Bed (7)', '(7'],
  ['', '  '],
])('the label "%s" matches "%s"', (label, query) => {
  expect(isMatch(label, query)).toBe(true);
});

test.each([
  ['Theatre 4', 'theatre 5'],
  ['Theatre 4', '.*'],
  ['', 'a'],
])('the label "%s" does not match "%s"', (label, query) => {
  expect(isMatch(label, query)).toBe(false);
});
