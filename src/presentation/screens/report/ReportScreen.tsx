import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';

export function ReportScreen() {
  const { t } = useLocalizer();
  return <StackPage title={t('report.title')}>{null}</StackPage>;
}
