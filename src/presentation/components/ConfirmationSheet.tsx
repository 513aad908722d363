import { AppText, Button, Column } from '../../design-system';
import { useLocalizer } from '../i18n/useLocalizer';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

/** Asks before an action that loses data. */
export function ConfirmationSheet({ title, message, confirmLabel, onConfirm, onClose }: Props) {
  const { t } = useLocalizer();
  const confirmAction = () => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="secondary">{message}</AppText>
      <Column gap="sm">
        <Button variant="destructive" label={confirmLabel} testID="confirm-button" onPress={confirmAction} />
        <Button variant="tonal" label={t('common.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
