import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

// The system settings that native modules report. test/setup.ts connects the hooks below to those modules.
const DEFAULT_DEVICE = {
  locales: [{ languageCode: 'en', languageTag: 'en-GB', decimalSeparator: '.' }],
  colorScheme: 'light',
  isKeyboardVisible: false,
  width: 390,
  fontScale: 1,
};

let device = DEFAULT_DEVICE;
const listeners = new Set<() => void>();

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Wrap in `act` once the app is rendered. */
export function setDevice(changes: Partial<typeof DEFAULT_DEVICE>) {
  device = { ...device, ...changes };
  const window = { width: device.width, height: 844, scale: 3, fontScale: device.fontScale };
  Dimensions.set({ window, screen: window });
  listeners.forEach((listener) => listener());
}

export function resetDevice() {
  setDevice(DEFAULT_DEVICE);
}

export function useFakeLocales() {
  return useSyncExternalStore(subscribe, () => device.locales);
}

export function useFakeColorScheme() {
  return useSyncExternalStore(subscribe, () => device.colorScheme);
}

export function useFakeKeyboardState(selector) {
  return selector({ isVisible: useSyncExternalStore(subscribe, () => device.isKeyboardVisible) });
}
