import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton, queryTab } from './appDriver';

const MAX_STACK_DEPTH = 2;

export async function openRangeEditor(name = /Adult ranges/) {
  await openTab('Settings');
  await pressButton(/Reference ranges/);
  await pressButton(name);
}

export async function openDoseConstants() {
  await openTab('Settings');
  await pressButton(/Dose constants/);
}

/** `limitKey` is a key such as `EXTEM.ct.high`. */
export function getLimitField(limitKey) {
  return screen.getByTestId(`limit-${limitKey}`);
}

export async function typeLimit(limitKey, text) {
  await fireEvent.changeText(getLimitField(limitKey), text);
}

export async function typeConstant(name, text) {
  await fireEvent.changeText(screen.getByTestId(`constant-${name}`), text);
}

/** Presses Back until the tabs show. */
export async function returnToTab(name) {
  for (let depth = 0; depth < MAX_STACK_DEPTH && !queryTab(name); depth += 1) {
    await pressButton('Back');
  }
  await openTab(name);
}
