import { useLocalizer } from '../../i18n/useLocalizer';
import { TabPage } from '../../layout/TabPage';

export function ResultsScreen() {
  const { t } = useLocalizer();
  return <TabPage title={t('results.title')}>{null}</TabPage>;
}
