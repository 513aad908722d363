import { useState } from 'react';
import { Button, Notice } from '../../design-system';
import { useLocalizer } from '../i18n/useLocalizer';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { SETTINGS_DOCUMENT_NAMES, type SettingsDocumentName } from '../store/settingsSlice';
import {
  loadSettingsDocument,
  replaceUnreadableDocument,
  saveSettingsDocument,
} from '../store/settingsThunks';
import { ConfirmationSheet } from './ConfirmationSheet';

function FaultNotice({ name }: { name: SettingsDocumentName }) {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const fault = useAppSelector((state) => state.settings.faults[name]);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!fault) return null;

  const retryOperation = () => {
    if (fault === 'load') void dispatch(loadSettingsDocument(name));
    else void dispatch(saveSettingsDocument(name));
  };
  return (
    <>
      <Notice isAnnounced tone="critical" message={t(`common.settingsFault.${name}.${fault}`)}>
        <Button variant="raised" size="compact" label={t('common.retry')} onPress={retryOperation} />
        {fault === 'load' && (
          <Button
            variant="raisedDestructive"
            size="compact"
            label={t('common.settingsFault.replace')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Notice>
      {isConfirming && (
        <ConfirmationSheet
          title={t('common.settingsFault.replaceTitle')}
          message={t('common.settingsFault.replaceMessage')}
          confirmLabel={t('common.settingsFault.replace')}
          onConfirm={() => void dispatch(replaceUnreadableDocument(name))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Reports preferences or a local protocol that could not be read or saved. */
export function SettingsFaultNotices() {
  return SETTINGS_DOCUMENT_NAMES.map((name) => <FaultNotice key={name} name={name} />);
}
