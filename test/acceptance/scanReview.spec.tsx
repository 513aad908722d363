import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { setDevice } from '../fakes/fakeDevice';
import { getField, launchApp, pressButton, typeValues } from '../support/appDriver';
import {
  DOUBTFUL_RECOGNITION,
  getCheckbox,
  getReviewField,
  launchIntoReview,
  pressApply,
  takePhoto,
  typesetLines,
} from '../support/scanDriver';

const PRINTED_RECOGNITION = typesetLines(['EXTEM C', 'CT :  96 s', 'A5 :  24 mm', 'ML : 12* %']);

describe('rows', () => {
  test.each([
    ['EXTEM CT', 'EXTEM CT, seconds, Clear', true],
    ['EXTEM ML', 'EXTEM ML, percent, Check', true],
    ['EXTEM CFT', /^EXTEM CFT, seconds, Unsure/, false],
    ['FIBTEM A5', 'FIBTEM A5, millimeters, Not read', false],
  ])('%s starts with the mark and tick of its confidence', async (fieldName, expectedLabel, isChecked) => {
    await launchIntoReview(DOUBTFUL_RECOGNITION);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: `Use ${fieldName}`, checked: isChecked })).toBeOnTheScreen();
  });

  test('a row that is not clear says why', async () => {
    await launchIntoReview(DOUBTFUL_RECOGNITION);
    expect(screen.getByText('Not final: the test was still running.')).toBeOnTheScreen();
  });

  test('an unticked row is not applied', async () => {
    await launchIntoReview();
    await fireEvent.press(getCheckbox('EXTEM CFT'));
    await pressButton('Apply 2 values');
    expect(getField('EXTEM.cft')).toHaveDisplayValue('');
  });

  test('an edited row is marked and applied as typed', async () => {
    await launchIntoReview();
    await fireEvent.changeText(getReviewField('EXTEM.mcf'), '7,5');
    expect(screen.getByLabelText('EXTEM MCF, millimeters, Edited')).toBeOnTheScreen();
    await pressApply();
    expect(getField('EXTEM.mcf')).toHaveDisplayValue('7,5');
  });

  test('a label without a value can be typed, which ticks it', async () => {
    await launchIntoReview(DOUBTFUL_RECOGNITION);
    await fireEvent.changeText(getReviewField('FIBTEM.a5'), '5');
    await pressButton('Apply 4 values');
    expect(getField('FIBTEM.a5')).toHaveDisplayValue('5');
  });

  test('a cleared row is unticked and cannot be ticked', async () => {
    await launchIntoReview();
    await fireEvent.changeText(getReviewField('EXTEM.ct'), ' ');
    await fireEvent.press(getCheckbox('EXTEM CT'));
    expect(getCheckbox('EXTEM CT')).not.toBeChecked();
  });

  test('a ticked row with an error blocks Apply and is named', async () => {
    await launchIntoReview(DOUBTFUL_RECOGNITION);
    await fireEvent.press(getCheckbox('EXTEM CFT'));
    expect(screen.getByTestId('apply-button')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Correct or untick EXTEM CFT' })).toBeOnTheScreen();
  });

  test('Apply is disabled with no ticked row', async () => {
    await launchIntoReview({ text: 'EXTEM CT 60', boxes: [] });
    await fireEvent.press(getCheckbox('EXTEM CT'));
    expect(screen.getByRole('button', { name: 'Tick a value to apply' })).toBeDisabled();
  });

  test('two values for one field give one unticked row', async () => {
    await launchIntoReview({ text: 'EXTEM CT 60 s\nEXTEM CT 95 s', boxes: [] });
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  test("a decimal is applied in the user's format", async () => {
    setDevice({ locales: [{ languageCode: 'en', languageTag: 'en-ZA', decimalSeparator: ',' }] });
    await launchIntoReview({ text: 'EXTEM A5 24.5 mm', boxes: [] });
    await pressApply();
    expect(getField('EXTEM.a5')).toHaveDisplayValue('24,5');
  });

  test('applying opens the card of a collapsed channel', async () => {
    await launchIntoReview({ text: 'HEPTEM CT 200 s', boxes: [] });
    await pressApply();
    expect(getField('HEPTEM.ct')).toHaveDisplayValue('200');
  });

  test('a field is twice as wide at 200 % text size', async () => {
    setDevice({ fontScale: 2 });
    await launchIntoReview();
    expect(screen.getByTestId('scan-field-frame-EXTEM.ct')).toHaveStyle({ width: 176 });
  });

  test('an edit survives a rotation into two columns', async () => {
    await launchIntoReview();
    await fireEvent.changeText(getReviewField('EXTEM.ct'), '61');
    await act(() => setDevice({ width: 1024 }));
    expect(getReviewField('EXTEM.ct')).toHaveDisplayValue('61');
  });
});

describe('photo', () => {
  test('a clear value has a solid outline and a doubtful one a dashed outline', async () => {
    await launchIntoReview(PRINTED_RECOGNITION);
    expect(screen.getByTestId('outline-EXTEM.ct')).toHaveStyle({ borderStyle: 'solid' });
    expect(screen.getByTestId('outline-EXTEM.ml')).toHaveStyle({ borderStyle: 'dashed' });
  });

  test('only a doubtful row shows its excerpt', async () => {
    await launchIntoReview(PRINTED_RECOGNITION);
    expect(screen.getAllByTestId('photo-excerpt')).toHaveLength(1);
  });

  test('the enlarged photo stays open through a rotation into two columns', async () => {
    await launchIntoReview(PRINTED_RECOGNITION);
    await pressButton(/^Enlarge the photo/);
    await act(() => setDevice({ width: 1024 }));
    expect(screen.getByRole('heading', { name: 'Photo' })).toBeOnTheScreen();
  });

  test('a pinch zooms the enlarged photo', async () => {
    await launchIntoReview(PRINTED_RECOGNITION);
    await pressButton('Enlarge the photo, 2 clear, 1 to check');
    await act(() =>
      fireGestureHandler(getByGestureTestId('photo-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 2 },
        { scale: 2 },
      ]),
    );
    expect(await screen.findByRole('button', { name: 'Reset zoom, now 2×' })).toBeOnTheScreen();
  });
});

describe('one patient at a time', () => {
  async function applyOverTypedValues() {
    const { services } = await launchApp();
    await typeValues({ weightKg: '82', 'EXTEM.ct': '70', 'EXTEM.a5': '41' });
    await takePhoto();
    await pressApply();
    return services;
  }

  function getFieldTexts() {
    return ['weightKg', 'EXTEM.ct', 'EXTEM.a5'].map((fieldKey) => getField(fieldKey).props.value);
  }

  test.each([
    [/New patient/, ['', '60', '']],
    [/Repeat test/, ['82', '60', '']],
    [/Add to this test/, ['82', '60', '41']],
  ])('%s leaves the weight, CT and A5 as %j', async (optionName, expectedTexts) => {
    await applyOverTypedValues();
    await pressButton(optionName);
    await screen.findByText(/Filled from a photo/);
    expect(getFieldTexts()).toEqual(expectedTexts);
  });

  test('closing the question keeps the review and changes nothing in New', async () => {
    await applyOverTypedValues();
    await pressButton('Close');
    expect(getReviewField('EXTEM.ct')).toHaveDisplayValue('60');
    await pressButton('Back');
    expect(getFieldTexts()).toEqual(['82', '70', '41']);
  });

  test('a weight typed just before the scan is kept without a question', async () => {
    await launchApp();
    await typeValues({ weightKg: '82' });
    await takePhoto();
    await pressApply();
    expect(getFieldTexts()).toEqual(['82', '60', '']);
  });

  test('a weight that reaches 15 minutes of age during the review raises the question', async () => {
    await launchApp();
    await typeValues({ weightKg: '82' });
    await takePhoto();
    jest.setSystemTime(Date.now() + 15 * 60_000);
    await pressApply();
    expect(screen.getByRole('button', { name: /Add to this test/ })).toBeOnTheScreen();
  });
});
