import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { createHttpConnectivity } from '../../src/adapters/links/createHttpConnectivity';
import { interpretValues, launchApp, openTab, pressButton } from '../support/appDriver';
import { visitEveryScreen } from '../support/visitEveryScreen';

const NICE_URL = 'https://www.nice.org.uk/guidance/htg348';
const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** Replaces every network API with one that fails, and returns the array that records their calls. */
function enableAirplaneMode() {
  const networkCalls = [];
  for (const name of NETWORK_API_NAMES) {
    globalThis[name] = function (url) {
      networkCalls.push({ name, url });
      throw new TypeError('Network request failed');
    };
  }
  return networkCalls;
}

let networkCalls;
beforeEach(() => {
  networkCalls = enableAirplaneMode();
});

function launchWithRealConnectivity() {
  return launchApp({ serviceOverrides: { connectivity: createHttpConnectivity() } });
}

async function openEvidence() {
  await openTab('Guide');
  await pressButton(/Evidence and guidelines/);
}

function getSourceButton() {
  return within(screen.getByTestId('source-nice')).getByRole('button');
}

test('acceptance check 9: offline, an interpretation and the Guide work, and a link needs a connection', async () => {
  const { services } = await launchWithRealConnectivity();
  await interpretValues({ weightKg: 70, 'FIBTEM.a5': 5 });
  expect(screen.getByTestId('finding-FIBRINOGEN_DEFICIT')).toHaveTextContent(/5\.0 g/);

  await pressButton('Back');
  await openEvidence();
  expect(screen.getByText(/^Recommends the test during and after cardiac surgery/)).toBeOnTheScreen();

  await fireEvent.press(getSourceButton());
  expect(await screen.findByRole('button', { name: 'Needs connection' })).toBeEnabled();
  expect(services.linkOpener.open).not.toHaveBeenCalled();
});

test('the whole app makes no network request except for a tapped source link', async () => {
  await launchWithRealConnectivity();
  await visitEveryScreen();
  await openEvidence();
  expect(networkCalls).toEqual([]);

  await fireEvent.press(getSourceButton());
  await screen.findByRole('button', { name: 'Needs connection' });
  expect(networkCalls).toEqual([{ name: 'fetch', url: NICE_URL }]);
});

describe('a source link', () => {
  let services;
  beforeEach(async () => {
    ({ services } = await launchApp());
    await openEvidence();
  });

  test('opens in the browser when its host answers', async () => {
    await fireEvent.press(getSourceButton());
    expect(services.connectivity.isOnline).toHaveBeenCalledWith(NICE_URL);
    expect(services.linkOpener.open).toHaveBeenCalledWith(NICE_URL);
  });

  test('can be tried again once the connection is back', async () => {
    services.connectivity.isOnline.mockResolvedValueOnce(false);
    await fireEvent.press(getSourceButton());
    await pressButton('Needs connection');
    expect(services.linkOpener.open).toHaveBeenCalledTimes(1);
    expect(getSourceButton()).toHaveAccessibleName('Open source');
  });

  test('ignores a second tap during the check', async () => {
    services.connectivity.isOnline.mockReturnValue(new Promise(() => {}));
    await fireEvent.press(getSourceButton());
    await fireEvent.press(getSourceButton());
    expect(getSourceButton()).toBeBusy();
    expect(services.connectivity.isOnline).toHaveBeenCalledTimes(1);
  });

  test('does not open after the user has left the page', async () => {
    const { promise, resolve } = Promise.withResolvers();
    services.connectivity.isOnline.mockReturnValue(promise);
    await fireEvent.press(getSourceButton());
    await pressButton('Back');
    await act(async () => resolve(true));
    expect(services.linkOpener.open).not.toHaveBeenCalled();
  });

  test('says so when the browser cannot be opened', async () => {
    services.linkOpener.open.mockRejectedValue(new Error('No matching browser activity found'));
    await fireEvent.press(getSourceButton());
    expect(await screen.findByText(/^The browser could not be opened/)).toBeOnTheScreen();
  });
});
