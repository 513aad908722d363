import { AppText, Button, Card, TitledGroup } from '../../../design-system';
import { CaseNotices } from '../../components/evaluation/CaseNotices';
import type { EvaluatedCase } from '../../components/evaluation/EvaluatedCase';
import { FindingDetails } from '../../components/evaluation/FindingDetails';
import { FindingDose } from '../../components/evaluation/FindingDose';
import { Headline } from '../../components/evaluation/Headline';
import { RemainingResults } from '../../components/evaluation/RemainingResults';
import { useLocalizer } from '../../i18n/useLocalizer';
import { useAppNavigation } from '../../navigation/routes';

/** What Results would show for the case, without its controls. */
export function PracticeEvaluation({ evaluatedCase }: { evaluatedCase: EvaluatedCase }) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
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
        <Card key={finding.code}>
          <FindingDetails evaluatedCase={evaluatedCase} finding={finding}>
            <FindingDose evaluatedCase={evaluatedCase} code={finding.code} />
          </FindingDetails>
          <Button
            variant="plain"
            size="compact"
            icon="book-outline"
            label={t('results.aboutPattern')}
            onPress={() => navigation.navigate('GuidePattern', { code: finding.code })}
          />
        </Card>
      ))}
      <RemainingResults evaluatedCase={evaluatedCase} Section={Card} />
    </TitledGroup>
  );
}
