import { StyleSheet } from 'react-native';
import { Row, SPACE } from '../../../design-system';
import { PATTERN_STATUSES } from '../../../domain/algorithm/getPatternResult';
import type { StepContent } from './describeSteps';
import { StatusLabel } from './StatusLabel';

/** Explains the marks that occur in `steps`. A screen reader hears each status with its step instead. */
export function PathLegend({ steps }: { steps: StepContent[] }) {
  const statuses = PATTERN_STATUSES.filter((status) => steps.some(({ result }) => result?.status === status));
  return (
    <Row aria-hidden wrap gap="md" testID="path-legend" style={styles.legend}>
      {statuses.map((status) => (
        <StatusLabel key={status} status={status} variant="caption" />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});
