import { act, screen } from '@testing-library/react-native';
import { setDevice } from '../fakes/fakeDevice';
import {
  interpretValues,
  launchApp,
  openTab,
  pressButton,
  relaunchApp,
  queryTab,
} from '../support/appDriver';
import {
  createBedLabels,
  createStorageWithRecords,
  deleteRow,
  launchHistory,
  listRecordKeys,
  listRowLabels,
  listRowNames,
  openRecord,
  searchLabel,
} from '../support/historyDriver';

beforeEach(() => jest.setSystemTime(new Date(2026, 2, 14, 12, 0)));

test('acceptance check 8: a saved interpretation survives a restart, reopens, and is deleted', async () => {
  const { storage } = await launchApp();
  await interpretValues({ label: 'Theatre 4', weightKg: '70', 'FIBTEM.a5': '5' });
  await pressButton('Save');

  await relaunchApp(storage);
  await openTab('History');
  await openRecord('Theatre 4');
  expect(screen.getByText(/^Saved test of 14 Mar 2026/)).toBeOnTheScreen();
  expect(screen.getByText('Fibrinogen deficiency')).toBeOnTheScreen();
  expect(screen.getByText('5.0 g')).toBeOnTheScreen();

  await pressButton('Back');
  await deleteRow('Theatre 4');
  expect(screen.getByText('No saved interpretations yet')).toBeOnTheScreen();
  expect(listRecordKeys(storage)).toEqual([]);
});

test('the empty state leads to New', async () => {
  await launchHistory([]);
  await pressButton('New test');
  expect(queryTab('New')).toBeSelected();
});

test('launch reads no record', async () => {
  const storage = await createStorageWithRecords(['Bed 1']);
  await launchApp({ storage });
  const readKeys = storage.calls.flatMap(({ keys }) => keys);
  expect(readKeys.filter((key) => key.includes('record'))).toEqual([]);
  expect(storage.getCalls('getAllKeys')).toEqual([]);
});

test('rows are newest first, under a heading for each day', async () => {
  await launchHistory([
    { label: 'Older', createdAt: new Date(2026, 2, 2, 8, 0).toISOString() },
    { label: 'At midnight', createdAt: new Date(2026, 2, 14, 0, 0).toISOString() },
    { label: 'Before midnight', createdAt: new Date(2026, 2, 13, 23, 59).toISOString() },
    { label: 'This morning', createdAt: new Date(2026, 2, 14, 9, 0).toISOString() },
  ]);
  expect(listRowLabels()).toEqual(['This morning', 'At midnight', 'Before midnight', 'Older']);
  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['History', 'Today', 'Yesterday', '2 Mar 2026']);
});

test('"Today" becomes "Yesterday" when History is opened again after midnight', async () => {
  await launchHistory(['Bed 1']);
  await openTab('New');
  jest.setSystemTime(new Date(2026, 2, 15, 0, 5));
  await openTab('History');
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('a row speaks its label, time, context and findings with their severity', async () => {
  await launchHistory([{ label: 'Theatre 4', context: 'trauma' }]);
  expect(listRowNames()).toEqual([
    'Theatre 4, 14 Mar 2026, 10:00 · Trauma · 70\u00a0kg, Fibrinogen deficiency (Marked)',
  ]);
});

test('a test saved after History was opened is its first row', async () => {
  await launchHistory(['Bed 1']);
  await openTab('New');
  await interpretValues({ label: 'Bed 2', 'FIBTEM.a5': '5' });
  await pressButton('Save');
  await pressButton('Back');
  await openTab('History');
  expect(listRowLabels()).toEqual(['Bed 2', 'Bed 1']);
});

test('a label with emoji, quotes, a placeholder and markup stays text', async () => {
  const label = '🩸 "7" %{count} <b>';
  await launchHistory([label]);
  await searchLabel('%{count} <b>');
  expect(screen.getByText(label)).toBeOnTheScreen();
});

test('a long history mounts only some of its rows', async () => {
  await launchHistory(createBedLabels(300));
  await screen.findByText(/^300 saved tests/);
  expect(listRowLabels().length).toBeLessThan(50);
});

test.each([
  ['200 % text at 320 pt', { width: 320, fontScale: 2 }],
  ['two columns on a tablet', { width: 1024 }],
])('every row is listed with %s', async (_name, device) => {
  await launchHistory(createBedLabels(3));
  await act(() => setDevice(device));
  expect(listRowLabels()).toEqual(['Bed 1', 'Bed 2', 'Bed 3']);
});

describe('search', () => {
  test('ignores case and accents', async () => {
    await launchHistory(['Réa pédiatrique', 'Quirófano 2']);
    await searchLabel('REA ped');
    expect(listRowLabels()).toEqual(['Réa pédiatrique']);
  });

  test('finds the oldest of many records', async () => {
    await launchHistory([...createBedLabels(200), 'Oldest']);
    await searchLabel('oldest');
    expect(await screen.findByText('Oldest')).toBeOnTheScreen();
  });

  test('reports no match only once every record has been read', async () => {
    await launchHistory(createBedLabels(200));
    await searchLabel('theatre');
    expect(screen.getByText('Searching older tests…')).toBeOnTheScreen();
    expect(screen.queryByText('No label matches')).not.toBeOnTheScreen();
    expect(await screen.findByText('No label matches')).toBeOnTheScreen();
  });

  test('is cleared when the last record is deleted', async () => {
    await launchHistory(['Bed 1']);
    await searchLabel('bed');
    await deleteRow('Bed 1');
    await pressButton('Undo');
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  test('is cleared in one tap', async () => {
    await launchHistory(['Bed 1', 'Bed 2']);
    await searchLabel('2');
    await pressButton('Clear search');
    expect(listRowLabels()).toEqual(['Bed 1', 'Bed 2']);
  });
});

describe('tests of one case', () => {
  const SAME_LABEL_SAMPLES = [
    { id: 'third', label: 'Theatre 4', earlierTestIds: ['first', 'second'] },
    { id: 'other-patient', label: 'Theatre 4' },
    { id: 'second', label: 'ICU', earlierTestIds: ['first'] },
    { id: 'first', label: 'Emergency' },
  ];
  const listCaseMarks = () => listRowNames().map((name) => name.match(/Test \d of \d[^,]*/)?.[0]);

  test('are marked by id, whatever their labels', async () => {
    await launchHistory(SAME_LABEL_SAMPLES);
    expect(listCaseMarks()).toEqual([
      'Test 3 of 3 · first at 09:57',
      undefined,
      'Test 2 of 3 · first at 09:57',
      'Test 1 of 3',
    ]);
  });

  test('keep their numbers when the first is deleted', async () => {
    await launchHistory(SAME_LABEL_SAMPLES);
    await deleteRow('Emergency');
    expect(listCaseMarks()).toEqual(['Test 3 of 3', undefined, 'Test 2 of 3']);
  });

  test('name the date of a first test from an earlier day', async () => {
    await launchHistory([
      { earlierTestIds: ['first'] },
      { id: 'first', createdAt: new Date(2026, 2, 13, 23, 50).toISOString() },
    ]);
    expect(screen.getByText('Test 2 of 2 · first on 13 Mar 2026, 23:50')).toBeOnTheScreen();
  });
});
