import { useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button, Notice } from '../../../design-system';
import { FieldRegistryContext } from '../../components/keypad/fieldRegistry';
import { useLocalizer } from '../../i18n/useLocalizer';
import { useAppSelector } from '../../store/hooks';
import { useServices } from '../../useServices';

export interface SaveFooterProps {
  hasUnsavedEdits: boolean;
  /** The first field with an error, which blocks Save. `reveal` mounts it if it is in a collapsed card. */
  invalidField?: { index: number; name: string; reveal?: () => void };
  /** Resolves once storage has answered. */
  onSave: () => Promise<unknown>;
}

export function SaveFooter({ hasUnsavedEdits, invalidField, onSave }: SaveFooterProps) {
  const { t } = useLocalizer();
  const { haptics } = useServices();
  const fieldRegistry = useContext(FieldRegistryContext);
  const hasStorageFault = useAppSelector((state) => state.settings.faults.protocol !== null);
  const [saveStatus, setSaveStatus] = useState<'idle' | 'pending' | 'settled'>('idle');
  if (hasUnsavedEdits && saveStatus === 'settled') setSaveStatus('idle');

  const saveEdits = async () => {
    Keyboard.dismiss();
    haptics.playLightImpact();
    setSaveStatus('pending');
    await onSave();
    setSaveStatus('settled');
  };
  return (
    <>
      {invalidField && (
        <Button
          variant="plain"
          size="compact"
          icon="alert-circle"
          label={t('settings.editor.correctField', { field: invalidField.name })}
          onPress={() => {
            invalidField.reveal?.();
            fieldRegistry.focus(invalidField.index);
          }}
        />
      )}
      {saveStatus === 'settled' && (
        <Notice
          isAnnounced
          tone={hasStorageFault ? 'critical' : 'positive'}
          message={t(hasStorageFault ? 'settings.editor.notStored' : 'settings.editor.saved')}
        />
      )}
      <Button
        label={t('settings.editor.save')}
        isBusy={saveStatus === 'pending'}
        isDisabled={!hasUnsavedEdits || invalidField !== undefined}
        onPress={saveEdits}
      />
    </>
  );
}
