import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';

export function PracticeCaseScreen() {
  const { t } = useLocalizer();
  return <StackPage title={t('practice.title')}>{null}</StackPage>;
}
