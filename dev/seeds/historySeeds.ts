import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRecordKey } from '../../src/adapters/storage/storageKeys';
import { replaceLocalStorage } from './replaceLocalStorage';
import { createSampleHistory } from './sampleHistory';
import type { Seed } from './Seed';

export const HISTORY_SEEDS: Record<string, Seed> = {
  /** A few days of tests, three of them of one case. */
  async history({ interpretations }) {
    for (const record of createSampleHistory()) await interpretations.save(record);
  },

  async history5000({ interpretations }) {
    replaceLocalStorage();
    for (const record of createSampleHistory(5000)) await interpretations.save(record);
  },

  /** A record written by a later version of the app. */
  unreadableRecord: () =>
    AsyncStorage.setItem(
      getRecordKey({ createdAt: new Date().toISOString(), id: 'newer-format' }),
      JSON.stringify({ formatVersion: 2, data: {} }),
    ),
};
