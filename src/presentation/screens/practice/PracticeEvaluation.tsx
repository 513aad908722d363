import { AppText, Card, TitledGroup } from '../../../design-system';
import { CaseNotices } from '../../components/evaluation/CaseNotices';
import type { EvaluatedCase } from '../../components/evaluation/EvaluatedCase';
import { FindingCard } from '../../components/evaluation/FindingCard';
import { FindingDose } from '../../components/evaluation/FindingDose';
import { Headline } from '../../components/evaluation/Headline';
import { RemainingResults } from '../../components/evaluation/RemainingResults';
import { useLocalizer } from '../../i18n/useLocalizer';

/** What Results would show for the case, without its controls. */
export function PracticeEvaluation({ evaluatedCase }: { evaluatedCase: EvaluatedCase }) {
  const { t } = useLocalizer();
  return (
    <TitledGroup title={t('practice.evaluation')} caption={t('common.disclaimer.footer')}>
      <Card>
        <Headline evaluation={evaluatedCase} />
        {evaluatedCase.findings.length > 0 && (
          <AppText variant="detail" color="secondary">
            {t('clinical.treatOnlyIfBleeding')}
          </AppText>
        )}
        <CaseNotices evaluatedCase={evaluatedCase} />
      </Card>
      {evaluatedCase.findings.map((finding) => (
        <FindingCard key={finding.code} evaluatedCase={evaluatedCase} finding={finding}>
          <FindingDose evaluatedCase={evaluatedCase} code={finding.code} />
        </FindingCard>
      ))}
      <RemainingResults evaluatedCase={evaluatedCase} Section={Card} />
    </TitledGroup>
  );
}
