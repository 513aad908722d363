import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../src/App';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeAsyncStorage } from '../fakes/FakeAsyncStorage';

/** Renders the whole app, and accepts the disclaimer if it appears unless `acceptsDisclaimer` is false. */
export async function launchApp({
  storage = new FakeAsyncStorage(),
  serviceOverrides = {},
  acceptsDisclaimer = true,
} = {}) {
  const services = { ...createFakeServices(storage), ...serviceOverrides };
  await render(<App services={services} />);
  await screen.findAllByRole('heading');
  const acceptButton = screen.queryByRole('button', { name: /^(I understand|Entendido|J’ai compris)$/ });
  if (acceptButton && acceptsDisclaimer) await fireEvent.press(acceptButton);
  return { storage, services };
}

/** Kills the app and starts it again on the same storage. */
export async function relaunchApp(storage, options = {}) {
  await screen.unmount();
  return launchApp({ storage, ...options });
}

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

export function queryTab(name) {
  return screen.queryByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
}

export async function openTab(name) {
  await fireEvent.press(queryTab(name));
}

/** `fieldKey` is `label`, `weightKg` or a key such as `EXTEM.ct`. */
export function getField(fieldKey) {
  return screen.getByTestId(`field-${fieldKey}`);
}

/** Types into New's fields in order, opening collapsed cards: `{ weightKg: '70', 'FIBTEM.a5': '5' }`. */
export async function typeValues(textsByFieldKey) {
  for (const [fieldKey, text] of Object.entries(textsByFieldKey)) {
    if (!screen.queryByTestId(`field-${fieldKey}`)) {
      await fireEvent.press(screen.getByTestId(`channel-header-${fieldKey.split('.')[0]}`));
    }
    await fireEvent(getField(fieldKey), 'focus');
    await fireEvent.changeText(getField(fieldKey), String(text));
    await fireEvent(getField(fieldKey), 'blur');
  }
}

export async function interpretValues(textsByFieldKey) {
  await typeValues(textsByFieldKey);
  await fireEvent.press(screen.getByTestId('interpret-button'));
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Every stored record, newest first. */
export async function readRecords({ repositories: { interpretations } }) {
  const { records } = await interpretations.readBatch(await interpretations.listKeys());
  return records;
}
