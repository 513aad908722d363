import { Badge, Row } from '../../design-system';
import type { Evaluation } from '../../domain/entities/evaluation';
import { SEVERITY_TONES } from '../format/caseText';
import { useLocalizer } from '../i18n/useLocalizer';

/** An evaluation in a few words. A marked finding also has an icon, so color is not its only sign. */
export function FindingBadges({ evaluation }: { evaluation: Evaluation }) {
  const { t } = useLocalizer();
  const { findings, otherOutOfRangeFields } = evaluation;
  const outOfRangeCount = otherOutOfRangeFields.length;
  return (
    <Row wrap gap="xs">
      {findings.map(({ code, severity }) => (
        <Badge
          key={code}
          tone={SEVERITY_TONES[severity]}
          icon={severity === 'marked' ? 'alert-circle' : undefined}
          label={t(`clinical.findingShort.${code}`)}
        />
      ))}
      {findings.length === 0 && outOfRangeCount === 0 && (
        <Badge tone="positive" label={t('clinical.noPatternShort')} />
      )}
      {findings.length === 0 && outOfRangeCount > 0 && (
        <Badge
          tone="warning"
          label={`${t('clinical.noPatternShort')} · ${t('clinical.outOfRangeCount', { count: outOfRangeCount })}`}
        />
      )}
    </Row>
  );
}
