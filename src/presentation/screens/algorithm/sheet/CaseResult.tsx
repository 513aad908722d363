import {
  AppText,
  Badge,
  Column,
  createThemedStyles,
  Notice,
  RADIUS,
  Row,
  SPACE,
} from '../../../../design-system';
import { getPatternResult } from '../../../../domain/algorithm/getPatternResult';
import { listPatternCaseNotes } from '../../../../domain/algorithm/listPatternCaseNotes';
import { listRuleFields } from '../../../../domain/algorithm/ruleFields';
import type { FindingCode } from '../../../../domain/entities/finding';
import type { EvaluatedCase } from '../../../components/evaluation/EvaluatedCase';
import { ReadingChips } from '../../../components/ReadingChips';
import { listAdvice, SEVERITY_TONES } from '../../../format/caseText';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { StatusLabel } from '../StatusLabel';
import { SheetSection } from './SheetSection';

/** What the case shows for the pattern `code`, in the words of Results. */
export function CaseResult({ code, evaluatedCase }: { code: FindingCode; evaluatedCase: EvaluatedCase }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const styles = useStyles();
  const result = getPatternResult(evaluatedCase, code);
  const finding = 'finding' in result ? result.finding : null;
  const fieldKeys = finding?.evidence ?? listRuleFields(evaluatedCase.channels, code);

  return (
    <Column gap="sm" style={styles.panel}>
      <SheetSection title={t('algorithm.sheet.thisTest')}>
        <Row wrap justify="space-between">
          <StatusLabel status={result.status} variant="bodyStrong" />
          {finding && (
            <Badge
              tone={SEVERITY_TONES[finding.severity]}
              label={t(`clinical.severity.${finding.severity}`)}
            />
          )}
        </Row>
      </SheetSection>
      {fieldKeys.length > 0 && <ReadingChips source={evaluatedCase} fieldKeys={fieldKeys} />}
      {finding && listAdvice(finding, localizer).map((advice) => <AppText key={advice}>{advice}</AppText>)}
      {result.status === 'notAssessable' && (
        <AppText>{t(`clinical.reason.${result.pattern.reasonKey}`)}</AppText>
      )}
      {listPatternCaseNotes(evaluatedCase, code).map((noteKey) => (
        <Notice key={noteKey} tone="accent" message={t(`clinical.caseNote.${noteKey}`)} />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { padding: SPACE.md, borderWidth: 1, borderColor: colors.border, borderRadius: RADIUS.field },
}));
