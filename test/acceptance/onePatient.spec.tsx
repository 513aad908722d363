import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FakeAsyncStorage } from '../fakes/FakeAsyncStorage';
import {
  advanceTime,
  getField,
  interpretValues,
  launchApp,
  openTab,
  pressButton,
  readRecords,
  typeValues,
} from '../support/appDriver';

const MINUTE_MS = 60_000;
const FIRST_PATIENT = { label: 'Bed 1', weightKg: '70', 'FIBTEM.a5': '5' };

async function saveResult() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Saved' });
}

async function launchAndSaveFirstPatient() {
  const app = await launchApp();
  await interpretValues(FIRST_PATIENT);
  await saveResult();
  return app;
}

/** Returns a function that lets the suspended writes finish. */
function suspendWrites(storage) {
  const { promise, resolve } = Promise.withResolvers();
  const setItem = storage.setItem.bind(storage);
  storage.setItem = (key, value) => promise.then(() => setItem(key, value));
  return resolve;
}

/** fireEvent would wait for the handler's promise, which a suspended write keeps pending. */
function pressWithoutWaiting(name) {
  return act(() => void screen.getByRole('button', { name }).props.onClick({ nativeEvent: {} }));
}

function queryPatientQuestion() {
  return screen.queryByRole('heading', { name: 'Same patient?' });
}

describe('Save', () => {
  test('is one setItem', async () => {
    const { storage } = await launchAndSaveFirstPatient();
    expect(storage.getCalls('setItem').filter(({ keys }) => keys[0].includes('record'))).toHaveLength(1);
  });

  test('is announced', async () => {
    await launchAndSaveFirstPatient();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Saved');
  });

  test('makes one record on a double tap', async () => {
    const { services } = await launchApp();
    await interpretValues(FIRST_PATIENT);
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    expect(await readRecords(services)).toHaveLength(1);
  });

  test('updates the record after the target changes', async () => {
    const { services } = await launchAndSaveFirstPatient();
    await pressButton('Decrease the target A5 rise');
    await saveResult();
    expect((await readRecords(services)).map(({ doses }) => doses.fibrinogenGrams)).toEqual([4.5]);
  });

  test('updates the record after Edit values', async () => {
    const { services } = await launchAndSaveFirstPatient();
    await pressButton('Edit values');
    await interpretValues({ weightKg: '84' });
    await saveResult();
    expect((await readRecords(services)).map(({ weightKg }) => weightKg)).toEqual([84]);
  });

  test('never overwrites the last patient with the next one', async () => {
    const { services } = await launchAndSaveFirstPatient();
    await pressButton('Back');
    await pressButton(/^New patient/);
    await advanceTime(MINUTE_MS);
    await interpretValues({ label: 'Bed 2', 'FIBTEM.a5': '6' });
    await saveResult();
    expect((await readRecords(services)).map(({ label, weightKg }) => [label, weightKg])).toEqual([
      ['Bed 2', null],
      ['Bed 1', 70],
    ]);
  });

  test('does not attach its record to the next patient when the write ends late', async () => {
    const storage = new FakeAsyncStorage();
    const { services } = await launchApp({ storage });
    await interpretValues(FIRST_PATIENT);
    const releaseWrites = suspendWrites(storage);

    await pressWithoutWaiting('Save');
    await pressButton('Back');
    await pressButton('New case');
    await advanceTime(MINUTE_MS);
    await interpretValues({ label: 'Bed 2', 'FIBTEM.a5': '6' });
    await act(() => releaseWrites());
    await saveResult();

    expect((await readRecords(services)).map(({ label }) => label)).toEqual(['Bed 2', 'Bed 1']);
  });

  test('storage fault: a failed save shows the message and keeps Results open', async () => {
    const { storage } = await launchApp();
    await interpretValues(FIRST_PATIENT);
    storage.failNext('setItem', 'record');
    await pressButton('Save');
    expect(await screen.findByText('Could not save; your result is still shown')).toBeOnTheScreen();
    expect(screen.getByText('5.0 g')).toBeOnTheScreen();
  });

  test('storage fault: a failed save can be tried again', async () => {
    const { storage, services } = await launchApp();
    await interpretValues(FIRST_PATIENT);
    storage.failNext('setItem', 'record');
    await pressButton('Save');
    await saveResult();
    expect(await readRecords(services)).toHaveLength(1);
  });
});

describe('the patient question', () => {
  test('hides the values of a saved case', async () => {
    await launchAndSaveFirstPatient();
    await pressButton('Back');
    expect(queryPatientQuestion()).toBeOnTheScreen();
    expect(screen.queryByTestId('field-weightKg')).toBeNull();
  });

  test('is not asked after Edit values', async () => {
    await launchAndSaveFirstPatient();
    await pressButton('Edit values');
    expect(queryPatientQuestion()).toBeNull();
  });

  test('is asked again when the edit of a saved case is left and New is reopened', async () => {
    await launchAndSaveFirstPatient();
    await pressButton('Edit values');
    await openTab('Settings');
    await openTab('New');
    expect(queryPatientQuestion()).toBeOnTheScreen();
  });

  test('keeps the record id for "Edit this test"', async () => {
    const { services } = await launchAndSaveFirstPatient();
    await pressButton('Back');
    await pressButton(/^Edit this test/);
    await interpretValues({ 'FIBTEM.a5': '6' });
    await saveResult();
    expect(await readRecords(services)).toHaveLength(1);
  });

  test('is asked once the values have been untouched for 15 minutes', async () => {
    await launchApp();
    await typeValues(FIRST_PATIENT);
    await advanceTime(14 * MINUTE_MS);
    expect(queryPatientQuestion()).toBeNull();
    await advanceTime(MINUTE_MS + 5000);
    expect(queryPatientQuestion()).toBeOnTheScreen();
  });

  test('keeps the time of the values for "Edit this test"', async () => {
    const { services } = await launchApp();
    const typedAt = new Date().toISOString();
    await typeValues(FIRST_PATIENT);
    await advanceTime(20 * MINUTE_MS);
    await pressButton(/^Edit this test/);
    await pressButton('Interpret');
    await saveResult();
    expect((await readRecords(services)).map(({ createdAt }) => createdAt)).toEqual([typedAt]);
  });

  test('does not write an abandoned edit over the record for "Repeat test"', async () => {
    const { services } = await launchAndSaveFirstPatient();
    await pressButton('Edit values');
    await typeValues({ weightKg: '84' });
    await openTab('Settings');
    await openTab('New');
    await pressButton(/^Repeat test.*unsaved changes/);
    expect((await readRecords(services)).map(({ weightKg }) => weightKg)).toEqual([70]);
  });

  test('leaves the next patient alone when the write of "Repeat test" ends late', async () => {
    const { storage } = await launchApp();
    await typeValues(FIRST_PATIENT);
    await advanceTime(20 * MINUTE_MS);
    const releaseWrites = suspendWrites(storage);
    await pressWithoutWaiting(/^Repeat test/);
    await pressButton(/^New patient/);
    await typeValues({ weightKg: '12' });
    await act(() => releaseWrites());
    expect(getField('weightKg')).toHaveDisplayValue('12');
  });

  test('is not asked about an empty form', async () => {
    await launchApp();
    await advanceTime(20 * MINUTE_MS);
    expect(getField('weightKg')).toBeOnTheScreen();
  });
});
