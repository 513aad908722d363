import { memo } from 'react';
import { Notice } from '../../../design-system';
import { PARAMS, toFieldKey, type Channel } from '../../../domain/entities/channel';
import { CollapsibleChannelCard, type BadgeProps } from '../../components/CollapsibleChannelCard';
import type { Localizer } from '../../i18n/createLocalizer';
import { useLocalizer } from '../../i18n/useLocalizer';
import { haveEqualInputProps, type LimitInput, type LimitKey } from './limitForm';
import { LimitRow } from './LimitRow';

interface Props {
  channel: Channel;
  inputs: LimitInput[];
  isExpanded: boolean;
  onExpansionChange: (channel: Channel, isExpanded: boolean) => void;
  onChangeText: (limitKey: LimitKey, text: string) => void;
}

function getBadge(inputs: LimitInput[], { t }: Localizer): BadgeProps | null {
  const errorCount = inputs.filter(({ errorCode }) => errorCode !== null).length;
  const editedCount = inputs.filter(({ isEdited }) => isEdited).length;
  if (errorCount > 0) return { tone: 'critical', label: t('common.errorCount', { count: errorCount }) };
  if (editedCount === 0) return null;
  return { tone: 'accent', icon: 'pencil', label: t('settings.ranges.editedCount', { count: editedCount }) };
}

export const ChannelLimitsCard = memo(function ChannelLimitsCard(props: Props) {
  const { channel, inputs, isExpanded, onExpansionChange, onChangeText } = props;
  const localizer = useLocalizer();
  const { t } = localizer;
  return (
    <CollapsibleChannelCard
      isExpanded={isExpanded}
      onExpansionChange={(isNowExpanded) => onExpansionChange(channel, isNowExpanded)}
      channel={channel}
      badge={getBadge(inputs, localizer)}
      headerTestID={`limits-header-${channel}`}
    >
      {inputs.some(({ kind }) => kind === 'trigger') && (
        <Notice
          tone="warning"
          title={t('settings.ranges.triggerTitle')}
          message={t('settings.ranges.triggerWarning')}
        />
      )}
      {PARAMS.map((param) => (
        <LimitRow
          key={param}
          param={param}
          inputs={inputs.filter(({ fieldKey }) => fieldKey === toFieldKey(channel, param))}
          onChangeText={onChangeText}
        />
      ))}
    </CollapsibleChannelCard>
  );
}, haveEqualInputProps);
