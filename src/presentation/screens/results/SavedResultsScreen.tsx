import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';

export function SavedResultsScreen() {
  const { t } = useLocalizer();
  return <StackPage title={t('results.title')}>{null}</StackPage>;
}
