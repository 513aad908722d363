import { screen } from '@testing-library/react-native';
import { PALETTES } from '../../src/design-system';
import {
  interpretValues,
  launchApp,
  openTab,
  pressButton,
  relaunchApp,
  selectOption,
} from '../support/appDriver';
import { confirmAction, launchHistory, openRecord } from '../support/historyDriver';
import {
  openDoseConstants,
  openRangeEditor,
  returnToTab,
  typeConstant,
  typeLimit,
} from '../support/settingsDriver';

const FRENCH_TITLES_BY_TAB = {
  Nouveau: /^Nouveau/,
  Historique: 'Historique',
  Algorithme: 'Algorithme',
  Guide: 'Guide',
  Réglages: 'Réglages',
};

async function expectFrenchDarkTabs() {
  for (const [tabName, title] of Object.entries(FRENCH_TITLES_BY_TAB)) {
    await openTab(tabName);
    expect(screen.getByRole('heading', { name: title })).toHaveStyle({ color: PALETTES.dark.text });
  }
}

test('acceptance check 11: French and dark apply to every tab at once and after a restart', async () => {
  const { storage } = await launchApp();
  await openTab('Settings');
  await selectOption('Dark');
  await selectOption('Français');
  await expectFrenchDarkTabs();

  await relaunchApp(storage);
  await expectFrenchDarkTabs();
});

test('Settings shows the version', async () => {
  await launchApp();
  await openTab('Settings');
  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

test.each([
  [/Disclaimer/, /not a medical device/],
  [/Privacy/, /no account, no analytics and no server/],
])('Settings opens %s', async (name, expectedText) => {
  await launchApp();
  await openTab('Settings');
  await pressButton(name);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the active range set applies to New after a restart', async () => {
  const { storage } = await launchApp();
  await openTab('Settings');
  await pressButton(/Reference ranges/);
  await selectOption(/Obstetric/);
  await relaunchApp(storage);
  expect(screen.getByTestId('range-set-button')).toHaveTextContent(/Obstetric/);
});

describe('a reopened record', () => {
  test('is unchanged after its limit and divisor are edited', async () => {
    await launchHistory(['Bed 1']);
    await openRangeEditor();
    await typeLimit('FIBTEM.a5.low', '4');
    await pressButton('Save changes');
    await returnToTab('Settings');
    await openDoseConstants();
    await typeConstant('fibrinogenDivisor', '100');
    await pressButton('Save changes');

    await returnToTab('History');
    await openRecord('Bed 1');
    expect(screen.getByText('Fibrinogen deficiency')).toBeOnTheScreen();
    expect(screen.getByText(/FIBTEM A5 5 mm < 9/)).toBeOnTheScreen();
    expect(screen.getByText('5.0 g')).toBeOnTheScreen();
  });

  test('follows the current language', async () => {
    await launchHistory(['Bed 1']);
    await openTab('Settings');
    await selectOption('Español');
    await openTab('Historial');
    await openRecord('Bed 1');
    expect(screen.getByText('Déficit de fibrinógeno')).toBeOnTheScreen();
    expect(screen.getByText('5,0 g')).toBeOnTheScreen();
  });
});

describe('dose constants', () => {
  beforeEach(async () => {
    await launchApp();
    await openDoseConstants();
  });

  async function interpretFibrinogenCase() {
    await returnToTab('New');
    await interpretValues({ weightKg: '70', 'FIBTEM.a5': '5' });
  }

  test.each([
    ['fibrinogenDivisor', '175', '5.0 g', '4.0 g'],
    ['plateletMmPerUnit', '9,5', '2 units', '1 unit'],
  ])('the example of %s follows the typed value', async (name, text, defaultDose, expectedDose) => {
    expect(screen.getByText(defaultDose)).toBeOnTheScreen();
    await typeConstant(name, text);
    expect(screen.getByText(expectedDose)).toBeOnTheScreen();
  });

  test.each([
    ['fibrinogenDivisor', '14', 'Enter a value from 100 to 200.'],
    ['fibrinogenDivisor', '', 'Enter a value from 100 to 200.'],
    ['plateletMmPerUnit', '16', 'Enter a value from 4 to 15.'],
  ])('%s "%s" is refused', async (name, text, expectedMessage) => {
    await typeConstant(name, text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  test('a saved divisor changes the next dose', async () => {
    await typeConstant('fibrinogenDivisor', '175');
    await pressButton('Save changes');
    await interpretFibrinogenCase();
    expect(screen.getByText('4.0 g')).toBeOnTheScreen();
  });

  test('a discarded divisor changes no dose', async () => {
    await typeConstant('fibrinogenDivisor', '175');
    await pressButton('Back');
    await confirmAction();
    await interpretFibrinogenCase();
    expect(screen.getByText('5.0 g')).toBeOnTheScreen();
  });

  test('reset restores the default divisor', async () => {
    await typeConstant('fibrinogenDivisor', '175');
    await pressButton('Save changes');
    await pressButton('Reset to defaults');
    await confirmAction();
    await interpretFibrinogenCase();
    expect(screen.getByText('5.0 g')).toBeOnTheScreen();
  });
});
