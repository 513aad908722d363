import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { setDevice } from '../fakes/fakeDevice';
import { getField, interpretValues, launchApp, pressButton, relaunchApp } from '../support/appDriver';
import { confirmAction } from '../support/historyDriver';
import { getLimitField, openRangeEditor, returnToTab, typeLimit } from '../support/settingsDriver';

const backHandlerSpy = jest.spyOn(BackHandler, 'addEventListener');
let storage;

beforeEach(async () => {
  ({ storage } = await launchApp());
  await openRangeEditor();
});

async function saveLimit(limitKey, text) {
  await typeLimit(limitKey, text);
  await pressButton('Save changes');
}

const getSaveButton = () => screen.getByRole('button', { name: 'Save changes' });

test('a saved limit, typed with a decimal comma, decides the finding after a restart', async () => {
  await saveLimit('FIBTEM.a5.low', '10,5');
  await relaunchApp(storage);
  await interpretValues({ 'FIBTEM.a5': '10' });
  expect(screen.getByText('Fibrinogen deficiency')).toBeOnTheScreen();
  expect(screen.getByText(/Adult ranges \(edited\)/)).toBeOnTheScreen();
});

test('a typed limit that was not saved has no effect', async () => {
  await typeLimit('EXTEM.ct.high', '85');
  await relaunchApp(storage);
  expect(getField('EXTEM.ct')).toHaveAccessibleName(/range 38–79/);
});

test('an edited limit is marked beside its default', async () => {
  await saveLimit('EXTEM.ct.high', '85');
  expect(getLimitField('EXTEM.ct.high')).toHaveAccessibleName(
    'EXTEM CT, high limit, seconds, edited, Default 79',
  );
  expect(screen.getByText('1 limit differs from the defaults.')).toBeOnTheScreen();
});

test('editing EXTEM leaves APTEM alone', async () => {
  await saveLimit('EXTEM.ct.high', '85');
  await fireEvent.press(screen.getByTestId('limits-header-APTEM'));
  expect(getLimitField('APTEM.ct.high')).toHaveDisplayValue('79');
});

test('a set edited back to its defaults is no longer edited', async () => {
  await saveLimit('EXTEM.ct.high', '85');
  await saveLimit('EXTEM.ct.high', '79,0');
  expect(screen.getByRole('heading', { name: 'Adult ranges' })).toBeOnTheScreen();
  expect(JSON.parse(storage.dump()['clotline:protocol']).data.editedRangeSets).toEqual({});
});

test('a limit that no rule needs can be cleared', async () => {
  await saveLimit('EXTEM.ct.low', '');
  await returnToTab('New');
  expect(getField('EXTEM.ct')).toHaveAccessibleName(/range ≤ 79/);
});

test.each([
  ['EXTEM.ct.low', '80', 'The low limit cannot be above the high limit.'],
  ['EXTEM.ct.high', '7', 'The low limit cannot be above the high limit.'],
  ['FIBTEM.a5.low', '', 'A rule needs this limit, so it cannot be blank.'],
  ['EXTEM.ct.high', '3601', 'Enter a value from 0 to 3600.'],
  ['EXTEM.ct.high', '1,200', /^Ambiguous/],
  ['EXTEM.a5.high', '5x', /^Use digits only/],
])('%s "%s" is refused inline', async (limitKey, text, expectedMessage) => {
  await typeLimit(limitKey, text);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

test('crossed limits mark the field that was typed', async () => {
  await typeLimit('EXTEM.ct.high', '7');
  expect(getLimitField('EXTEM.ct.high')).toHaveAccessibleName(/cannot be above/);
  expect(getLimitField('EXTEM.ct.low')).not.toHaveAccessibleName(/cannot be above/);
});

test('the hint for an error in a collapsed card opens that card', async () => {
  await typeLimit('EXTEM.ct.high', '');
  await fireEvent.press(screen.getByTestId('limits-header-EXTEM'));
  await pressButton(/^To save, correct: EXTEM CT/);
  expect(getLimitField('EXTEM.ct.high')).toBeOnTheScreen();
});

test('the low FIBTEM A5 and A10 limits are called treatment triggers, with a warning', () => {
  const triggerNames = screen.getAllByLabelText(/treatment trigger/).map(({ props }) => props.testID);
  expect(triggerNames).toEqual(['limit-FIBTEM.a5.low', 'limit-FIBTEM.a10.low']);
  expect(screen.getByText(/^The minimum printed by the device is lower/)).toBeOnTheScreen();
});

test('a limit can be saved with 200 % text at 320 pt', async () => {
  await act(() => setDevice({ width: 320, fontScale: 2 }));
  await saveLimit('EXTEM.ct.high', '85');
  expect(screen.getByText(/^Saved/)).toBeOnTheScreen();
});

describe('reset', () => {
  beforeEach(async () => {
    await saveLimit('EXTEM.ct.high', '85');
    await pressButton('Reset to defaults');
  });

  test('changes nothing when cancelled', async () => {
    await pressButton('Cancel');
    expect(getLimitField('EXTEM.ct.high')).toHaveDisplayValue('85');
  });

  test('restores the defaults when confirmed', async () => {
    await confirmAction();
    await relaunchApp(storage);
    expect(getField('EXTEM.ct')).toHaveAccessibleName(/range 38–79/);
  });
});

describe('leaving with unsaved edits', () => {
  beforeEach(() => typeLimit('EXTEM.ct.high', '85'));

  test('asks, and Cancel keeps the typed text', async () => {
    await pressButton('Back');
    await pressButton('Cancel');
    expect(getLimitField('EXTEM.ct.high')).toHaveDisplayValue('85');
  });

  test('asks after the iOS swipe too', async () => {
    await fireEvent(getLimitField('EXTEM.ct.high'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('asks after Android’s back button too', async () => {
    const [, handleBackPress] = backHandlerSpy.mock.calls.findLast(
      ([eventName]) => eventName === 'hardwareBackPress',
    );
    await act(() => handleBackPress());
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('drops them when confirmed', async () => {
    await pressButton('Back');
    await confirmAction();
    await pressButton(/Adult ranges/);
    expect(getLimitField('EXTEM.ct.high')).toHaveDisplayValue('79');
  });
});
