import { useWindowDimensions } from 'react-native';
import { Button } from '../../../design-system';
import { formatRangeSetName } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { TabPage } from '../../layout/TabPage';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectActiveRangeSet } from '../../store/settingsSlice';
import { AlgorithmView } from './AlgorithmView';
import { useViewMode } from './useViewMode';
import { ViewModeButton } from './ViewModeButton';

/** Under this window width, the icon would push the header's buttons to a second row and shrink the chart. */
const RANGE_ICON_MIN_WIDTH = 360;

export function AlgorithmScreen() {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const rangeSet = useAppSelector(selectActiveRangeSet);
  const { width } = useWindowDimensions();
  const [mode, setMode] = useViewMode();

  const actions = (
    <>
      <Button
        variant="raised"
        size="compact"
        icon={width >= RANGE_ICON_MIN_WIDTH ? 'options-outline' : undefined}
        label={formatRangeSetName(rangeSet, localizer)}
        onPress={() => navigation.navigate('RangeSets')}
      />
      <ViewModeButton mode={mode} onChange={setMode} />
    </>
  );
  return (
    <TabPage title={localizer.t('algorithm.title')} actions={actions} width="wide" isScrollable={false}>
      <AlgorithmView mode={mode} rangeSet={rangeSet} />
    </TabPage>
  );
}
