import type { ComponentProps, ReactNode } from 'react';
import { Button, StatusMessage, useAnnouncement } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';
import { useAppNavigation } from '../../navigation/routes';

interface Props extends Omit<ComponentProps<typeof StatusMessage>, 'children'> {
  /** The button above the one for the gallery. */
  primaryAction?: ReactNode;
  onPickPhoto: () => void;
  /** False for a result whose values must not be typed either. */
  isManualEntryOffered?: boolean;
  /** Under the message. */
  children?: ReactNode;
}

/** Stands in for the camera or the review when neither can be shown. */
export function ScanStatusPage(props: Props) {
  const { primaryAction, onPickPhoto, isManualEntryOffered = true, children, ...messageProps } = props;
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  useAnnouncement(messageProps.title);
  return (
    <StackPage title={t('scan.title')} subtitle={t('scan.subtitle')}>
      <StatusMessage {...messageProps}>
        {primaryAction}
        <Button variant="tonal" icon="images-outline" label={t('scan.pickPhoto')} onPress={onPickPhoto} />
        {isManualEntryOffered && (
          <Button
            variant="plain"
            label={t('scan.enterManually')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Entry' })}
          />
        )}
      </StatusMessage>
      {children}
    </StackPage>
  );
}
