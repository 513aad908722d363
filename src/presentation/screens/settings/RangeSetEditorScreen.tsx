import { useCallback, useState } from 'react';
import { DEFAULT_RANGE_SETS } from '../../../config/defaultRangeSets';
import { AppText, MAX_WIDTH, SPACE } from '../../../design-system';
import { CHANNELS, splitFieldKey, type Channel } from '../../../domain/entities/channel';
import type { RangeSet } from '../../../domain/entities/rangeSet';
import { countChangedLimits } from '../../../domain/protocol/countChangedLimits';
import { formatRangeSetPhrase } from '../../format/caseText';
import { formatFieldName } from '../../format/fieldText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { TwoColumns } from '../../layout/TwoColumns';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveRangeSet } from '../../store/protocolThunks';
import { selectRangeSet } from '../../store/settingsSlice';
import { ChannelLimitsCard } from './ChannelLimitsCard';
import {
  applyLimitInputs,
  buildLimitInputs,
  type LimitInput,
  type LimitKey,
  type TypedLimitTexts,
} from './limitForm';
import { ProtocolEditorPage } from './ProtocolEditorPage';

/** On a tablet, EXTEM and FIBTEM are open at first and each gets a column, as on New. */
const COLUMN_CHANNELS = [CHANNELS.slice(0, 2), CHANNELS.slice(2)] as const;

function getChannel({ fieldKey }: LimitInput): Channel {
  return splitFieldKey(fieldKey).channel;
}

export function RangeSetEditorScreen({ route }: ScreenProps<'RangeSetEditor'>) {
  const { rangeSetId } = route.params;
  const localizer = useLocalizer();
  const { t } = localizer;
  const dispatch = useAppDispatch();
  const rangeSet = useAppSelector((state) => selectRangeSet(state, rangeSetId));
  const [typedTexts, setTypedTexts] = useState<TypedLimitTexts>({});
  const [expansionByChannel, setExpansionByChannel] = useState<Partial<Record<Channel, boolean>>>({
    EXTEM: true,
    FIBTEM: true,
  });

  const inputs = buildLimitInputs(rangeSet, typedTexts, localizer.formatNumber);
  const invalidInput = inputs.find(({ errorCode }) => errorCode !== null);
  const editedCount = countChangedLimits(rangeSet, DEFAULT_RANGE_SETS[rangeSetId]);

  const setLimitText = useCallback(
    (limitKey: LimitKey, text: string) => setTypedTexts((texts) => ({ ...texts, [limitKey]: text })),
    [],
  );
  const setExpansion = useCallback(
    (channel: Channel, isExpanded: boolean) =>
      setExpansionByChannel((expansions) => ({ ...expansions, [channel]: isExpanded })),
    [],
  );
  const commitRangeSet = (newRangeSet: RangeSet) => {
    setTypedTexts({});
    return dispatch(saveRangeSet(newRangeSet));
  };
  const renderChannel = (channel: Channel) => (
    <ChannelLimitsCard
      key={channel}
      channel={channel}
      inputs={inputs.filter((input) => getChannel(input) === channel)}
      isExpanded={expansionByChannel[channel] ?? false}
      onExpansionChange={setExpansion}
      onChangeText={setLimitText}
    />
  );

  return (
    <ProtocolEditorPage
      title={formatRangeSetPhrase(rangeSet, localizer)}
      hasUnsavedEdits={inputs.some(({ isUnsaved }) => isUnsaved)}
      invalidField={
        invalidInput && {
          index: invalidInput.index,
          name: formatFieldName(invalidInput.fieldKey),
          reveal: () => setExpansion(getChannel(invalidInput), true),
        }
      }
      onSave={() => commitRangeSet(applyLimitInputs(rangeSet, inputs))}
      resetOffer={
        editedCount === 0
          ? null
          : {
              summary: t('settings.ranges.editedSummary', { count: editedCount }),
              confirmationMessage: t('settings.ranges.resetMessage'),
              onConfirm: () => commitRangeSet(DEFAULT_RANGE_SETS[rangeSetId]),
            }
      }
    >
      <AppText
        variant="detail"
        color="headerSecondary"
        style={{ maxWidth: MAX_WIDTH.readable, paddingHorizontal: SPACE.xs }}
      >
        {t(`clinical.rangeSetNote.${rangeSetId}`)} {t('settings.ranges.help')}
      </AppText>
      <TwoColumns
        first={COLUMN_CHANNELS[0].map(renderChannel)}
        second={COLUMN_CHANNELS[1].map(renderChannel)}
      />
    </ProtocolEditorPage>
  );
}
