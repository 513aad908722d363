import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { launchApp, pressButton } from './appDriver';

/** A clear CT and A5, a CFT over the limit, an ML that is not final, and a FIBTEM A5 label with no value. */
export const DOUBTFUL_RECOGNITION = {
  text: 'EXTEM CT 96 s CFT 7409 s A5 24,5 mm ML 12* %\nFIBTEM A5 --- mm',
  boxes: [],
};

/** Lays out `lines` as monospaced print, one box for each word. */
export function typesetLines(lines) {
  const boxes = lines.flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
      text,
      x: 300 + index * 18,
      y: 300 + lineIndex * 46,
      width: text.length * 18,
      height: 30,
    })),
  );
  return { text: lines.join('\n'), boxes };
}

export async function takePhoto() {
  await pressButton('Scan photo');
  await pressButton('Take photo');
}

/** Launches the app and scans a photo, which is read as `recognition` or as the fake's default text. */
export async function launchIntoReview(recognition = undefined) {
  const { services } = await launchApp();
  if (recognition) services.textRecognizer.read.mockResolvedValue(recognition);
  await takePhoto();
  await screen.findByRole('heading', { name: 'Check the values' });
  return services;
}

export function getReviewField(fieldKey) {
  return screen.getByTestId(`scan-field-${fieldKey}`);
}

export function getCheckbox(fieldName) {
  return screen.getByRole('checkbox', { name: `Use ${fieldName}` });
}

export async function pressApply() {
  await fireEvent.press(await screen.findByTestId('apply-button'));
}

/** Makes the next call of `mock` wait. The returned function lets it run as it would have. */
export function suspendNextCall(mock) {
  const implementation = mock.getMockImplementation();
  const { promise, resolve } = Promise.withResolvers();
  mock.mockImplementationOnce((...parameters) => promise.then(() => implementation(...parameters)));
  return () => act(async () => resolve());
}

/** Calls the listeners that are still subscribed to React Native's `AppState` mock. */
export async function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(
      ([eventName], index) => eventName === 'change' && results[index].value.remove.mock.calls.length === 0,
    )
    .map(([, listener]) => listener);
  await act(() => Promise.all(listeners.map((listener) => listener(appState))));
}
