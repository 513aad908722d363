import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';

export function ScanScreen() {
  const { t } = useLocalizer();
  return <StackPage title={t('scan.title')}>{null}</StackPage>;
}
