import { useState } from 'react';
import { DEFAULT_DOSE_CONSTANTS } from '../../../config/defaultSettings';
import type { DoseConstants } from '../../../domain/entities/dose';
import { parseFieldText, type ParsedField } from '../../../domain/entry/parseFieldText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { TwoColumns } from '../../layout/TwoColumns';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectDoseConstants } from '../../store/settingsSlice';
import { updateProtocol } from '../../store/settingsThunks';
import { DoseConstantCard } from './DoseConstantCard';
import { ProtocolEditorPage } from './ProtocolEditorPage';

type ConstantName = keyof DoseConstants;

const CONSTANT_NAMES: ConstantName[] = ['fibrinogenDivisor', 'plateletMmPerUnit'];

/** A constant is required, so blank text is an error. */
function parseConstantText(text: string, name: ConstantName): ParsedField {
  const { value, errorCode } = parseFieldText(text, name);
  return { value, errorCode: value === null ? (errorCode ?? 'outsideLimits') : null };
}

export function DoseConstantsScreen() {
  const { t, formatNumber, formatQuantity } = useLocalizer();
  const dispatch = useAppDispatch();
  const savedConstants = useAppSelector(selectDoseConstants);
  const [typedTexts, setTypedTexts] = useState<Partial<Record<ConstantName, string>>>({});

  const inputs = CONSTANT_NAMES.map((name, index) => {
    const savedText = formatNumber(savedConstants[name]);
    const text = typedTexts[name] ?? savedText;
    return { name, index, text, isUnsaved: text !== savedText, ...parseConstantText(text, name) };
  });
  const invalidInput = inputs.find(({ errorCode }) => errorCode !== null);
  const isEdited = CONSTANT_NAMES.some((name) => savedConstants[name] !== DEFAULT_DOSE_CONSTANTS[name]);

  const commitConstants = (doseConstants: DoseConstants) => {
    setTypedTexts({});
    return dispatch(updateProtocol({ doseConstants }));
  };
  const saveTypedConstants = () => {
    const doseConstants = { ...savedConstants };
    for (const { name, value } of inputs) if (value !== null) doseConstants[name] = value;
    return commitConstants(doseConstants);
  };
  const resetOffer = {
    summary: t('settings.constants.editedSummary'),
    confirmationMessage: t('settings.constants.resetMessage', {
      divisor: formatNumber(DEFAULT_DOSE_CONSTANTS.fibrinogenDivisor),
      platelets: formatQuantity(DEFAULT_DOSE_CONSTANTS.plateletMmPerUnit, 'mm'),
    }),
    onConfirm: () => commitConstants(DEFAULT_DOSE_CONSTANTS),
  };
  const [fibrinogenCard, plateletCard] = inputs.map((input) => (
    <DoseConstantCard
      key={input.name}
      {...input}
      onChangeText={(text) => setTypedTexts({ ...typedTexts, [input.name]: text })}
    />
  ));

  return (
    <ProtocolEditorPage
      title={t('settings.constants.title')}
      hasUnsavedEdits={inputs.some(({ isUnsaved }) => isUnsaved)}
      invalidField={
        invalidInput && { index: invalidInput.index, name: t(`settings.constants.${invalidInput.name}.name`) }
      }
      onSave={saveTypedConstants}
      resetOffer={isEdited ? resetOffer : null}
    >
      <TwoColumns first={fibrinogenCard} second={plateletCard} />
    </ProtocolEditorPage>
  );
}
