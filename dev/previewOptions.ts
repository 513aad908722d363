import { Platform } from 'react-native';

export const IS_BROWSER = Platform.OS === 'web';

/** A query parameter of the browser preview, such as `?seed=history`. Always `null` on a phone. */
export function getPreviewOption(name: string): string | null {
  return IS_BROWSER ? new URLSearchParams(window.location.search).get(name) : null;
}
