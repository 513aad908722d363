import { fireEvent, screen, within } from '@testing-library/react-native';
import { setDevice } from '../fakes/fakeDevice';
import {
  advanceTime,
  getField,
  interpretValues,
  launchApp,
  pressButton,
  selectOption,
  typeValues,
} from '../support/appDriver';

function getFinding(code) {
  return within(screen.getByTestId(`finding-${code}`));
}

describe('in English', () => {
  beforeEach(() => launchApp());

  test('acceptance check 3: weight 70 and FIBTEM A5 5 give fibrinogen deficiency and 5.0 g', async () => {
    await interpretValues({ weightKg: '70', 'FIBTEM.a5': '5' });
    const finding = getFinding('FIBRINOGEN_DEFICIT');
    expect(finding.getByText('Fibrinogen deficiency')).toBeOnTheScreen();
    expect(finding.getByText('10 mm')).toBeOnTheScreen();
    expect(finding.getByText('5.0 g')).toBeOnTheScreen();
  });

  test('acceptance check 4: EXTEM A5 25 and FIBTEM A5 12 give the platelet finding and 2 units', async () => {
    await interpretValues({ 'EXTEM.a5': '25', 'FIBTEM.a5': '12' });
    expect(getFinding('PLATELET_DEFICIT').getByText('2 units')).toBeOnTheScreen();
  });

  test('acceptance check 5: EXTEM ML 40 and APTEM ML 5 give marked hyperfibrinolysis', async () => {
    await interpretValues({ 'EXTEM.ml': '40', 'APTEM.ml': '5' });
    expect(getFinding('HYPERFIBRINOLYSIS').getByText('Marked')).toBeOnTheScreen();
  });

  test('acceptance check 6: INTEM CT 400 and HEPTEM CT 200 flag heparin and not factors', async () => {
    await interpretValues({ 'INTEM.ct': '400', 'HEPTEM.ct': '200' });
    expect(getFinding('HEPARIN_EFFECT').getByText('Heparin effect')).toBeOnTheScreen();
    expect(screen.queryByTestId('finding-FACTOR_DEFICIT')).toBeNull();
  });

  test('findings are in treatment order', async () => {
    await interpretValues({ 'EXTEM.ct': '96', 'EXTEM.ml': '38', 'FIBTEM.a5': '5' });
    expect(screen.getAllByTestId(/^finding-/).map((finding) => finding.props.testID)).toEqual([
      'finding-HYPERFIBRINOLYSIS',
      'finding-FIBRINOGEN_DEFICIT',
      'finding-FACTOR_DEFICIT',
    ]);
  });

  test('a finding shows its triggering value against its limit', async () => {
    await interpretValues({ 'FIBTEM.a5': '7,5' });
    expect(getFinding('FIBRINOGEN_DEFICIT').getByText('FIBTEM A5 7.5 mm < 9')).toBeOnTheScreen();
  });

  test('a masked pattern is shown under the finding that masks it', async () => {
    await interpretValues({ 'EXTEM.a5': '24', 'FIBTEM.a5': '5' });
    expect(getFinding('FIBRINOGEN_DEFICIT').getByText(/May also be present, masked/)).toBeOnTheScreen();
  });

  test('a pattern without data says what it needs', async () => {
    await interpretValues({ 'FIBTEM.a5': '5' });
    expect(screen.getByTestId('not-assessable-HYPERFIBRINOLYSIS')).toHaveTextContent(/Needs EXTEM ML/);
  });

  test('a result with no pattern lists what the test cannot see and never says "normal"', async () => {
    await interpretValues({ 'EXTEM.ct': '60', 'EXTEM.mcf': '60' });
    expect(
      screen.getByRole('heading', { name: 'No pattern detected in the values entered' }),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Surgical bleeding/)).toBeOnTheScreen();
    expect(screen.queryByText(/normal/i)).toBeNull();
  });

  test('an out-of-range value with no finding makes the headline amber', async () => {
    await interpretValues({ 'EXTEM.cft': '200' });
    expect(screen.getByRole('heading', { name: /1 value is out of range/ })).toHaveStyle({
      color: '#8A5300',
    });
    expect(within(screen.getByTestId('out-of-range-EXTEM')).getByText('CFT 200 s > 159')).toBeOnTheScreen();
  });

  test('the fibrinogen calculator of a result without that finding shows no dose until it is opened', async () => {
    await interpretValues({ weightKg: '70', 'EXTEM.ct': '60', 'EXTEM.mcf': '60' });
    expect(screen.queryByText('5.0 g')).toBeNull();
    await pressButton('Fibrinogen calculator');
    expect(screen.getByText('5.0 g')).toBeOnTheScreen();
  });

  test('the stepper changes the target and the dose', async () => {
    await interpretValues({ weightKg: '70', 'FIBTEM.a5': '5' });
    await pressButton('Decrease the target A5 rise');
    expect(screen.getByText('9 mm × 70 kg ÷ 140 = 4.5 g')).toBeOnTheScreen();
  });

  test('one tap sets the target that reaches 12 mm', async () => {
    await interpretValues({ weightKg: '70', 'FIBTEM.a5': '5' });
    await pressButton('Aim for A5 12 mm (+7 mm)');
    expect(screen.getByText('3.5 g')).toBeOnTheScreen();
  });

  test('the target starts at 10 mm for the next case', async () => {
    await interpretValues({ weightKg: '70', 'FIBTEM.a5': '5' });
    await pressButton('Increase the target A5 rise');
    await pressButton('Edit values');
    await pressButton('New case');
    await interpretValues({ weightKg: '70', 'FIBTEM.a5': '5' });
    expect(screen.getByText('5.0 g')).toBeOnTheScreen();
  });

  test('a dose above 6 g names the usual first dose', async () => {
    await interpretValues({ weightKg: '100', 'FIBTEM.a5': '5' });
    expect(screen.getByText('A usual first dose is 3–4 g, followed by a repeat test.')).toBeOnTheScreen();
  });

  test('a missing weight is taken in place', async () => {
    await interpretValues({ 'FIBTEM.a5': '5' });
    expect(screen.getByText('Enter weight')).toBeOnTheScreen();
    await fireEvent.changeText(screen.getByTestId('dose-weight'), '70');
    await pressButton('Calculate');
    expect(screen.getByText('5.0 g')).toBeOnTheScreen();
  });

  test('a half-typed weight shows no dose', async () => {
    await interpretValues({ 'FIBTEM.a5': '5' });
    await fireEvent.changeText(screen.getByTestId('dose-weight'), '7');
    expect(screen.queryByText('Indicative dose')).toBeNull();
  });

  test('the adult platelet dose is hidden while a weight is being typed', async () => {
    await interpretValues({ 'EXTEM.a5': '25', 'FIBTEM.a5': '12' });
    await fireEvent.changeText(screen.getByTestId('dose-weight'), '12');
    expect(screen.queryByText('2 units')).toBeNull();
  });

  test.each(['Save', 'Report'])('%s applies a weight whose field still has the focus', async (buttonName) => {
    await interpretValues({ 'EXTEM.a5': '25', 'FIBTEM.a5': '12' });
    await fireEvent.changeText(screen.getByTestId('dose-weight'), '12');
    await pressButton(buttonName);
    expect(screen.getByText('120 mL')).toBeOnTheScreen();
  });

  test('the target does not outlive values that are erased one by one', async () => {
    await interpretValues({ weightKg: '70', 'FIBTEM.a5': '8' });
    await pressButton('Aim for A5 12 mm (+4 mm)');
    await pressButton('Edit values');
    await typeValues({ weightKg: '', 'FIBTEM.a5': '' });
    await interpretValues({ weightKg: '70', 'FIBTEM.a5': '2' });
    expect(screen.getByText('5.0 g')).toBeOnTheScreen();
  });

  test('a result left open for 15 minutes says when its values were entered', async () => {
    jest.setSystemTime(new Date(2027, 0, 10, 9, 41));
    await interpretValues({ weightKg: '70', 'FIBTEM.a5': '5' });
    await advanceTime(15 * 60_000);
    expect(screen.getByText(/^These values were entered on 10 Jan 2027, 09:41/)).toBeOnTheScreen();
  });

  test("a finding's Guide page opens on the case's range set", async () => {
    await selectOption('Obstetric');
    await interpretValues({ 'FIBTEM.a5': '11' });
    await pressButton('About this pattern');
    expect(screen.getByRole('radio', { name: 'Obstetric' })).toBeChecked();
  });

  test('a newborn gets fibrinogen in mg and mg/kg', async () => {
    await interpretValues({ weightKg: '3', 'FIBTEM.a5': '4' });
    expect(screen.getByText('210 mg')).toBeOnTheScreen();
    expect(screen.getByText('70 mg/kg')).toBeOnTheScreen();
  });

  test('an infant gets platelets in mL', async () => {
    await interpretValues({ weightKg: '4', 'EXTEM.a5': '25', 'FIBTEM.a5': '12' });
    expect(screen.getByText('40 mL')).toBeOnTheScreen();
  });

  test('a child without a weight gets no platelet dose', async () => {
    await selectOption('Pediatric');
    await interpretValues({ 'EXTEM.a5': '25', 'FIBTEM.a5': '12' });
    expect(getFinding('PLATELET_DEFICIT').getByText('Enter weight')).toBeOnTheScreen();
  });

  test('more than 2 platelet units is an estimated total with a limit on the first dose', async () => {
    await interpretValues({ weightKg: '70', 'EXTEM.a5': '17', 'FIBTEM.a5': '10' });
    expect(screen.getByText('Estimated total')).toBeOnTheScreen();
    expect(screen.getByText('Give up to 2, then repeat the test')).toBeOnTheScreen();
  });

  test('Edit values returns to the typed values', async () => {
    await interpretValues({ 'FIBTEM.a5': '5' });
    await pressButton('Edit values');
    expect(getField('FIBTEM.a5')).toHaveDisplayValue('5');
  });
});

test('a dose in French has a decimal comma', async () => {
  setDevice({ locales: [{ languageCode: 'fr', languageTag: 'fr-FR', decimalSeparator: ',' }] });
  await launchApp();
  await interpretValues({ weightKg: '70', 'FIBTEM.a5': '5' });
  expect(screen.getByText('5,0 g')).toBeOnTheScreen();
});
