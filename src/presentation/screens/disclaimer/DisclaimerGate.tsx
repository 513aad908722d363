import type { ReactNode } from 'react';
import { DISCLAIMER_VERSION } from '../../../config/defaultSettings';
import { AppText, Button, Column, SPACE, Wordmark } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { PageFrame } from '../../layout/PageFrame';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/settingsSlice';
import { updatePreferences } from '../../store/settingsThunks';
import { DisclaimerPoints } from './DisclaimerPoints';

/** Shows the disclaimer in place of `children` until its current version is accepted. */
export function DisclaimerGate({ children }: { children: ReactNode }) {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const acceptedVersion = useAppSelector((state) => selectPreferences(state).disclaimerAcceptedVersion);
  if (acceptedVersion === DISCLAIMER_VERSION) return children;

  const acceptDisclaimer = () =>
    void dispatch(updatePreferences({ disclaimerAcceptedVersion: DISCLAIMER_VERSION }));
  return (
    <PageFrame
      header={
        <Column gap="sm" align="center" style={{ paddingVertical: SPACE.lg }}>
          <Wordmark fontSize={32} />
          <AppText color="headerSecondary" style={{ textAlign: 'center' }}>
            {t('common.disclaimer.tagline')}
          </AppText>
        </Column>
      }
      footer={<Button label={t('common.disclaimer.accept')} onPress={acceptDisclaimer} />}
    >
      <AppText role="heading" variant="heading">
        {t(acceptedVersion === 0 ? 'common.disclaimer.title' : 'common.disclaimer.changedTitle')}
      </AppText>
      <DisclaimerPoints />
    </PageFrame>
  );
}
