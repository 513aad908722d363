import { fireEvent } from '@testing-library/react-native';
import { FormField } from '../../src/presentation/components/keypad/FormField';
import { ChannelCardHeader } from '../../src/presentation/screens/entry/ChannelCardHeader';
import { getField, launchApp, typeValues } from '../support/appDriver';

// Both components still render. The header renders exactly when its card does.
jest.mock('../../src/presentation/screens/entry/ChannelCardHeader', () => ({
  ChannelCardHeader: jest.fn(
    jest.requireActual('../../src/presentation/screens/entry/ChannelCardHeader').ChannelCardHeader,
  ),
}));
jest.mock('../../src/presentation/components/keypad/FormField', () => ({
  FormField: jest.fn(jest.requireActual('../../src/presentation/components/keypad/FormField').FormField),
}));

async function typeKeystroke(fieldKey, text) {
  ChannelCardHeader.mockClear();
  FormField.mockClear();
  await fireEvent.changeText(getField(fieldKey), text);
}

function listRenderedCards() {
  return ChannelCardHeader.mock.calls.map(([props]) => props.result.channel);
}

beforeEach(() => launchApp());

test('the first keystroke renders only its own card', async () => {
  await typeKeystroke('EXTEM.ct', '9');
  expect(listRenderedCards()).toEqual(['EXTEM']);
});

test('a keystroke that raises a typo prompt about another channel renders only its own card', async () => {
  await typeValues({ 'FIBTEM.a5': '5', 'INTEM.ct': '200' });
  await typeKeystroke('EXTEM.a5', '2');
  expect(listRenderedCards()).toEqual(['EXTEM']);
});

test('a keystroke renders only its own field', async () => {
  await typeKeystroke('EXTEM.ct', '9');
  expect(FormField.mock.calls.map(([props]) => props.testID)).toEqual(['field-EXTEM.ct']);
});

test('a keystroke in the weight renders no card', async () => {
  await fireEvent(getField('weightKg'), 'focus');
  await typeKeystroke('weightKg', '7');
  expect(listRenderedCards()).toEqual([]);
});
