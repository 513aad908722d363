import { screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  getField,
  interpretValues,
  launchApp,
  openTab,
  pressButton,
  readRecords,
  relaunchApp,
  selectOption,
} from '../support/appDriver';

const FIRST_TEST = {
  label: 'Bed 4',
  weightKg: '70',
  'EXTEM.ct': '96',
  'EXTEM.a5': '24',
  'EXTEM.ml': '38',
  'FIBTEM.a5': '5',
};
const CORRECTED_TEST = { 'EXTEM.ct': '70', 'EXTEM.a5': '30', 'EXTEM.ml': '2', 'FIBTEM.a5': '13' };

let app;

async function repeatTest() {
  await pressButton(/^Repeat test/);
  await screen.findByRole('heading', { name: 'Repeat' });
}

async function interpretRepeat(values) {
  await repeatTest();
  await advanceTime(12 * 60_000);
  await interpretValues(values);
}

beforeEach(async () => {
  app = await launchApp();
  await selectOption('Trauma');
  await interpretValues(FIRST_TEST);
});

test('repeat test: saves the current result', async () => {
  await repeatTest();
  expect((await readRecords(app.services)).map(({ label }) => label)).toEqual(['Bed 4']);
});

test('repeat test: keeps the label, weight and context, and empties the values', async () => {
  await repeatTest();
  expect(getField('label')).toHaveDisplayValue('Bed 4');
  expect(getField('weightKg')).toHaveDisplayValue('70');
  expect(screen.getByRole('radio', { name: 'Trauma' })).toBeChecked();
  expect(getField('EXTEM.ct')).toHaveDisplayValue('');
});

test('repeat test: keeps a range set that was picked for the case', async () => {
  await pressButton('Edit values');
  await pressButton(/^Ranges/);
  await selectOption(/Labor and postpartum/);
  await pressButton('Interpret');
  await repeatTest();
  expect(screen.getByText('Ranges: Obstetric')).toBeOnTheScreen();
});

test('repeat test: a failed save says so and stays on Results', async () => {
  app.storage.failNext('setItem', 'record');
  await pressButton(/^Repeat test/);
  expect(screen.getByText('Could not save; your result is still shown')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Results' })).toBeOnTheScreen();
});

test('repeat test: a saved result needs no second write', async () => {
  await pressButton('Save');
  app.storage.failAlways('setItem', 'record');
  await repeatTest();
  expect(getField('FIBTEM.a5')).toHaveAccessibleName(/was 5/);
});

test('repeat test: a previous value is a hint that does not count as an entry', async () => {
  await repeatTest();
  expect(getField('EXTEM.ct')).toHaveAccessibleName(/was 96/);
  expect(screen.getByTestId('interpret-button')).toBeDisabled();
});

test('repeat test: the previous trace is drawn', async () => {
  await repeatTest();
  expect(screen.getByTestId('previous-curve-EXTEM')).toBeOnTheScreen();
});

test('repeat test: the patient question starts one', async () => {
  await pressButton('Save');
  await pressButton('Back');
  await repeatTest();
  expect(getField('FIBTEM.a5')).toHaveAccessibleName(/was 5/);
});

test('repeat test: Results gives the time between the tests and the change in values', async () => {
  await interpretRepeat(CORRECTED_TEST);
  const comparison = within(screen.getByTestId('comparison'));
  expect(comparison.getByText(/^12 min after the test of/)).toBeOnTheScreen();
  expect(comparison.getByText('5 → 13 mm (+8)')).toBeOnTheScreen();
});

test.each([
  ['a corrected finding is resolved', CORRECTED_TEST, 'FIBRINOGEN_DEFICIT', /Resolved/],
  ['lysis that is gone is not seen so far', CORRECTED_TEST, 'HYPERFIBRINOLYSIS', /Not seen so far/],
  ['a pattern that was masked is now assessable', CORRECTED_TEST, 'PLATELET_DEFICIT', /Now assessable/],
  ['an unchanged finding is persisting', { 'FIBTEM.a5': '6' }, 'FIBRINOGEN_DEFICIT', /Persisting/],
  [
    'a finding without new values is not reassessed',
    { 'FIBTEM.a5': '6' },
    'FACTOR_DEFICIT',
    /Not reassessed/,
  ],
])('repeat test: %s', async (_title, values, code, expectedStatus) => {
  await interpretRepeat(values);
  expect(screen.getByTestId(`change-${code}`)).toHaveTextContent(expectedStatus);
});

test('repeat test: trend charts appear from the third test', async () => {
  await interpretRepeat(CORRECTED_TEST);
  expect(screen.queryByRole('heading', { name: 'Trend' })).toBeNull();
  await interpretRepeat({ 'EXTEM.ct': '65', 'EXTEM.a5': '38', 'FIBTEM.a5': '14' });
  expect(screen.getByRole('img', { name: /^FIBTEM A5, .* 5 mm, .* 13 mm, .* 14 mm$/ })).toBeOnTheScreen();
});

test('repeat test: the report and the text summary carry the comparison', async () => {
  await interpretRepeat(CORRECTED_TEST);
  await pressButton('Report');
  await pressButton('Share as text');
  expect(screen.getByTestId('change-FIBRINOGEN_DEFICIT')).toHaveTextContent(/Resolved/);
  expect(app.services.reportSharing.shareText.mock.calls[0][0]).toContain('Fibrinogen deficiency: Resolved');
});

test('repeat test: another patient with the same label is not linked', async () => {
  await pressButton('Save');
  await pressButton('Back');
  await pressButton(/^New patient/);
  await interpretValues({ label: 'Bed 4', 'FIBTEM.a5': '6' });
  expect(screen.queryByTestId('comparison')).toBeNull();
});

describe('reopened from History', () => {
  async function reopenRepeatTest() {
    await relaunchApp(app.storage);
    await openTab('History');
    await pressButton(/Platelet/);
  }

  beforeEach(async () => {
    await interpretRepeat(CORRECTED_TEST);
    await pressButton('Save');
  });

  test('repeat test: shows its comparison', async () => {
    await reopenRepeatTest();
    expect(await screen.findByTestId('change-FIBRINOGEN_DEFICIT')).toHaveTextContent(/Resolved/);
  });

  test('repeat test: is whole after the earlier test is deleted', async () => {
    const [, firstRecord] = await readRecords(app.services);
    await app.services.repositories.interpretations.remove(firstRecord);
    await reopenRepeatTest();
    expect(await screen.findByText(/An earlier test of this case was deleted/)).toBeOnTheScreen();
    expect(screen.getByText('1 unit')).toBeOnTheScreen();
  });

  test('repeat test: Edit values updates the same record and keeps its link', async () => {
    await reopenRepeatTest();
    await pressButton('Edit values');
    await interpretValues({ 'EXTEM.a5': '36' });
    await pressButton('Save');
    const [secondRecord, firstRecord, ...otherRecords] = await readRecords(app.services);
    expect(secondRecord).toMatchObject({ findings: [], earlierTestIds: [firstRecord.id] });
    expect(otherRecords).toEqual([]);
  });
});
