import { getPreviewOption } from '../previewOptions';

export const SCAN_SCENARIOS = [
  'full',
  'doubtful',
  'text',
  'slow',
  'failing',
  'empty',
  'teg',
  'denied',
  'asking',
  'unavailable',
] as const;
export type ScanScenario = (typeof SCAN_SCENARIOS)[number];

function getInitialScenario(): ScanScenario {
  const name = getPreviewOption('scan') ?? 'full';
  const scenario = SCAN_SCENARIOS.find((candidate) => candidate === name);
  if (!scenario)
    throw new Error(`Unknown scan scenario "${name}"; expected one of: ${SCAN_SCENARIOS.join(', ')}.`);
  return scenario;
}

let state = { scenario: getInitialScenario(), hasOpenedScanner: false };
const listeners = new Set<() => void>();

export function getScanState() {
  return state;
}

export function updateScanState(changes: Partial<typeof state>): void {
  state = { ...state, ...changes };
  listeners.forEach((listener) => listener());
}

export function subscribeToScanState(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
