import { fireEvent } from '@testing-library/react-native';
import { FormField } from '../../src/presentation/components/keypad/FormField';
import { CollapsibleChannelCard } from '../../src/presentation/components/CollapsibleChannelCard';
import { getField, launchApp, typeValues } from '../support/appDriver';

// Both components still render. The mocks only count their calls.
jest.mock('../../src/presentation/components/CollapsibleChannelCard', () => ({
  CollapsibleChannelCard: jest.fn(
    jest.requireActual('../../src/presentation/components/CollapsibleChannelCard').CollapsibleChannelCard,
  ),
}));
jest.mock('../../src/presentation/components/keypad/FormField', () => ({
  FormField: jest.fn(jest.requireActual('../../src/presentation/components/keypad/FormField').FormField),
}));

async function typeKeystroke(fieldKey, text) {
  CollapsibleChannelCard.mockClear();
  FormField.mockClear();
  await fireEvent.changeText(getField(fieldKey), text);
}

function listRenderedCards() {
  return CollapsibleChannelCard.mock.calls.map(([props]) => props.channel);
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
