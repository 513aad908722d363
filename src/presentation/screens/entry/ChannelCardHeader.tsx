import { StyleSheet } from 'react-native';
import { Badge, Icon, Row, SPACE, Touchable } from '../../../design-system';
import type { CurveExtent } from '../../../domain/curve/curvePath';
import { hasAnyValue, PARAMS, type ChannelResult } from '../../../domain/entities/channel';
import { isOutsideLimits, type ChannelLimits } from '../../../domain/entities/rangeSet';
import { ChannelTitle } from '../../components/ChannelTitle';
import { CurveThumbnail } from '../../components/curve/CurveThumbnail';
import type { Localizer } from '../../i18n/createLocalizer';
import { useLocalizer } from '../../i18n/useLocalizer';
import { channelExpansionChanged } from '../../store/entrySlice';
import { useAppDispatch } from '../../store/hooks';

interface Props {
  result: ChannelResult;
  limits: ChannelLimits;
  extent: CurveExtent;
  errorCount: number;
  isExpanded: boolean;
}

function getBadge(errorCount: number, outOfRangeCount: number, { t }: Localizer) {
  if (errorCount > 0)
    return { tone: 'critical', label: t('entry.errorCount', { count: errorCount }) } as const;
  if (outOfRangeCount === 0) return null;
  return { tone: 'warning', label: t('clinical.outOfRangeCount', { count: outOfRangeCount }) } as const;
}

export function ChannelCardHeader({ result, limits, extent, errorCount, isExpanded }: Props) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const dispatch = useAppDispatch();
  const { channel } = result;
  const outOfRangeCount = PARAMS.filter((param) => isOutsideLimits(result[param], limits[param])).length;
  const hasThumbnail = !isExpanded && hasAnyValue(result);
  const detail = t(`clinical.channel.${channel}`);
  const badge = getBadge(errorCount, outOfRangeCount, localizer);
  const summary = (
    <Row wrap style={styles.summary}>
      {hasThumbnail && (
        <CurveThumbnail result={result} limits={limits} extent={extent} width={56} height={34} />
      )}
      {badge && <Badge {...badge} />}
    </Row>
  );

  return (
    <Touchable
      aria-label={[channel, detail, badge?.label].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      testID={`channel-header-${channel}`}
      onPress={() => dispatch(channelExpansionChanged({ channel, isExpanded: !isExpanded }))}
      style={styles.header}
    >
      <ChannelTitle channel={channel} detail={hasThumbnail ? undefined : detail} accessory={summary} />
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  summary: { flexShrink: 1 },
});
