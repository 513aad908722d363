import { useLocalizer } from '../../i18n/useLocalizer';
import { TabPage } from '../../layout/TabPage';

export function HistoryScreen() {
  const { t } = useLocalizer();
  return <TabPage title={t('history.title')}>{null}</TabPage>;
}
