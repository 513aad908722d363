import { useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, PALETTES, SPACE } from '../../src/design-system';
import { getPreviewOption } from '../previewOptions';
import { getScanState, SCAN_SCENARIOS, subscribeToScanState, updateScanState } from './scanScenario';

/** Stays from the first visit to Scan on, because the canned values pass to New and Results. */
export function SampleValuesBanner() {
  const { scenario, hasOpenedScanner } = useSyncExternalStore(subscribeToScanState, getScanState);
  if (!hasOpenedScanner || getPreviewOption('hideBanner') !== null) return null;

  const nextScenario = SCAN_SCENARIOS[SCAN_SCENARIOS.indexOf(scenario) + 1] ?? SCAN_SCENARIOS[0];
  return (
    <Pressable
      role="button"
      onPress={() => updateScanState({ scenario: nextScenario })}
      style={styles.banner}
    >
      <Text style={[styles.text, styles.title]}>Sample values: this build does not read the photo</Text>
      <Text style={styles.text}>
        Scenario “{scenario}”. Tap for “{nextScenario}”.
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: SPACE.xs,
    paddingTop: (initialWindowMetrics?.insets.top ?? 0) + SPACE.xs,
    backgroundColor: PALETTES.dark.warning,
  },
  text: { fontSize: 12, textAlign: 'center', color: PALETTES.dark.onFill },
  title: { fontWeight: 'bold' },
});
