import { fireEvent, screen } from '@testing-library/react-native';
import { getCurveExtent, getCurveX } from '../../src/domain/curve/curvePath';
import { getField, launchApp, pressButton, selectOption, typeValues } from '../support/appDriver';

const INITIAL_CHART_WIDTH = 320;

function getCurve(channel) {
  return screen.getByTestId(`curve-${channel}`).props;
}

function getInterpretButton() {
  return screen.getByTestId('interpret-button');
}

beforeEach(() => launchApp());

test('acceptance check 2: the EXTEM curve updates on each entry, with the flat line ending at 60 s', async () => {
  expect(screen.queryByTestId('curve-EXTEM')).toBeNull();

  const paths = [];
  for (const entry of [{ 'EXTEM.ct': '60' }, { 'EXTEM.cft': '100' }, { 'EXTEM.mcf': '60' }]) {
    await typeValues(entry);
    paths.push(getCurve('EXTEM').d);
  }

  expect(new Set(paths).size).toBe(3);
  const [, startY, endX, endY] = paths[2].match(/^M0 ([\d.]+)L([\d.]+) ([\d.]+)M/).map(Number);
  expect(endY).toBe(startY);
  expect(endX).toBeCloseTo(getCurveX({ ...getCurveExtent([]), width: INITIAL_CHART_WIDTH }, 60), 1);
});

test('acceptance check 7: with all fields empty, Interpret stays disabled and a hint is shown', async () => {
  await pressButton('Interpret');

  expect(getInterpretButton()).toBeDisabled();
  expect(screen.getByText('Enter a CT and an amplitude, or any abnormal value.')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Results' })).toBeNull();
});

describe('curves', () => {
  test('a curve with a missing input is dashed, and the legend names the input', async () => {
    await typeValues({ 'EXTEM.ct': '60', 'EXTEM.mcf': '60' });
    expect(getCurve('EXTEM').strokeDasharray).toBeTruthy();
    expect(screen.getByText('Estimated: no CFT, ML')).toBeOnTheScreen();
  });

  test('a curve with every input is solid', async () => {
    await typeValues({ 'EXTEM.ct': '60', 'EXTEM.cft': '100', 'EXTEM.mcf': '60', 'EXTEM.ml': '3' });
    expect(getCurve('EXTEM').strokeDasharray).toBeFalsy();
  });

  test('a curve has a text summary', async () => {
    await typeValues({ 'EXTEM.ct': '60', 'EXTEM.mcf': '58,5' });
    expect(screen.getByRole('img', { name: 'EXTEM curve: CT 60 s, MCF 58.5 mm' })).toBeOnTheScreen();
  });
});

describe('fields', () => {
  test('only EXTEM and FIBTEM are open at first', () => {
    const openCards = screen.getAllByRole('button', { expanded: true });
    expect(openCards.map((card) => card.props.testID)).toEqual([
      'channel-header-EXTEM',
      'channel-header-FIBTEM',
    ]);
  });

  test('an out-of-range value is amber', async () => {
    await typeValues({ 'EXTEM.ct': '96' });
    expect(getField('EXTEM.ct')).toHaveStyle({ color: '#8A5300' });
  });

  test('a field is announced with its channel, parameter, unit and range status', async () => {
    await typeValues({ 'EXTEM.ct': '96' });
    expect(getField('EXTEM.ct')).toHaveAccessibleName('EXTEM CT, seconds, above range, range 38–79');
  });

  test('a collapsed card shows its out-of-range count', async () => {
    await typeValues({ 'EXTEM.ct': '96', 'EXTEM.a5': '24', 'EXTEM.mcf': '60' });
    await fireEvent.press(screen.getByTestId('channel-header-EXTEM'));
    expect(screen.getByTestId('channel-header-EXTEM')).toHaveTextContent(/2 out of range/);
  });

  test.each([
    ['12a', /Use digits only/],
    ['-5', /cannot be negative/],
    ['1,200', /without a separator/],
    ['4000', /from 0 to 3600\. Flat trace\? Enter CT 3600/],
  ])('CT "%s" stays as typed and names its error', async (text, expectedMessage) => {
    await typeValues({ 'EXTEM.ct': text });
    expect(getField('EXTEM.ct')).toHaveDisplayValue(text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test.each([
    ['EXTEM.ct', 'Correct EXTEM CT to continue'],
    ['weightKg', 'Correct weight to continue'],
  ])('an error in %s blocks Interpret, and the hint names the field', async (fieldKey, expectedHint) => {
    await typeValues({ 'FIBTEM.a5': '5', [fieldKey]: '7x' });
    expect(getInterpretButton()).toBeDisabled();
    expect(screen.getByRole('button', { name: expectedHint })).toBeOnTheScreen();
  });

  test('a probable typo prompts without blocking Interpret', async () => {
    await typeValues({ 'EXTEM.a5': '54', 'EXTEM.mcf': '45' });
    expect(screen.getByText('EXTEM A5 is above EXTEM MCF, which is the maximum.')).toBeOnTheScreen();
    expect(getInterpretButton()).toBeEnabled();
  });
});

describe('range set', () => {
  function expectRangeSet(name) {
    expect(screen.getByText(`Ranges: ${name}`)).toBeOnTheScreen();
  }

  test('the obstetric context selects the obstetric set', async () => {
    await selectOption('Obstetric');
    expectRangeSet('Obstetric');
  });

  test('a weight under 30 kg does not change the set while it is being typed', async () => {
    await fireEvent(getField('weightKg'), 'focus');
    await fireEvent.changeText(getField('weightKg'), '7');
    expectRangeSet('Adult');
  });

  test('a weight under 30 kg selects the pediatric set once the field is left', async () => {
    await typeValues({ weightKg: '7' });
    expectRangeSet('Pediatric');
  });

  test('Interpret uses the pediatric set for a weight whose field still has the focus', async () => {
    await typeValues({ 'FIBTEM.a5': '4' });
    await fireEvent(getField('weightKg'), 'focus');
    await fireEvent.changeText(getField('weightKg'), '7');
    await pressButton('Interpret');
    expect(screen.getByText(/Other · 7 kg · Pediatric ranges$/)).toBeOnTheScreen();
  });

  test('the user can pick another set for one case', async () => {
    await pressButton(/^Ranges/);
    await selectOption(/Labor and postpartum/);
    expectRangeSet('Obstetric');
  });
});

describe('New case', () => {
  async function fillAndClearCase() {
    await selectOption('Trauma');
    await typeValues({ label: 'Bed 4', weightKg: '70', 'FIBTEM.a5': '5' });
    await pressButton('New case');
  }

  test('is absent while the form is empty', () => {
    expect(screen.queryByRole('button', { name: 'New case' })).toBeNull();
  });

  test('clears everything, weight and context included', async () => {
    await fillAndClearCase();
    for (const fieldKey of ['label', 'weightKg', 'FIBTEM.a5'])
      expect(getField(fieldKey)).toHaveDisplayValue('');
    expect(screen.getByRole('radio', { name: 'Other' })).toBeChecked();
  });

  test('can be undone', async () => {
    await fillAndClearCase();
    await pressButton('Undo');
    expect(getField('weightKg')).toHaveDisplayValue('70');
    expect(getField('FIBTEM.a5')).toHaveDisplayValue('5');
    expect(screen.getByRole('radio', { name: 'Trauma' })).toBeChecked();
  });

  test('cannot be undone over the values of the next patient', async () => {
    await fillAndClearCase();
    await typeValues({ weightKg: '55' });
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
