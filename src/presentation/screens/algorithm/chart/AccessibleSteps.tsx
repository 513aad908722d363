import { Pressable, StyleSheet, View } from 'react-native';
import type { StepId } from '../../../../domain/algorithm/algorithmStep';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { formatSpokenStep } from '../describeSteps';
import { getRowFrame, type ChartLayout } from './layoutChart';

interface Props {
  layout: ChartLayout;
  onSelectStep: (id: StepId) => void;
}

/** An invisible, ordered list over the drawing, for screen readers and keyboards. Touches pass through it. */
export function AccessibleSteps({ layout, onSelectStep }: Props) {
  const localizer = useLocalizer();
  const steps = layout.rows.map(({ step }) => step);
  return (
    <View role="list" aria-label={localizer.t('algorithm.stepsLabel')} style={styles.overlay}>
      {layout.rows.map((row) => (
        <View key={row.step.id} role="listitem" style={[styles.item, getRowFrame(layout, row)]}>
          <Pressable
            role="button"
            aria-label={formatSpokenStep(row.step, steps, localizer)}
            onPress={() => onSelectStep(row.step.id)}
            // Without it, VoiceOver activates the step with a simulated touch, which misses when zoomed.
            onAccessibilityTap={() => onSelectStep(row.step.id)}
            style={styles.overlay}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  item: { position: 'absolute' },
});
