import { isPatternStep, type StepId } from '../../../../domain/algorithm/algorithmStep';
import type { FindingCode } from '../../../../domain/entities/finding';
import { Sheet } from '../../../components/Sheet';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { useAppNavigation } from '../../../navigation/routes';
import type { AlgorithmSubject } from '../describeSteps';
import { GeneralDetails } from './GeneralDetails';
import { PatternDetails } from './PatternDetails';

interface Props extends AlgorithmSubject {
  id: StepId;
  onClose: () => void;
}

export function StepSheet({ id, onClose, ...subject }: Props) {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();

  function openGuide(code: FindingCode) {
    onClose();
    navigation.navigate('GuidePattern', { code, rangeSetId: subject.rangeSet.id });
  }

  return isPatternStep(id) ? (
    <Sheet title={t(`clinical.finding.${id}`)} onClose={onClose}>
      <PatternDetails {...subject} code={id} onOpenGuide={() => openGuide(id)} />
    </Sheet>
  ) : (
    <Sheet title={t(`algorithm.step.${id}`)} onClose={onClose}>
      <GeneralDetails id={id} evaluatedCase={subject.evaluatedCase} />
    </Sheet>
  );
}
