import type { ComponentProps } from 'react';
import { ModalSheet } from '../../design-system';
import { useLocalizer } from '../i18n/useLocalizer';

/** A bottom sheet, visible while it is mounted. */
export function Sheet(props: Omit<ComponentProps<typeof ModalSheet>, 'closeLabel'>) {
  const { t } = useLocalizer();
  return <ModalSheet {...props} closeLabel={t('common.close')} />;
}
