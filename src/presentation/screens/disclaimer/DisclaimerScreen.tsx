import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';
import { DisclaimerPoints } from './DisclaimerPoints';

/** The first-launch notice, reread from Settings. */
export function DisclaimerScreen() {
  const { t } = useLocalizer();
  return (
    <StackPage title={t('settings.disclaimer')}>
      <DisclaimerPoints />
    </StackPage>
  );
}
