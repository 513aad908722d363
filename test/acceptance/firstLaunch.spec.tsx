import { act, screen } from '@testing-library/react-native';
import { DEFAULT_PREFERENCES, DISCLAIMER_VERSION } from '../../src/config/defaultSettings';
import { setDevice } from '../fakes/fakeDevice';
import {
  getField,
  launchApp,
  openTab,
  pressButton,
  relaunchApp,
  typeValues,
  queryTab,
} from '../support/appDriver';

test('acceptance check 1: a fresh install shows the disclaimer, then New and an empty History', async () => {
  await launchApp({ acceptsDisclaimer: false });
  expect(screen.getByText(/It is not a medical device/)).toBeOnTheScreen();
  expect(queryTab('New')).toBeNull();

  await pressButton('I understand');
  expect(screen.getByRole('heading', { name: 'New test' })).toBeOnTheScreen();

  await openTab('History');
  expect(await screen.findByText('No saved interpretations yet')).toBeOnTheScreen();
});

test('an accepted disclaimer does not return after a restart', async () => {
  const { storage } = await launchApp();
  await relaunchApp(storage, { acceptsDisclaimer: false });
  expect(screen.getByRole('heading', { name: 'New test' })).toBeOnTheScreen();
});

test('the disclaimer returns when another version was accepted', async () => {
  const { storage, services } = await launchApp();
  await services.repositories.preferences.save({
    ...DEFAULT_PREFERENCES,
    disclaimerAcceptedVersion: DISCLAIMER_VERSION + 1,
  });
  await relaunchApp(storage, { acceptsDisclaimer: false });
  expect(screen.getByRole('heading', { name: 'This notice has changed' })).toBeOnTheScreen();
});

test('the first screen is in the system language', async () => {
  setDevice({ locales: [{ languageCode: 'es', languageTag: 'es-ES', decimalSeparator: ',' }] });
  await launchApp({ acceptsDisclaimer: false });
  expect(screen.getByRole('button', { name: 'Entendido' })).toBeOnTheScreen();
});

test('a system language that changes while the app is open applies at once', async () => {
  await launchApp();
  await act(() =>
    setDevice({ locales: [{ languageCode: 'fr', languageTag: 'fr-FR', decimalSeparator: ',' }] }),
  );
  expect(screen.getByRole('button', { name: 'Interpréter' })).toBeOnTheScreen();
});

test('a system theme that changes while the app is open applies at once', async () => {
  await launchApp();
  await act(() => setDevice({ colorScheme: 'dark' }));
  expect(screen.getByRole('heading', { name: 'New test' })).toHaveStyle({ color: '#EDF2FA' });
});

test('the way back from an unexpected error keeps the typed values', async () => {
  const { services } = await launchApp();
  await typeValues({ 'EXTEM.ct': '96' });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  Object.defineProperty(services, 'appVersion', {
    get() {
      throw new Error('Render error');
    },
  });

  await openTab('Settings');
  consoleError.mockRestore();
  await pressButton('Back to New');

  expect(getField('EXTEM.ct')).toHaveDisplayValue('96');
});
