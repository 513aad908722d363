import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';

export function FibrinogenScreen() {
  const { t } = useLocalizer();
  return <StackPage title={t('guide.title')}>{null}</StackPage>;
}
