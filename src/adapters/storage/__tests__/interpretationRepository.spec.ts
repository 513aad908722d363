import { FakeAsyncStorage, MAX_READABLE_VALUE_BYTES } from '../../../../test/fakes/FakeAsyncStorage';
import dump from '../../../../test/fixtures/storage-format-1.json';
import { createRepositories } from '../createRepositories';
import { getRecordKey } from '../storageKeys';

const BASE_RECORD = JSON.parse(Object.values(dump)[0]).data;

function createRecord(id, createdAt) {
  return { ...BASE_RECORD, id, createdAt, earlierTestIds: [] };
}

// The ids sort in another order than the dates.
const OLDEST = createRecord('b', '2026-12-31T23:59:59.999Z');
const MIDDLE = createRecord('c', '2027-01-01T00:00:00.000Z');
const NEWEST = createRecord('a', '2027-01-02T08:00:00.000Z');
const MIDDLE_KEY = getRecordKey(MIDDLE);

function serialize(data, formatVersion = 1) {
  return JSON.stringify({ formatVersion, data });
}

const UNREADABLE_VALUES = [
  ['truncated JSON', serialize(MIDDLE).slice(0, 200)],
  ['a newer format', serialize(MIDDLE, 2)],
  ['no envelope', JSON.stringify(MIDDLE)],
  ['a dose of the wrong type', serialize({ ...MIDDLE, doses: { ...MIDDLE.doses, fibrinogenGrams: '5' } })],
  ['an unknown finding', serialize({ ...MIDDLE, findings: [{ ...MIDDLE.findings[0], code: 'UNKNOWN' }] })],
  ['no range set', serialize({ ...MIDDLE, rangeSet: undefined })],
  ['an incomplete range set', serialize({ ...MIDDLE, rangeSet: { ...MIDDLE.rangeSet, limits: {} } })],
  ['an invalid date', serialize({ ...MIDDLE, updatedAt: 'yesterday' })],
  ['the id of another record', serialize({ ...MIDDLE, id: 'other' })],
  ['more than 2 MB', serialize({ ...MIDDLE, label: 'x'.repeat(MAX_READABLE_VALUE_BYTES) })],
];

async function setUp(records = [MIDDLE, NEWEST, OLDEST]) {
  const storage = new FakeAsyncStorage();
  const repository = createRepositories(storage).interpretations;
  for (const record of records) await repository.save(record);
  storage.clearCalls();
  const readAll = async () => repository.readBatch(await repository.listKeys());
  return { storage, repository, readAll };
}

describe('save', () => {
  it('writes once', async () => {
    const { storage, repository } = await setUp([]);

    await repository.save(MIDDLE);

    expect(storage.calls.map(({ operation }) => operation)).toEqual(['getItem', 'setItem']);
  });

  it('makes one record from two concurrent calls', async () => {
    const { repository, readAll } = await setUp([]);

    await Promise.all([repository.save(MIDDLE), repository.save(MIDDLE)]);

    expect((await readAll()).records).toEqual([MIDDLE]);
  });

  it('replaces the record with the same id and creation time', async () => {
    const { repository, readAll } = await setUp([MIDDLE]);
    const editedRecord = { ...MIDDLE, weightKg: 82, updatedAt: NEWEST.createdAt };

    await repository.save(editedRecord);

    expect((await readAll()).records).toEqual([editedRecord]);
  });

  it('omits an empty earlierTestIds', async () => {
    const { storage } = await setUp([MIDDLE]);

    expect(storage.dump()[MIDDLE_KEY]).not.toContain('earlierTestIds');
  });

  it('rejects a record that could not be read back', async () => {
    const { storage, repository } = await setUp([]);

    await expect(repository.save({ ...MIDDLE, context: 'unknown' })).rejects.toThrow();
    expect(storage.dump()).toEqual({});
  });

  it('rejects when storage is full', async () => {
    const { storage, repository } = await setUp([OLDEST]);
    storage.maxTotalBytes = storage.totalBytes;

    await expect(repository.save(NEWEST)).rejects.toThrow('SQLITE_FULL');
  });

  it.each(UNREADABLE_VALUES)('does not overwrite a value with %s', async (_description, storedText) => {
    const { storage, repository } = await setUp([]);
    await storage.setItem(MIDDLE_KEY, storedText);

    await expect(repository.save(MIDDLE)).rejects.toThrow('unreadable');
    expect(storage.dump()[MIDDLE_KEY]).toBe(storedText);
  });
});

