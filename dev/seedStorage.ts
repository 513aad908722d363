import AsyncStorage from '@react-native-async-storage/async-storage';
import { createRepositories } from '../src/adapters/storage/createRepositories';
import { getPreviewOption } from './previewOptions';
import { ENTRY_SEEDS } from './seeds/entrySeeds';
import { HISTORY_SEEDS } from './seeds/historySeeds';

const SEEDS = { ...ENTRY_SEEDS, ...HISTORY_SEEDS };

/** `?seed=<name>,<name>` writes those sample data sets to the preview's storage before the app starts. */
export async function seedStorage(): Promise<void> {
  for (const name of getPreviewOption('seed')?.split(',') ?? []) {
    const writeSeed = SEEDS[name];
    if (!writeSeed)
      throw new Error(`Unknown seed "${name}"; expected one of: ${Object.keys(SEEDS).join(', ')}.`);
    await writeSeed(createRepositories(AsyncStorage));
  }
}
