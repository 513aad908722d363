import { Button } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import type { ViewMode } from './useViewMode';

export function ViewModeButton({ mode, onChange }: { mode: ViewMode; onChange: (mode: ViewMode) => void }) {
  const { t } = useLocalizer();
  if (mode === 'both') return null;

  const isChart = mode === 'chart';
  return (
    <Button
      isIconOnly
      variant="raised"
      icon={isChart ? 'list' : 'git-network-outline'}
      label={t(isChart ? 'algorithm.showList' : 'algorithm.showChart')}
      onPress={() => onChange(isChart ? 'list' : 'chart')}
    />
  );
}
