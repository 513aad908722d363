import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, MAX_WIDTH, SPACE } from '../../../design-system';
import type { StepId } from '../../../domain/algorithm/algorithmStep';
import { useLocalizer } from '../../i18n/useLocalizer';
import { useBottomClearance } from '../../layout/useBottomClearance';
import { Flowchart } from './chart/Flowchart';
import { describeSteps, type AlgorithmSubject } from './describeSteps';
import { PathLegend } from './PathLegend';
import { StepSheet } from './sheet/StepSheet';
import { StepList } from './StepList';
import type { ViewMode } from './useViewMode';

/** The body of a page that does not scroll: the chart, the list or both, and the selected step's sheet. */
export function AlgorithmView({ mode, rangeSet, evaluatedCase }: AlgorithmSubject & { mode: ViewMode }) {
  const localizer = useLocalizer();
  const bottomClearance = useBottomClearance();
  const [selectedId, setSelectedId] = useState<StepId | null>(null);
  const steps = useMemo(
    () => describeSteps({ rangeSet, evaluatedCase }, localizer),
    [rangeSet, evaluatedCase, localizer],
  );

  return (
    <View style={styles.columns}>
      {mode !== 'list' && (
        <Column style={[styles.chart, { paddingBottom: bottomClearance }]}>
          {evaluatedCase && <PathLegend steps={steps} />}
          <Flowchart steps={steps} onSelectStep={setSelectedId} hasAccessibleSteps={mode === 'chart'} />
        </Column>
      )}
      {mode !== 'chart' && (
        <Column style={styles.list}>
          <StepList steps={steps} onSelectStep={setSelectedId} />
        </Column>
      )}
      {selectedId && (
        <StepSheet
          id={selectedId}
          rangeSet={rangeSet}
          evaluatedCase={evaluatedCase}
          onClose={() => setSelectedId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH.wide + 2 * SPACE.lg,
  },
  chart: { flex: 3 },
  list: { flex: 2 },
});
