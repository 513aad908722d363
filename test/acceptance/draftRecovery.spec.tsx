import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { DRAFT_KEY } from '../../src/adapters/storage/storageKeys';
import {
  advanceTime,
  getField,
  interpretValues,
  launchApp,
  openTab,
  pressButton,
  readRecords,
  relaunchApp,
  typeValues,
} from '../support/appDriver';

const MINUTE_MS = 60_000;
const TYPING_PAUSE_MS = 1000;

let storage;

async function relaunchAfter(durationMs) {
  await advanceTime(TYPING_PAUSE_MS);
  jest.setSystemTime(Date.now() + durationMs);
  return relaunchApp(storage);
}

function leaveForeground() {
  return act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
}

function countDraftWrites() {
  return storage.getCalls('setItem').filter(({ keys }) => keys[0] === DRAFT_KEY).length;
}

beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 9, 41));
  AppState.addEventListener.mockClear();
  ({ storage } = await launchApp());
  await typeValues({ weightKg: '70', 'INTEM.ct': '205', 'FIBTEM.a5': '7,5' });
});

test('draft recovery: a restart restores the values as typed, with their cards open', async () => {
  await relaunchAfter(MINUTE_MS);
  expect(getField('FIBTEM.a5')).toHaveDisplayValue('7,5');
  expect(getField('INTEM.ct')).toHaveDisplayValue('205');
});

test('draft recovery: the notice says when the values were typed', async () => {
  await relaunchAfter(5 * MINUTE_MS);
  expect(screen.getByText('Restored the values typed on 10 Jan 2027, 09:41.')).toBeOnTheScreen();
});

test('draft recovery: one tap starts a new case', async () => {
  await relaunchAfter(MINUTE_MS);
  await pressButton('Start a new case');
  expect(getField('weightKg')).toHaveDisplayValue('');
});

test('draft recovery: values older than 15 minutes raise the patient question, with Repeat test', async () => {
  await relaunchAfter(16 * MINUTE_MS);
  expect(screen.queryByTestId('field-weightKg')).toBeNull();
  expect(screen.getByRole('button', { name: /^Repeat test/ })).toBeOnTheScreen();
});

test('draft recovery: Repeat test saves the restored test at the time that it was typed', async () => {
  const typedAt = new Date().toISOString().slice(0, 16);
  const { services } = await relaunchAfter(40 * MINUTE_MS);
  await pressButton(/^Repeat test/);
  expect((await readRecords(services)).map(({ createdAt }) => createdAt.slice(0, 16))).toEqual([typedAt]);
});

test('draft recovery: the restored edit of a saved record raises the patient question at any age', async () => {
  await interpretValues({});
  await pressButton('Save');
  await pressButton('Edit values');
  await typeValues({ weightKg: '80' });
  await relaunchAfter(MINUTE_MS);
  expect(screen.getByRole('heading', { name: 'Same patient?' })).toBeOnTheScreen();
});

test('draft recovery: a draft is discarded after 12 hours', async () => {
  await relaunchAfter(12 * 60 * MINUTE_MS);
  expect(getField('weightKg')).toHaveDisplayValue('');
  expect(storage.dump()).not.toHaveProperty([DRAFT_KEY]);
});

test('draft recovery: New case discards the draft at once', async () => {
  await advanceTime(TYPING_PAUSE_MS);
  await pressButton('New case');
  expect(storage.dump()).not.toHaveProperty([DRAFT_KEY]);
});

test('draft recovery: Save discards the draft', async () => {
  await advanceTime(TYPING_PAUSE_MS);
  await interpretValues({});
  await pressButton('Save');
  expect(storage.dump()).not.toHaveProperty([DRAFT_KEY]);
});

test('draft recovery: Delete all discards the draft', async () => {
  await interpretValues({});
  await pressButton(/^Repeat test/);
  await typeValues({ 'FIBTEM.a5': '12' });
  await advanceTime(TYPING_PAUSE_MS);
  await openTab('History');
  await pressButton('Delete all');
  await fireEvent.press(screen.getByTestId('confirm-button'));
  await relaunchAfter(MINUTE_MS);
  expect(getField('FIBTEM.a5')).toHaveDisplayValue('');
});

test('draft recovery: keystrokes write nothing until typing pauses, then once', async () => {
  expect(countDraftWrites()).toBe(0);
  await advanceTime(TYPING_PAUSE_MS);
  expect(countDraftWrites()).toBe(1);
});

test('draft recovery: leaving the foreground writes the draft without waiting', async () => {
  await leaveForeground();
  expect(countDraftWrites()).toBe(1);
});

test('draft recovery: a failed removal is retried when the app leaves the foreground', async () => {
  await advanceTime(TYPING_PAUSE_MS);
  storage.failNext('removeItem', DRAFT_KEY);
  await pressButton('New case');
  await leaveForeground();
  expect(storage.dump()).not.toHaveProperty([DRAFT_KEY]);
});

test('draft recovery: a failed write is reported', async () => {
  storage.failNext('setItem', DRAFT_KEY);
  await advanceTime(TYPING_PAUSE_MS);
  expect(screen.getByText(/will be lost if the app closes/)).toBeOnTheScreen();
});

test('draft recovery: a corrupt draft leaves New empty and usable', async () => {
  await advanceTime(TYPING_PAUSE_MS);
  await storage.setItem(DRAFT_KEY, '{"formatVersion":1,"data":');
  await relaunchApp(storage);
  expect(getField('weightKg')).toHaveDisplayValue('');
});
