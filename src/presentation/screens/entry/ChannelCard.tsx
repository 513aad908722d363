import { memo, useCallback, useContext, useRef } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText, Column, ReflowGrid } from '../../../design-system';
import { buildClotCurve } from '../../../domain/curve/buildClotCurve';
import {
  getChannelResult,
  hasAnyValue,
  PARAMS,
  toFieldKey,
  type Channel,
  type ChannelResult,
} from '../../../domain/entities/channel';
import { isOutsideLimits } from '../../../domain/entities/rangeSet';
import { INPUT_LIMITS, parseFieldText } from '../../../domain/entry/parseFieldText';
import { CHANNEL_COLORS } from '../../components/channelColors';
import { CollapsibleChannelCard, type BadgeProps } from '../../components/CollapsibleChannelCard';
import { ClotCurveChart } from '../../components/curve/ClotCurveChart';
import { CurveLegend } from '../../components/curve/CurveLegend';
import { CurveThumbnail } from '../../components/curve/CurveThumbnail';
import { FieldError } from '../../components/keypad/FieldError';
import { formatFieldError, formatParamName } from '../../format/fieldText';
import type { Localizer } from '../../i18n/createLocalizer';
import { useLocalizer } from '../../i18n/useLocalizer';
import { PageScrollerContext, type ViewHandle } from '../../layout/PageScrollView';
import type { RootState } from '../../store/createAppStore';
import {
  selectEntryCurveExtent,
  selectEntryRangeSet,
  selectForm,
  selectParsedForm,
} from '../../store/entrySelectors';
import { channelExpansionChanged } from '../../store/entrySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ValueField } from './ValueField';

interface Props {
  channel: Channel;
  /** This channel in the previous test of the case. */
  previousResult?: ChannelResult;
}

function selectErrorMessages(state: RootState, channel: Channel, localizer: Localizer): string[] {
  return PARAMS.flatMap((param) => {
    const { errorCode } = parseFieldText(
      selectForm(state).fieldTexts[toFieldKey(channel, param)] ?? '',
      param,
    );
    return errorCode ? `${formatParamName(param)} – ${formatFieldError(errorCode, param, localizer)}` : [];
  });
}

function getBadge(errorCount: number, outOfRangeCount: number, { t }: Localizer): BadgeProps | null {
  if (errorCount > 0) return { tone: 'critical', label: t('common.errorCount', { count: errorCount }) };
  if (outOfRangeCount === 0) return null;
  return { tone: 'warning', label: t('clinical.outOfRangeCount', { count: outOfRangeCount }) };
}

/** Subscribes to its own channel only, so that a keystroke in another channel does not render it. */
export const ChannelCard = memo(function ChannelCard({ channel, previousResult }: Props) {
  const localizer = useLocalizer();
  const result = useAppSelector(
    (state) => getChannelResult(selectParsedForm(state).channels, channel),
    shallowEqual,
  );
  const errorMessages = useAppSelector(
    (state) => selectErrorMessages(state, channel, localizer),
    shallowEqual,
  );
  const extent = useAppSelector(selectEntryCurveExtent, shallowEqual);
  const limits = useAppSelector((state) => selectEntryRangeSet(state).limits[channel]);
  const isExpanded = useAppSelector((state) => state.entry.expandedChannels.includes(channel));

  const outOfRangeCount = PARAMS.filter((param) => isOutsideLimits(result[param], limits[param])).length;

  const dispatch = useAppDispatch();
  const scroller = useContext(PageScrollerContext);
  const chartRef = useRef<ViewHandle>(null);
  const revealChart = useCallback(() => scroller?.revealTop(chartRef.current), [scroller]);

  return (
    <CollapsibleChannelCard
      channel={channel}
      badge={getBadge(errorMessages.length, outOfRangeCount, localizer)}
      thumbnail={
        hasAnyValue(result) && (
          <CurveThumbnail result={result} limits={limits} extent={extent} width={56} height={34} />
        )
      }
      isExpanded={isExpanded}
      onExpansionChange={(isNowExpanded) =>
        dispatch(channelExpansionChanged({ channel, isExpanded: isNowExpanded }))
      }
      headerTestID={`channel-header-${channel}`}
    >
      <View ref={chartRef} collapsable={false}>
        <ClotCurveChart result={result} limits={limits} extent={extent} previousResult={previousResult} />
      </View>
      <ReflowGrid maxColumnCount={3} minCellWidth={76}>
        {PARAMS.map((param) => (
          <ValueField
            key={param}
            fieldKey={toFieldKey(channel, param)}
            limits={limits[param]}
            previousValue={previousResult?.[param] ?? null}
            onFocus={revealChart}
          />
        ))}
      </ReflowGrid>
      {/* Whatever grows while typing sits under the fields, so that they do not move. */}
      {errorMessages.map((message) => (
        <FieldError key={message} message={message} />
      ))}
      <Column gap="xxs">
        <CurveLegend
          missingParams={buildClotCurve(result, limits)?.missingParams}
          curveColor={CHANNEL_COLORS[channel]}
          hasPreviousCurve={previousResult !== undefined}
        />
        <AppText variant="caption" color="secondary">
          {localizer.t('clinical.flatTraceHelp', { max: INPUT_LIMITS.ct.max })}
        </AppText>
      </Column>
    </CollapsibleChannelCard>
  );
});
