/**
 * In the browser AsyncStorage uses `localStorage`, whose 5 MB quota holds about 2,000 records.
 * Replaces it, until the page reloads, with an in-memory copy that has no quota.
 */
export function replaceLocalStorage(): void {
  const values = new Map<string, string>(Object.entries(window.localStorage));
  // AsyncStorage lists keys by index, which would otherwise take quadratic time.
  let cachedKeys: string[] | null = null;
  const memoryStorage = {
    get length() {
      return values.size;
    },
    key: (index: number) => (cachedKeys ??= [...values.keys()])[index] ?? null,
    getItem: (key: string) => values.get(key) ?? null,
    setItem(key: string, value: string) {
      values.set(key, value);
      cachedKeys = null;
    },
    removeItem(key: string) {
      values.delete(key);
      cachedKeys = null;
    },
  };
  Object.defineProperty(window, 'localStorage', { value: memoryStorage });
}
