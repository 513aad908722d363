import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button, Notice } from '../../../design-system';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { SettingsFaultNotices } from '../../components/SettingsFaultNotices';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';
import { useAppNavigation } from '../../navigation/routes';
import { SaveFooter, type SaveFooterProps } from './SaveFooter';

/** Asks before the back button, Android's back gesture or the iOS swipe removes the screen. */
function DiscardGuard({ hasUnsavedEdits }: { hasUnsavedEdits: boolean }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      title={t('settings.editor.discardTitle')}
      message={t('settings.editor.discardMessage')}
      confirmLabel={t('settings.editor.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

interface ResetOffer {
  /** Says what differs from the defaults. */
  summary: string;
  confirmationMessage: string;
  onConfirm: () => void;
}

function ResetNotice({ summary, confirmationMessage, onConfirm }: ResetOffer) {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestReset = () => {
    Keyboard.dismiss();
    setIsConfirming(true);
  };
  return (
    <>
      <Notice tone="neutral" icon="pencil" message={summary}>
        <Button
          variant="raisedDestructive"
          size="compact"
          label={t('settings.editor.reset')}
          onPress={requestReset}
        />
      </Notice>
      {isConfirming && (
        <ConfirmationSheet
          title={t('settings.editor.resetTitle')}
          message={confirmationMessage}
          confirmLabel={t('settings.editor.reset')}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface Props extends SaveFooterProps {
  title: string;
  /** `null` while the values in use are the defaults. */
  resetOffer: ResetOffer | null;
  children: ReactNode;
}

/** A form whose values take effect only on Save. */
export function ProtocolEditorPage({ title, resetOffer, children, ...footerProps }: Props) {
  const { t } = useLocalizer();
  return (
    <StackPage
      title={title}
      subtitle={t('settings.editor.subtitle')}
      width="wide"
      footer={<SaveFooter {...footerProps} />}
    >
      <SettingsFaultNotices />
      {resetOffer && <ResetNotice {...resetOffer} />}
      {children}
      <DiscardGuard hasUnsavedEdits={footerProps.hasUnsavedEdits} />
    </StackPage>
  );
}
