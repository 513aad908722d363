import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleRecord } from '../../dev/seeds/createSampleRecord';
import { createRepositories } from '../../src/adapters/storage/createRepositories';
import { FakeAsyncStorage } from '../fakes/FakeAsyncStorage';
import { launchApp, openTab } from './appDriver';

const MS_PER_MINUTE = 60_000;
const NEWEST_RECORD_TIME_MS = new Date(2026, 2, 14, 10, 0).getTime();

/** Records with a fibrinogen deficit, a minute apart and newest first. A sample is a label or a `SampleCase` subset. */
export function createRecords(samples) {
  return samples.map((sample, index) =>
    createSampleRecord({
      id: `record-${index}`,
      createdAt: new Date(NEWEST_RECORD_TIME_MS - index * MS_PER_MINUTE).toISOString(),
      values: { FIBTEM: { a5: 5 } },
      ...(typeof sample === 'string' ? { label: sample } : sample),
    }),
  );
}

/** `Bed 1` to `Bed <count>`. */
export function createBedLabels(count) {
  return Array.from({ length: count }, (_, index) => `Bed ${index + 1}`);
}

export async function createStorageWithRecords(samples) {
  const storage = new FakeAsyncStorage();
  for (const record of createRecords(samples)) await createRepositories(storage).interpretations.save(record);
  storage.clearCalls();
  return storage;
}

export async function launchHistory(samples) {
  const storage = await createStorageWithRecords(samples);
  await launchApp({ storage });
  await openTab('History');
  return storage;
}

export function listRecordKeys(storage) {
  return Object.keys(storage.dump()).filter((key) => key.startsWith('clotline:record:'));
}

/** What a screen reader says for each rendered row. */
export function listRowNames() {
  return screen.queryAllByTestId('history-record').map(({ props }) => props.accessibilityLabel);
}

export function listRowLabels() {
  return listRowNames().map((name) => name.split(', ')[0]);
}

function getRow(label) {
  return screen.getAllByTestId('history-record')[listRowLabels().indexOf(label)];
}

export async function openRecord(label) {
  await fireEvent.press(getRow(label));
}

/** Uses the screen reader's action. */
export async function deleteRow(label) {
  await fireEvent(getRow(label), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

export async function searchLabel(query) {
  await fireEvent.changeText(screen.getByRole('searchbox'), query);
}

export async function confirmAction() {
  await fireEvent.press(screen.getByTestId('confirm-button'));
}
