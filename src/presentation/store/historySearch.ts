/** Removes case and accents. iOS types a curly apostrophe, and French keyboards a ligature for "oe". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/œ/g, 'oe');
}

/** Returns the entries whose `searchText` contains every word of `query`. */
export function filterEntries<Entry extends { searchText: string }>(
  entries: Entry[],
  query: string,
): Entry[] {
  const terms = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return terms.reduce(
    (matches, term) => matches.filter(({ searchText }) => searchText.includes(term)),
    entries,
  );
}
