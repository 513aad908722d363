import { StyleSheet } from 'react-native';
import { Badge, Card, Column, Icon, Notice, Row, SPACE, Touchable } from '../../../design-system';
import { PARAMS, toFieldKey, type Channel } from '../../../domain/entities/channel';
import { ChannelTitle } from '../../components/ChannelTitle';
import { useLocalizer } from '../../i18n/useLocalizer';
import type { LimitInput, LimitKey } from './limitForm';
import { LimitRow } from './LimitRow';

interface Props {
  channel: Channel;
  inputs: LimitInput[];
  isExpanded: boolean;
  onExpansionChange: (isExpanded: boolean) => void;
  onChangeText: (limitKey: LimitKey, text: string) => void;
}

function StatusBadge({ inputs }: { inputs: LimitInput[] }) {
  const { t } = useLocalizer();
  const errorCount = inputs.filter(({ errorCode }) => errorCode !== null).length;
  const editedCount = inputs.filter(({ isEdited }) => isEdited).length;
  if (errorCount > 0) {
    return (
      <Badge
        tone="critical"
        icon="alert-circle"
        label={t('settings.ranges.errorCount', { count: errorCount })}
      />
    );
  }
  if (editedCount === 0) return null;
  return (
    <Badge tone="accent" icon="pencil" label={t('settings.ranges.editedCount', { count: editedCount })} />
  );
}

export function ChannelLimitsCard({ channel, inputs, isExpanded, onExpansionChange, onChangeText }: Props) {
  const { t } = useLocalizer();
  return (
    <Card style={[styles.card, isExpanded && styles.expandedCard]}>
      <Touchable
        testID={`limits-header-${channel}`}
        aria-expanded={isExpanded}
        onPress={() => onExpansionChange(!isExpanded)}
        style={styles.header}
      >
        <Row fill wrap justify="space-between">
          <ChannelTitle channel={channel} detail={t(`clinical.channel.${channel}`)} />
          <StatusBadge inputs={inputs} />
        </Row>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
      </Touchable>
      {isExpanded && (
        <Column gap="sm">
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
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md },
  expandedCard: { paddingBottom: SPACE.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
