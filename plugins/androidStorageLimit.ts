/** Replaces AsyncStorage's default of 6 MB. docs/storage.md derives it from the size of 20,000 records. */
export const ANDROID_STORAGE_LIMIT_MB = 128;
