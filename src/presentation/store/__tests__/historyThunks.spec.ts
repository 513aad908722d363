import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  createBedLabels,
  createRecords,
  createStorageWithRecords,
} from '../../../../test/support/historyDriver';
import { createAppStore } from '../createAppStore';
import {
  deleteAllRecords,
  deleteRecord,
  FIRST_PAGE_RECORD_COUNT,
  loadHistory,
  undoDeletion,
} from '../historyThunks';
import { recordSaved } from '../recordActions';

// Background batches yield through setTimeout.
jest.useRealTimers();

const LABELS = createBedLabels(100);
const RECORDS = createRecords(LABELS);
const SECOND_BATCH_RECORD = RECORDS[FIRST_PAGE_RECORD_COUNT + 1];
const LAST_BATCH_RECORD = RECORDS.at(-1);

/** Runs `operation` after storage has read the second batch and before the store receives it. */
async function loadDuring(operation) {
  const services = createFakeServices(await createStorageWithRecords(LABELS));
  const store = createAppStore(services);
  const repository = services.repositories.interpretations;
  const { readBatch } = repository;
  const saveRecord = async (record) => {
    await repository.save(record);
    store.dispatch(recordSaved(record));
  };
  jest
    .spyOn(repository, 'readBatch')
    .mockImplementationOnce(readBatch)
    .mockImplementationOnce(async (keys) => {
      const batch = await readBatch(keys);
      await operation({ store, saveRecord });
      return batch;
    });
  await store.dispatch(loadHistory());
  return store;
}

function listLabels(store) {
  return store.getState().history.entries.map(({ record }) => record.label);
}

test('the first page is listed before the other records', async () => {
  let firstPageLabels;
  const store = await loadDuring(({ store }) => (firstPageLabels = listLabels(store)));
  expect(firstPageLabels).toEqual(LABELS.slice(0, FIRST_PAGE_RECORD_COUNT));
  expect(listLabels(store)).toEqual(LABELS);
});

test('loaded records are not frozen', async () => {
  const store = await loadDuring(() => {});
  expect(Object.isFrozen(store.getState().history.entries[0].record)).toBe(false);
});

test('a new record saved during the load is listed first, once', async () => {
  const newRecord = { ...RECORDS[0], id: 'new', label: 'New', createdAt: '2027-01-01T00:00:00.000Z' };
  const store = await loadDuring(({ saveRecord }) => saveRecord(newRecord));
  expect(listLabels(store)).toEqual(['New', ...LABELS]);
});

describe.each([
  ['already listed', RECORDS[0]],
  ['being read', SECOND_BATCH_RECORD],
  ['not read yet', LAST_BATCH_RECORD],
])('a record that is %s', (_name, record) => {
  test('is listed once, with its new content, when it is updated', async () => {
    const store = await loadDuring(({ saveRecord }) => saveRecord({ ...record, label: 'Updated' }));
    expect(listLabels(store)).toEqual(LABELS.map((label) => (label === record.label ? 'Updated' : label)));
  });

  test('stays deleted', async () => {
    const store = await loadDuring(({ store }) => store.dispatch(deleteRecord(record)));
    expect(listLabels(store)).toEqual(LABELS.filter((label) => label !== record.label));
  });

  test('is listed once after a deletion is undone', async () => {
    const store = await loadDuring(async ({ store }) => {
      await store.dispatch(deleteRecord(record));
      await store.dispatch(undoDeletion());
    });
    expect(listLabels(store)).toEqual(LABELS);
  });
});

test('Delete all drops the batch being read', async () => {
  const store = await loadDuring(({ store }) => store.dispatch(deleteAllRecords()));
  expect(store.getState().history).toMatchObject({ status: 'loaded', entries: [] });
});

test('a second load supersedes the first', async () => {
  const store = await loadDuring(({ store }) => store.dispatch(loadHistory()));
  expect(listLabels(store)).toEqual(LABELS);
});

test('Undo does not overwrite a record saved again since its deletion', async () => {
  const store = await loadDuring(async ({ store, saveRecord }) => {
    await store.dispatch(deleteRecord(RECORDS[0]));
    await saveRecord({ ...RECORDS[0], label: 'Updated' });
    await store.dispatch(undoDeletion());
  });
  expect(listLabels(store)[0]).toBe('Updated');
});

test('a batch that rejects keeps the rows already listed', async () => {
  const store = await loadDuring(() => Promise.reject(new Error('Injected fault in readBatch')));
  expect(store.getState().history.status).toBe('failed');
  expect(listLabels(store)).toHaveLength(FIRST_PAGE_RECORD_COUNT);
});
