import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Keyboard, Platform, TextInput } from 'react-native';
import { setDevice } from '../fakes/fakeDevice';
import { getField, launchApp, pressButton, typeValues, queryTab } from '../support/appDriver';

const focusMock = TextInput.prototype.focus;

async function touchField(fieldKey) {
  await fireEvent(getField(fieldKey), 'focus');
  await act(() => setDevice({ isKeyboardVisible: true }));
}

function getToolbarButton(name) {
  return within(screen.getByTestId('keypad-toolbar')).getByRole('button', { name });
}

function getLastFocusedTestId() {
  return focusMock.mock.contexts.at(-1).props.testID;
}

beforeEach(async () => {
  focusMock.mockClear();
  await launchApp();
});

test('value fields use the decimal keypad', () => {
  expect(getField('EXTEM.ct')).toHaveProp('keyboardType', 'decimal-pad');
});

test('only iOS leaves selection to selectTextOnFocus, which on Android would select the first digit typed', () => {
  expect(getField('EXTEM.ct')).toHaveProp('selectTextOnFocus', Platform.OS === 'ios');
});

test('on Android, focusing a filled field selects its value', async () => {
  await typeValues({ 'EXTEM.ct': '131' });
  TextInput.prototype.setSelection.mockClear();
  await touchField('EXTEM.ct');
  expect(TextInput.prototype.setSelection.mock.calls).toEqual(Platform.OS === 'android' ? [[0, 3]] : []);
});

test('Next moves to the following field', async () => {
  await touchField('EXTEM.ct');
  await fireEvent.press(getToolbarButton('Next field'));
  expect(getLastFocusedTestId()).toBe('field-EXTEM.cft');
});

test('Next skips a collapsed card', async () => {
  await touchField('EXTEM.ml');
  await fireEvent.press(getToolbarButton('Next field'));
  expect(getLastFocusedTestId()).toBe('field-FIBTEM.ct');
});

test('Previous moves from the first value to the weight', async () => {
  await touchField('EXTEM.ct');
  await fireEvent.press(getToolbarButton('Previous field'));
  expect(getLastFocusedTestId()).toBe('field-weightKg');
});

test('Next is disabled on the last open field', async () => {
  await touchField('FIBTEM.ml');
  expect(getToolbarButton('Next field')).toBeDisabled();
});

test('Done dismisses the keyboard', async () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await touchField('EXTEM.ct');
  await fireEvent.press(getToolbarButton('Done'));
  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

test('the tab bar is hidden while the keyboard is up', async () => {
  await touchField('EXTEM.ct');
  expect(queryTab('New')).toBeNull();
});

test('the error hint opens a collapsed card and focuses its field', async () => {
  await typeValues({ 'INTEM.ct': '12a' });
  await fireEvent.press(screen.getByTestId('channel-header-INTEM'));
  await pressButton('Correct INTEM CT to continue');
  expect(getLastFocusedTestId()).toBe('field-INTEM.ct');
});

test('the main case reaches its dose in 12 touches', async () => {
  let touchCount = 0;
  for (const [fieldKey, digits] of Object.entries({
    weightKg: '70',
    'EXTEM.ct': '96',
    'EXTEM.a5': '24',
    'FIBTEM.a5': '5',
  })) {
    await touchField(fieldKey);
    touchCount += 1;
    for (const digit of digits) {
      await fireEvent.changeText(getField(fieldKey), getField(fieldKey).props.value + digit);
      touchCount += 1;
    }
    await fireEvent(getField(fieldKey), 'blur');
  }
  await fireEvent.press(getToolbarButton('Interpret'));
  touchCount += 1;

  expect(screen.getByText('5.0 g')).toBeOnTheScreen();
  expect(touchCount).toBe(12);
});
