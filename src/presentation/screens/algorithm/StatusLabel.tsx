import { StyleSheet } from 'react-native';
import { AppText, Row, type TextVariant } from '../../../design-system';
import type { PatternStatus } from '../../../domain/algorithm/getPatternResult';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StatusIcon } from './chart/StatusMark';

/** A pattern's status in words, after the mark that the chart uses for it. */
export function StatusLabel({ status, variant }: { status: PatternStatus; variant: TextVariant }) {
  const { t } = useLocalizer();
  return (
    <Row gap="xs" style={styles.label}>
      <StatusIcon status={status} />
      <AppText variant={variant}>{t(`algorithm.status.${status}`)}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
