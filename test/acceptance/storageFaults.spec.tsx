import { screen } from '@testing-library/react-native';
import { FakeAsyncStorage, MAX_READABLE_VALUE_BYTES } from '../fakes/FakeAsyncStorage';
import {
  interpretValues,
  launchApp,
  openTab,
  pressButton,
  relaunchApp,
  selectOption,
} from '../support/appDriver';
import {
  confirmAction,
  createStorageWithRecords,
  deleteRow,
  launchHistory,
  listRecordKeys,
  listRowLabels,
} from '../support/historyDriver';
import { getLimitField, openRangeEditor, typeLimit } from '../support/settingsDriver';

const UNREADABLE_KEY = 'clotline:record:2026-03-14T09:59:30.000Z:unreadable';

async function openHistory(storage) {
  await launchApp({ storage });
  await openTab('History');
}

test.each([
  ['corrupt', '{"formatVersion":1,"da'],
  ['newer-format', '{"formatVersion":2,"data":{}}'],
  ['oversized', 'x'.repeat(MAX_READABLE_VALUE_BYTES + 1)],
])('storage fault: a %s record is counted, hides no other and stays stored', async (_name, value) => {
  const storage = await createStorageWithRecords(['Bed 1', 'Bed 2']);
  await storage.setItem(UNREADABLE_KEY, value);
  await openHistory(storage);
  expect(screen.getByText('1 saved test could not be read')).toBeOnTheScreen();
  expect(listRowLabels()).toEqual(['Bed 1', 'Bed 2']);
  expect(storage.dump()[UNREADABLE_KEY]).toHaveLength(value.length);
});

test('storage fault: a record whose read failed appears after Try again', async () => {
  const storage = await createStorageWithRecords(['Bed 1', 'Bed 2']);
  storage.failAlways('read', 'record-0');
  await openHistory(storage);
  storage.clearFaults();
  await pressButton('Try again');
  expect(listRowLabels()).toEqual(['Bed 1', 'Bed 2']);
  expect(screen.queryByText(/could not be read/)).not.toBeOnTheScreen();
});

test('storage fault: only unreadable records are not "empty" until Delete all removes them', async () => {
  const storage = new FakeAsyncStorage({ entries: { [UNREADABLE_KEY]: 'corrupt' } });
  await openHistory(storage);
  expect(screen.queryByText('No saved interpretations yet')).not.toBeOnTheScreen();
  await pressButton('Delete all');
  await confirmAction();
  expect(screen.getByText('No saved interpretations yet')).toBeOnTheScreen();
  expect(listRecordKeys(storage)).toEqual([]);
});

test('storage fault: a failed listing is reported and can be retried', async () => {
  const storage = await createStorageWithRecords(['Bed 1']);
  storage.failNext('getAllKeys');
  await openHistory(storage);
  expect(screen.getByText('Could not load History')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(listRowLabels()).toEqual(['Bed 1']);
});

test('storage fault: a failed delete leaves the row', async () => {
  const storage = await launchHistory(['Bed 1']);
  storage.failNext('removeItem');
  await deleteRow('Bed 1');
  expect(screen.getByText('Could not delete the test; it is still saved.')).toBeOnTheScreen();
  expect(listRowLabels()).toEqual(['Bed 1']);
});

test('storage fault: a failed Undo is reported and can be retried', async () => {
  const storage = await launchHistory(['Bed 1']);
  await deleteRow('Bed 1');
  storage.failNext('setItem');
  await pressButton('Undo');
  expect(screen.getByText('Could not restore the deleted test.')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(listRowLabels()).toEqual(['Bed 1']);
});

test('storage fault: a failed Delete all leaves the rows', async () => {
  const storage = await launchHistory(['Bed 1', 'Bed 2']);
  storage.failNext('multiRemove');
  await pressButton('Delete all');
  await confirmAction();
  expect(screen.getByText(/^Could not delete everything/)).toBeOnTheScreen();
  expect(listRowLabels()).toEqual(['Bed 1', 'Bed 2']);
});

test('storage fault: a save into full storage keeps Results open and adds no row', async () => {
  const storage = await launchHistory(['Bed 1']);
  storage.maxTotalBytes = storage.totalBytes;
  await openTab('New');
  await interpretValues({ label: 'Bed 2', 'FIBTEM.a5': '5' });
  await pressButton('Save');
  expect(screen.getByText('Could not save; your result is still shown')).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('History');
  expect(listRowLabels()).toEqual(['Bed 1']);
});

async function relaunchWithUnreadableProtocol() {
  const { storage } = await launchApp();
  await openRangeEditor();
  await typeLimit('FIBTEM.a5.low', '11');
  await pressButton('Save changes');
  storage.failNext('getItem', 'protocol');
  await relaunchApp(storage);
  return storage;
}

test('storage fault: preferences that could not be read are reported and never overwritten', async () => {
  const storage = new FakeAsyncStorage({ entries: { 'clotline:preferences': 'corrupt' } });
  await launchApp({ storage });
  await openTab('Settings');
  await selectOption('Dark');
  expect(screen.getByText(/^Your preferences could not be read/)).toBeOnTheScreen();
  expect(storage.dump()['clotline:preferences']).toBe('corrupt');
});

test('storage fault: a preference that could not be saved is reported and saved by Try again', async () => {
  const { storage } = await launchApp();
  await openTab('Settings');
  storage.failNext('setItem', 'preferences');
  await selectOption('Dark');
  expect(screen.getByText(/^Your preferences could not be saved/)).toBeOnTheScreen();
  await pressButton('Try again');
  await relaunchApp(storage);
  await openTab('Settings');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('storage fault: ranges that could not be read are not overwritten by an edit', async () => {
  const storage = await relaunchWithUnreadableProtocol();
  const storedProtocol = storage.dump()['clotline:protocol'];
  await openRangeEditor();
  await typeLimit('EXTEM.ct.high', '85');
  await pressButton('Save changes');
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(storage.dump()['clotline:protocol']).toBe(storedProtocol);
});

test('storage fault: ranges read by Try again appear in the open editor beside the typed text', async () => {
  await relaunchWithUnreadableProtocol();
  await openRangeEditor();
  await typeLimit('EXTEM.ct.high', '85');
  await pressButton('Try again');
  expect(getLimitField('FIBTEM.a5.low')).toHaveDisplayValue('11');
  expect(getLimitField('EXTEM.ct.high')).toHaveDisplayValue('85');
});

test('storage fault: a limit that could not be written is never called saved', async () => {
  const { storage } = await launchApp();
  await openRangeEditor();
  await typeLimit('EXTEM.ct.high', '85');
  storage.failNext('setItem', 'protocol');
  await pressButton('Save changes');
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Saved/)).not.toBeOnTheScreen();
});
