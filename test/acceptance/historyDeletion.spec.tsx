import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  getField,
  openTab,
  pressButton,
  relaunchApp,
  selectOption,
  typeValues,
} from '../support/appDriver';
import {
  confirmAction,
  deleteRow,
  launchHistory,
  listRecordKeys,
  listRowLabels,
} from '../support/historyDriver';

async function swipeRowOpen(rowIndex) {
  await fireEvent(screen.getAllByTestId('history-record')[rowIndex], 'swipeableWillOpen');
}

test('a swipe reveals Delete, which removes that row only', async () => {
  await launchHistory(['Bed 1', 'Bed 2']);
  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  await swipeRowOpen(1);
  // Jest has no layout, so the row never moves off the button; a click ignores that, unlike a press.
  await fireEvent(screen.getByRole('button', { name: 'Delete' }), 'click', { nativeEvent: {} });
  expect(listRowLabels()).toEqual(['Bed 1']);
});

test('Undo puts the same record back in its position', async () => {
  const storage = await launchHistory(['Bed 1', 'Bed 2', 'Bed 3']);
  const readStoredRecords = () =>
    listRecordKeys(storage)
      .sort()
      .map((key) => JSON.parse(storage.dump()[key]));
  const storedRecords = readStoredRecords();
  await deleteRow('Bed 2');
  await pressButton('Undo');
  expect(listRowLabels()).toEqual(['Bed 1', 'Bed 2', 'Bed 3']);
  expect(readStoredRecords()).toEqual(storedRecords);
});

test('each deletion offers Undo for ten seconds', async () => {
  await launchHistory(['Bed 1', 'Bed 2']);
  await deleteRow('Bed 1');
  await advanceTime(9000);
  await deleteRow('Bed 2');
  await advanceTime(9000);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await advanceTime(1000);
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

describe('Delete all', () => {
  test('says what it erases, and Cancel keeps everything', async () => {
    const storage = await launchHistory(['Bed 1', 'Bed 2']);
    await pressButton('Delete all');
    expect(screen.getByText(/could not be read, and the entry in progress/)).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(listRecordKeys(storage)).toHaveLength(2);
  });

  test('erases the records and leaves the settings', async () => {
    const storage = await launchHistory(['Bed 1', 'Bed 2']);
    await openTab('Settings');
    await selectOption('Dark');
    const preferences = storage.dump()['clotline:preferences'];
    await openTab('History');
    await pressButton('Delete all');
    await confirmAction();
    expect(screen.getByText('No saved interpretations yet')).toBeOnTheScreen();
    expect(storage.dump()).toEqual({ 'clotline:preferences': preferences });
  });

  test('erases the stored entry in progress', async () => {
    const storage = await launchHistory(['Bed 1']);
    await openTab('New');
    await typeValues({ weightKg: '70' });
    await advanceTime(1000);
    await openTab('History');
    await pressButton('Delete all');
    await confirmAction();
    await relaunchApp(storage);
    expect(getField('weightKg')).toHaveDisplayValue('');
  });

  test('withdraws the Undo of an earlier deletion', async () => {
    await launchHistory(['Bed 1', 'Bed 2']);
    await deleteRow('Bed 1');
    await pressButton('Delete all');
    await confirmAction();
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });
});
