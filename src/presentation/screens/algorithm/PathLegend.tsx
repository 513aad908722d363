import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../design-system';
import { PATTERN_STATUSES } from '../../../domain/algorithm/getPatternResult';
import type { StepContent } from './describeSteps';
import { StatusLabel } from './StatusLabel';

/** Explains the marks that occur in `steps`. A screen reader hears each status with its step instead. */
export function PathLegend({ steps }: { steps: StepContent[] }) {
  const statuses = PATTERN_STATUSES.filter((status) => steps.some(({ result }) => result?.status === status));
  return (
    <View aria-hidden testID="path-legend" style={styles.legend}>
      {statuses.map((status) => (
        <StatusLabel key={status} status={status} variant="caption" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xs,
  },
});
