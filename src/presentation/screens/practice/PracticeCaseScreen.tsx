import { useState } from 'react';
import { PRACTICE_CASES, type PracticeCase } from '../../../config/practiceCases';
import { AppText, Badge, Button, Card, ReflowGrid, Row } from '../../../design-system';
import { evaluateCase } from '../../../domain/interpretation/evaluateCase';
import { CurveGrid } from '../../components/curve/CurveGrid';
import type { EvaluatedCase } from '../../components/evaluation/EvaluatedCase';
import { ValuesTable } from '../../components/ValuesTable';
import { formatCaseDetails } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';
import { TwoColumns } from '../../layout/TwoColumns';
import type { ScreenProps } from '../../navigation/routes';
import { gradeAnswer, toggleOption, type AnswerOption } from './gradeAnswer';
import { GradeCard } from './GradeCard';
import { PracticeEvaluation } from './PracticeEvaluation';
import { QuestionCard } from './QuestionCard';

function CasePresentation({ practiceCase: { id, input } }: { practiceCase: PracticeCase }) {
  const { t } = useLocalizer();
  return (
    <>
      <Card>
        <Row wrap justify="space-between">
          <AppText role="heading" variant="cardTitle">
            {t(`practice.case.${id}.title`)}
          </AppText>
          <Badge tone="accent" icon="school-outline" label={t('practice.fictional')} />
        </Row>
        <AppText>{t(`practice.case.${id}.story`)}</AppText>
      </Card>
      <Card>
        <CurveGrid source={input} />
        <ValuesTable source={input} />
      </Card>
    </>
  );
}

export function PracticeCaseScreen({ route, navigation }: ScreenProps<'PracticeCase'>) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [selection, setSelection] = useState<AnswerOption[]>([]);
  const [evaluatedCase, setEvaluatedCase] = useState<EvaluatedCase | null>(null);
  const caseIndex = PRACTICE_CASES.findIndex(({ id }) => id === route.params.caseId);
  const practiceCase = PRACTICE_CASES[caseIndex];
  const nextCase = PRACTICE_CASES[caseIndex + 1];
  if (!practiceCase) throw new Error(`caseId "${route.params.caseId}" is not in PRACTICE_CASES.`);
  const { id, input } = practiceCase;

  function resetAnswer() {
    setSelection([]);
    setEvaluatedCase(null);
  }

  const footer = evaluatedCase ? (
    <ReflowGrid maxColumnCount={2} minCellWidth={130}>
      <Button variant="tonal" label={t('common.retry')} onPress={resetAnswer} />
      {nextCase ? (
        <Button
          label={t('practice.next')}
          onPress={() => navigation.replace('PracticeCase', { caseId: nextCase.id })}
        />
      ) : (
        <Button label={t('practice.finish')} onPress={() => navigation.popTo('PracticeList')} />
      )}
    </ReflowGrid>
  ) : (
    <Button
      label={t('practice.check')}
      isDisabled={selection.length === 0}
      onPress={() => setEvaluatedCase({ ...input, ...evaluateCase(input) })}
    />
  );

  return (
    <StackPage
      title={t('practice.position', { number: caseIndex + 1, caseCount: PRACTICE_CASES.length })}
      subtitle={formatCaseDetails(input, localizer)}
      width="wide"
      footer={footer}
    >
      <TwoColumns
        first={<CasePresentation practiceCase={practiceCase} />}
        second={
          evaluatedCase ? (
            <>
              <GradeCard
                grade={gradeAnswer(selection, evaluatedCase)}
                explanation={t(`practice.case.${id}.explanation`)}
              />
              <PracticeEvaluation evaluatedCase={evaluatedCase} />
            </>
          ) : (
            <QuestionCard
              selection={selection}
              onToggle={(option) => setSelection(toggleOption(selection, option))}
            />
          )
        }
      />
    </StackPage>
  );
}
