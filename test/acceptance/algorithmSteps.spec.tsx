import { fireEvent, screen, within } from '@testing-library/react-native';
import { createRepositories } from '../../src/adapters/storage/createRepositories';
import { DEFAULT_PROTOCOL } from '../../src/config/defaultSettings';
import { editAdultLimits } from '../../src/domain/interpretation/__tests__/caseBuilders';
import { FakeAsyncStorage } from '../fakes/FakeAsyncStorage';
import { setDevice } from '../fakes/fakeDevice';
import { getNodeText, layOutChart, tapNode } from '../support/algorithmDriver';
import { interpretValues, launchApp, openTab, pressButton, selectOption } from '../support/appDriver';

async function openChart(options) {
  await launchApp(options);
  await openTab('Algorithm');
  await layOutChart();
}

async function openCasePath(values, context) {
  await launchApp();
  if (context) await selectOption(context);
  await interpretValues(values);
  await pressButton(/Show on algorithm/);
  await layOutChart();
}

function getStepButtons() {
  return within(screen.getByLabelText('Steps, in treatment order')).getAllByRole('button');
}

describe('with an edited FIBTEM A5 limit', () => {
  beforeEach(async () => {
    const storage = new FakeAsyncStorage();
    const editedRangeSets = { adult: editAdultLimits('FIBTEM.a5', { low: 10.5 }) };
    await createRepositories(storage).protocol.save({ ...DEFAULT_PROTOCOL, editedRangeSets });
    await openChart({ storage });
  });

  test('every node that reads the limit shows it', () => {
    expect(getNodeText('node-FIBRINOGEN_DEFICIT')).toBe('Low fibrinogen? FIBTEM A5 < 10.5 mm');
    expect(getNodeText('node-PLATELET_DEFICIT')).toContain('FIBTEM A5 ≥ 10.5 mm');
  });

  test('the sheet shows the limit, the name of the set and the advice', async () => {
    await tapNode('node-FIBRINOGEN_DEFICIT');

    expect(screen.getByText('< 10.5 mm')).toBeOnTheScreen();
    expect(screen.getByText('Adult ranges (edited)')).toBeOnTheScreen();
    expect(screen.getByText('Consider fibrinogen concentrate or cryoprecipitate.')).toBeOnTheScreen();
  });
});

test.each([
  ['action-bleeding', 'Treat only if the patient is bleeding.'],
  ['node-preconditions', 'Ionized Ca > 1 mmol/L'],
  ['action-anyFinding', 'What this test cannot see'],
  ['node-repeatTest', 'Repeat the test 10–15 min after treatment.'],
])('a tap on %s explains the step', async (testID, expectedText) => {
  await openChart();

  await tapNode(testID);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the sheet of a pattern leads to its page in the Guide', async () => {
  await openChart();
  await tapNode('action-HEPARIN_EFFECT');

  await pressButton('About this pattern');

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Heparin effect' })).toBeOnTheScreen();
});

describe('accessibility', () => {
  test('a screen reader gets the steps in treatment order', async () => {
    await openChart();

    const labels = getStepButtons().map(({ props }) =>
      props.accessibilityLabel.split(' · ').slice(0, 2).join(': '),
    );

    expect(labels).toEqual([
      'Step 1 of 10: Is the patient bleeding?',
      'Step 2 of 10: Correct the preconditions',
      'Step 3 of 10: Clot lysis?',
      'Step 4 of 10: Heparin effect?',
      'Step 5 of 10: Low fibrinogen?',
      'Step 6 of 10: Platelet deficit?',
      'Step 7 of 10: Factor deficiency?',
      'Step 8 of 10: Hypercoagulability?',
      'Step 9 of 10: Any pattern found?',
      'Step 10 of 10: Repeat the test',
    ]);
  });

  test('a screen reader opens the sheet of a step', async () => {
    await openChart();

    await fireEvent(screen.getByRole('button', { name: /Clot lysis/ }), 'accessibilityTap');

    expect(screen.getByRole('heading', { name: 'Hyperfibrinolysis' })).toBeOnTheScreen();
  });

  test('at 200 % text size the steps open as a list, with the chart one tap away', async () => {
    setDevice({ fontScale: 2 });
    await launchApp();
    await openTab('Algorithm');
    expect(screen.getByText('EXTEM ML > 15 %')).toBeOnTheScreen();

    await pressButton('Show as a chart');

    expect(screen.getByTestId('chart-viewport')).toBeOnTheScreen();
  });

  test('a tablet shows the chart beside the list, and announces each step once', async () => {
    setDevice({ width: 1024 });

    await openChart();

    expect(screen.getByText('EXTEM ML > 15 %')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Step 3 of 10/ })).toHaveLength(1);
  });
});

describe('the path of a case', () => {
  const LOW_FIBRINOGEN = { 'EXTEM.ct': 96, 'EXTEM.a5': 24, 'EXTEM.ml': 3, 'FIBTEM.a5': 5 };

  test('shows the value or the reason at each pattern', async () => {
    await openCasePath(LOW_FIBRINOGEN);

    expect(getNodeText('action-HYPERFIBRINOLYSIS')).toBe('Antifibrinolytic EXTEM ML 3 %');
    expect(getNodeText('action-HEPARIN_EFFECT')).toBe('Protamine A value is missing');
    expect(getNodeText('action-FIBRINOGEN_DEFICIT')).toMatch(/^Fibrinogen FIBTEM A5 5 mm.*Marked$/);
    expect(getNodeText('action-PLATELET_DEFICIT')).toBe('Platelets Masked by low fibrinogen');
    expect(getNodeText('action-FACTOR_DEFICIT')).toMatch(/^PCC or plasma EXTEM CT 96 s.*Fibrinogen first$/);
  });

  test('gives each status in words', async () => {
    await openCasePath(LOW_FIBRINOGEN);

    for (const name of [
      /Clot lysis.* · Not found · /,
      /Low fibrinogen.* · Found · /,
      /Platelet deficit.* · Not assessable · /,
      /Factor deficiency.* · Found, another step first · /,
    ]) {
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
    }
  });

  test('the sheet of a deferred step gives the advice of Results and not the default advice', async () => {
    await openCasePath(LOW_FIBRINOGEN);

    await tapNode('action-FACTOR_DEFICIT');

    expect(screen.getByText(/^Consider replacing fibrinogen first/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Consider PCC or plasma/)).toBeNull();
  });

  test('uses the ranges of the case and the amplitude that it has', async () => {
    await openCasePath({ 'FIBTEM.a10': 11 }, 'Obstetric');

    expect(getNodeText('node-FIBRINOGEN_DEFICIT')).toBe('Low fibrinogen? FIBTEM A10 < 13 mm');
  });

  test('absent lysis in trauma does not read as a reason to withhold tranexamic acid', async () => {
    await openCasePath(LOW_FIBRINOGEN, 'Trauma');

    expect(getNodeText('action-HYPERFIBRINOLYSIS')).toContain('Never delay TXA');
  });

  test('without a finding, counts the values that are out of range', async () => {
    await openCasePath({ 'EXTEM.ct': 60, 'EXTEM.cft': 170, 'EXTEM.a10': 50 });

    expect(getNodeText('action-anyFinding')).toBe('Look for other causes 1 out of range');
  });
});
