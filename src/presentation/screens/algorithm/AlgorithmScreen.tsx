import { useLocalizer } from '../../i18n/useLocalizer';
import { TabPage } from '../../layout/TabPage';

export function AlgorithmScreen() {
  const { t } = useLocalizer();
  return <TabPage title={t('algorithm.title')}>{null}</TabPage>;
}
