import type { KeyValueStorage } from '../src/adapters/storage/KeyValueStorage';
import { getPreviewOption } from './previewOptions';

/**
 * `?fail=<method>` makes that storage method reject, and `?hang=<method>` makes it never settle.
 * `&key=<text>` limits either to the keys that contain the text.
 */
export function addStorageFault(storage: KeyValueStorage): KeyValueStorage {
  const failingMethod = getPreviewOption('fail');
  const methodName = (failingMethod ?? getPreviewOption('hang')) as keyof KeyValueStorage | null;
  if (methodName === null) return storage;

  const keyText = getPreviewOption('key') ?? '';
  const method = storage[methodName] as (...parameters: unknown[]) => Promise<unknown>;
  return {
    ...storage,
    [methodName]: (...parameters: unknown[]) => {
      if (!String(parameters[0]).includes(keyText)) return method(...parameters);
      return failingMethod
        ? Promise.reject(new Error(`Simulated ${methodName} fault.`))
        : new Promise(() => {});
    },
  };
}
