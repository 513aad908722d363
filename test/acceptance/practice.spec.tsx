import { fireEvent, screen } from '@testing-library/react-native';
import { createRepositories } from '../../src/adapters/storage/createRepositories';
import { DEFAULT_RANGE_SETS } from '../../src/config/defaultRangeSets';
import { PRACTICE_CASES } from '../../src/config/practiceCases';
import { FakeAsyncStorage } from '../fakes/FakeAsyncStorage';
import { getField, launchApp, openTab, pressButton, typeValues } from '../support/appDriver';

async function openPracticeList() {
  await openTab('Guide');
  await pressButton(/Practice cases/);
}

async function openPracticeCase(title) {
  await openPracticeList();
  await pressButton(title);
}

async function submitAnswer(...optionNames) {
  for (const name of optionNames) await fireEvent.press(screen.getByRole('checkbox', { name }));
  await pressButton('Check answer');
}

test('practice: the list names no pattern', async () => {
  await launchApp();
  await openPracticeList();
  expect(screen.getAllByText(/^Case \d+ of/).length).toBeGreaterThanOrEqual(12);
  expect(screen.queryAllByText(/lysis|heparin|protamine|fibrinogen|platelet|factor|coagul/i)).toEqual([]);
});

test('practice: a case is labeled fictional and shows its story, curves and values', async () => {
  await launchApp();
  await openPracticeCase(/Hip revision/);
  expect(screen.getByText('Fictional case')).toBeOnTheScreen();
  expect(screen.getByText(/has lost 2 L during a hip revision/)).toBeOnTheScreen();
  expect(screen.getAllByRole('img', { name: /^(EXTEM|FIBTEM) curve/ })).toHaveLength(2);
  expect(screen.getByLabelText(/FIBTEM A5 6 mm < 9/)).toBeOnTheScreen();
});

test('practice: the evaluation stays hidden until an answer is selected and checked', async () => {
  await launchApp();
  await openPracticeCase(/Hip revision/);
  expect(screen.getByRole('button', { name: 'Check answer' })).toBeDisabled();
  expect(screen.queryByTestId('finding-FIBRINOGEN_DEFICIT')).toBeNull();
});

test('practice: a correct answer shows the explanation and the evaluation with its dose', async () => {
  await launchApp();
  await openPracticeCase(/Hip revision/);
  await submitAnswer('Fibrinogen deficiency');
  expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
  expect(screen.getByText(/^EXTEM is low, and FIBTEM tells why/)).toBeOnTheScreen();
  expect(screen.getByTestId('finding-FIBRINOGEN_DEFICIT')).toHaveTextContent(/5\.0 g/);
});

test('practice: an incorrect answer marks what does not apply and what was missed', async () => {
  await launchApp();
  await openPracticeCase(/Coronary bypass/);
  await submitAnswer('Heparin effect');
  expect(screen.getByRole('heading', { name: 'Not this time' })).toBeOnTheScreen();
  expect(screen.getByTestId('mark-HEPARIN_EFFECT')).toHaveTextContent(/Does not apply/);
  expect(screen.getByTestId('mark-NO_PATTERN')).toHaveTextContent(/Missed/);
});

test('practice: Try again clears the answer', async () => {
  await launchApp();
  await openPracticeCase(/Hip revision/);
  await submitAnswer('No pattern');
  await pressButton('Try again');
  expect(screen.getByRole('checkbox', { name: 'No pattern' })).not.toBeChecked();
});

test('practice: Next case leads through every case, each unanswered, and back to the list', async () => {
  await launchApp();
  await openPracticeCase(/Hip revision/);
  for (let number = 1; number <= PRACTICE_CASES.length; number++) {
    expect(
      screen.getByRole('heading', { name: `Case ${number} of ${PRACTICE_CASES.length}` }),
    ).toBeOnTheScreen();
    await submitAnswer('No pattern');
    await pressButton(/^(Next case|All cases)$/);
  }
  expect(screen.getByRole('heading', { name: 'Practice cases' })).toBeOnTheScreen();
});

test('practice: edited ranges and constants do not change an answer', async () => {
  const { adult } = DEFAULT_RANGE_SETS;
  const limits = { ...adult.limits, FIBTEM: { ...adult.limits.FIBTEM, a5: { low: 4, high: null } } };
  const storage = new FakeAsyncStorage();
  await createRepositories(storage).protocol.save({
    editedRangeSets: { adult: { ...adult, preset: 'custom', limits } },
    doseConstants: { fibrinogenDivisor: 200, plateletMmPerUnit: 8 },
  });
  await launchApp({ storage });
  await openPracticeCase(/Hip revision/);
  await submitAnswer('Fibrinogen deficiency');
  expect(screen.getByTestId('finding-FIBRINOGEN_DEFICIT')).toHaveTextContent(/5\.0 g/);
});

test('practice: answering stores nothing', async () => {
  const { storage } = await launchApp();
  const storedRows = storage.dump();
  await openPracticeCase(/Hip revision/);
  await submitAnswer('Fibrinogen deficiency');
  expect(storage.dump()).toEqual(storedRows);
});

test('practice: answering leaves the entry in progress unchanged', async () => {
  await launchApp();
  await typeValues({ weightKg: 55, 'EXTEM.ct': 61 });
  await openPracticeCase(/Hip revision/);
  await submitAnswer('Fibrinogen deficiency');
  await pressButton('Back');
  await pressButton('Back');
  await openTab('New');
  expect(getField('weightKg')).toHaveDisplayValue('55');
  expect(getField('EXTEM.ct')).toHaveDisplayValue('61');
});
