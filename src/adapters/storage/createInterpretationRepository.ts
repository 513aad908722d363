import type { Interpretation } from '../../domain/entities/interpretation';
import type { InterpretationRepository, RecordBatch } from '../../ports/InterpretationRepository';
import { parseEnvelope, serializeEnvelope } from './envelope';
import type { KeyValueStorage } from './KeyValueStorage';
import { interpretationSchema } from './schemas/interpretationSchema';
import { getRecordId, getRecordKey, RECORD_KEY_PREFIX } from './storageKeys';

type ReadResult = Interpretation | 'absent' | 'unreadable';

function serializeRecord({ earlierTestIds, ...fields }: Interpretation): string {
  const data = earlierTestIds.length > 0 ? { ...fields, earlierTestIds } : fields;
  return serializeEnvelope(interpretationSchema, data);
}

// For an absent key the native multiGet may give `undefined`, although its type says `null`.
function parseRecord(key: string, text: string | null | undefined): ReadResult {
  if (text === null || text === undefined) return 'absent';
  try {
    const record = parseEnvelope(interpretationSchema, text);
    // `save` and `remove` derive the key from the record, so they could not address one under another key.
    return getRecordKey(record) === key ? record : 'unreadable';
  } catch {
    return 'unreadable';
  }
}

async function readRecord(storage: KeyValueStorage, key: string): Promise<ReadResult> {
  try {
    return parseRecord(key, await storage.getItem(key));
  } catch {
    return 'unreadable';
  }
}

async function readRecords(storage: KeyValueStorage, keys: string[]): Promise<ReadResult[]> {
  try {
    const entries = await storage.multiGet(keys);
    return entries.map(([key, text]) => parseRecord(key, text));
  } catch {
    // One failing row rejects the whole multiGet. AsyncStorage merges the multiGet calls of one tick
    // into one native call, so only getItem isolates that row.
    return Promise.all(keys.map((key) => readRecord(storage, key)));
  }
}

export function createInterpretationRepository(storage: KeyValueStorage): InterpretationRepository {
  async function listKeys(): Promise<string[]> {
    const allKeys = await storage.getAllKeys();
    const recordKeys = allKeys.filter((key) => key.startsWith(RECORD_KEY_PREFIX));
    return recordKeys.sort().reverse();
  }

  async function readBatch(keys: string[]): Promise<RecordBatch> {
    const results = await readRecords(storage, keys);
    return {
      records: results.filter((result) => typeof result === 'object'),
      unreadableCount: results.filter((result) => result === 'unreadable').length,
    };
  }

  return {
    listKeys,
    readBatch,

    async save(record) {
      const key = getRecordKey(record);
      if ((await readRecord(storage, key)) === 'unreadable') {
        throw new Error(`The value at key ${key} is unreadable and must not be overwritten.`);
      }
      await storage.setItem(key, serializeRecord(record));
    },

    async findByIds(ids) {
      if (ids.length === 0) return [];
      const keys = (await listKeys()).filter((key) => ids.includes(getRecordId(key)));
      const { records } = await readBatch(keys.reverse());
      return records;
    },

    async remove(record) {
      await storage.removeItem(getRecordKey(record));
    },

    async removeAll() {
      await storage.multiRemove(await listKeys());
    },
  };
}