describe('listKeys', () => {
  it('reads no record', async () => {
    const { storage, repository } = await setUp();

    await repository.listKeys();

    expect(storage.calls).toEqual([{ operation: 'getAllKeys', keys: [] }]);
  });

  it('rejects when storage fails', async () => {
    const { storage, repository } = await setUp();
    storage.failNext('getAllKeys');

    await expect(repository.listKeys()).rejects.toThrow('Injected fault');
  });
});

describe('readBatch', () => {
  it('returns the listed records newest first', async () => {
    const { readAll } = await setUp();

    expect(await readAll()).toEqual({ records: [NEWEST, MIDDLE, OLDEST], unreadableCount: 0 });
  });

  it('reads only the requested keys, in one call', async () => {
    const { storage, repository } = await setUp();

    await repository.readBatch([MIDDLE_KEY]);

    expect(storage.calls).toEqual([{ operation: 'multiGet', keys: [MIDDLE_KEY] }]);
  });

  it.each(UNREADABLE_VALUES)(
    'counts a value with %s and returns the others',
    async (_description, storedText) => {
      const { storage, readAll } = await setUp();
      await storage.setItem(MIDDLE_KEY, storedText);

      expect(await readAll()).toEqual({ records: [NEWEST, OLDEST], unreadableCount: 1 });
    },
  );

  it('counts a row whose read keeps failing and returns the others', async () => {
    const { storage, readAll } = await setUp();
    storage.failAlways('read', MIDDLE_KEY);

    expect(await readAll()).toEqual({ records: [NEWEST, OLDEST], unreadableCount: 1 });
  });

  it('returns every record after one failed multiGet', async () => {
    const { storage, readAll } = await setUp();
    storage.failNext('multiGet');

    expect(await readAll()).toEqual({ records: [NEWEST, MIDDLE, OLDEST], unreadableCount: 0 });
  });

  it('does not count a record that was removed after listing', async () => {
    const { repository } = await setUp();
    const keys = await repository.listKeys();
    await repository.remove(MIDDLE);

    expect(await repository.readBatch(keys)).toEqual({ records: [NEWEST, OLDEST], unreadableCount: 0 });
  });

  it('shares one object between equal range sets', async () => {
    const { readAll } = await setUp();

    const { records } = await readAll();

    expect(records[0].rangeSet).toBe(records[1].rangeSet);
  });
});

describe('findByIds', () => {
  it('returns the stored records among the ids, oldest first', async () => {
    const { repository } = await setUp();

    expect(await repository.findByIds([NEWEST.id, 'deleted', OLDEST.id])).toEqual([OLDEST, NEWEST]);
  });

  it('does not call storage without an id', async () => {
    const { storage, repository } = await setUp();

    await repository.findByIds([]);

    expect(storage.calls).toEqual([]);
  });
});

describe('remove', () => {
  it('rejects when storage fails', async () => {
    const { storage, repository } = await setUp();
    storage.failNext('removeItem');

    await expect(repository.remove(MIDDLE)).rejects.toThrow('Injected fault');
  });
});

describe('removeAll', () => {
  it('removes readable and unreadable records, and nothing else', async () => {
    const storage = new FakeAsyncStorage({ entries: { ...dump, [MIDDLE_KEY]: 'not JSON' } });

    await createRepositories(storage).interpretations.removeAll();

    expect(Object.keys(storage.dump())).toEqual([
      'clotline:preferences',
      'clotline:protocol',
      'clotline:draft',
    ]);
  });
});
