import { useLayoutEffect } from 'react';
import { formatCaseLabel, formatRangeSetPhrase, joinDetails } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';
import type { ScreenProps } from '../../navigation/routes';
import { AlgorithmView } from './AlgorithmView';
import { useViewMode } from './useViewMode';
import { ViewModeButton } from './ViewModeButton';

/** One test on the algorithm, with the ranges that it was evaluated against. */
export function CasePathScreen({ navigation, route }: ScreenProps<'CasePath'>) {
  const { interpretation } = route.params;
  const localizer = useLocalizer();
  const [mode, setMode] = useViewMode();

  // From iOS 26, a swipe anywhere on the page goes back, which would compete with panning the chart.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <StackPage
      title={localizer.t('algorithm.title')}
      subtitle={joinDetails([
        formatCaseLabel(interpretation.label, localizer),
        formatRangeSetPhrase(interpretation.rangeSet, localizer),
      ])}
      action={<ViewModeButton mode={mode} onChange={setMode} />}
      width="wide"
      isScrollable={false}
    >
      <AlgorithmView mode={mode} rangeSet={interpretation.rangeSet} evaluatedCase={interpretation} />
    </StackPage>
  );
}
