import { useLocalizer } from '../../i18n/useLocalizer';
import { TabPage } from '../../layout/TabPage';

export function SettingsIndexScreen() {
  const { t } = useLocalizer();
  return <TabPage title={t('settings.title')}>{null}</TabPage>;
}
