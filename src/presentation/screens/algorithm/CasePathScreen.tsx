import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';

export function CasePathScreen() {
  const { t } = useLocalizer();
  return <StackPage title={t('algorithm.title')}>{null}</StackPage>;
}
