import { AppText, Icon, Row } from '../../../design-system';
import type { Evaluation } from '../../../domain/entities/evaluation';
import { formatHeadline } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';

/** The conclusion. Amber when values are out of range and no finding explains them. */
export function Headline({ evaluation }: { evaluation: Evaluation }) {
  const localizer = useLocalizer();
  const isUnexplained = evaluation.findings.length === 0 && evaluation.otherOutOfRangeFields.length > 0;
  return (
    <Row align="flex-start">
      {isUnexplained && <Icon name="warning" size={24} color="warning" />}
      <AppText role="heading" variant="heading" color={isUnexplained ? 'warning' : 'text'}>
        {formatHeadline(evaluation, localizer)}
      </AppText>
    </Row>
  );
}
