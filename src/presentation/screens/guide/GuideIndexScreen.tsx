import { useLocalizer } from '../../i18n/useLocalizer';
import { TabPage } from '../../layout/TabPage';

export function GuideIndexScreen() {
  const { t } = useLocalizer();
  return <TabPage title={t('guide.title')}>{null}</TabPage>;
}
