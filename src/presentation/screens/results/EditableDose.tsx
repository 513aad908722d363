import { Button, useAnnouncement } from '../../../design-system';
import { getFibrinogenGoal } from '../../../domain/dosing/getFibrinogenGoal';
import { getFieldValue } from '../../../domain/entities/channel';
import { FINDING_CODES, type FindingCode } from '../../../domain/entities/finding';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { DosePanel } from '../../components/DosePanel';
import { TargetStepper } from '../../components/TargetStepper';
import { describeFindingDose, hasCalculatedDose } from '../../format/doseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { doseInputsChanged } from '../../store/entrySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { WeightEntry } from './WeightEntry';

interface Props {
  interpretation: Interpretation;
  code: FindingCode;
}

/** A finding's dose, with the controls that change the form's weight and fibrinogen target. */
export function EditableDose({ interpretation, code }: Props) {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const dispatch = useAppDispatch();
  // The adult platelet dose that stands without a weight must not stand beside a child's weight being typed.
  const isWeightPending = useAppSelector((state) => state.entry.pendingWeightText.trim() !== '');
  const dose = isWeightPending ? null : describeFindingDose(interpretation, code, localizer);
  useAnnouncement(dose && `${t(`clinical.findingShort.${code}`)}, ${dose.amount} ${dose.unit}`);
  if (!hasCalculatedDose(code)) return null;

  const { channels, rangeSet, weightKg, doses } = interpretation;
  const hasTarget = code === 'FIBRINOGEN_DEFICIT' && dose !== null;
  const goal = hasTarget ? getFibrinogenGoal(getFieldValue(channels, 'FIBTEM.a5'), rangeSet.id) : null;
  const setTarget = (fibrinogenTargetIncreaseMm: number) =>
    dispatch(doseInputsChanged({ fibrinogenTargetIncreaseMm }));

  return (
    <DosePanel
      dose={dose}
      missingDoseText={t('dose.enterWeight')}
      control={
        hasTarget && (
          <TargetStepper targetIncreaseMm={doses.fibrinogenTargetIncreaseMm} onChange={setTarget} />
        )
      }
    >
      {weightKg === null && <WeightEntry index={FINDING_CODES.indexOf(code)} />}
      {goal && goal.increaseMm !== doses.fibrinogenTargetIncreaseMm && (
        <Button
          variant="raised"
          size="compact"
          icon="locate-outline"
          label={t('dose.reachGoal', {
            goal: formatQuantity(goal.goalMm, 'mm'),
            increase: formatQuantity(goal.increaseMm, 'mm'),
          })}
          onPress={() => setTarget(goal.increaseMm)}
        />
      )}
    </DosePanel>
  );
}
