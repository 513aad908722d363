import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';

export function PrivacyScreen() {
  const { t } = useLocalizer();
  return <StackPage title={t('settings.title')}>{null}</StackPage>;
}
