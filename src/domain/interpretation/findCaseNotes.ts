import type { CaseInput, CaseNoteKey } from '../entities/evaluation';
import { readMeasurement } from './measurement';
import { reachesProtamineRatio } from './reachesProtamineRatio';

/** The notes that belong to the whole case and not to one finding. */
export function findCaseNotes(
  input: CaseInput,
  { hasHeparinEffect }: { hasHeparinEffect: boolean },
): CaseNoteKey[] {
  const notes: CaseNoteKey[] = [];
  if (input.context === 'trauma' || input.context === 'obstetric') notes.push('tranexamicAcidWithoutDelay');

  if (readMeasurement(input, 'HEPTEM.ct')?.isHigh && !hasHeparinEffect) {
    notes.push(reachesProtamineRatio(input) ? 'heparinPartlyCorrected' : 'heptemHighNotHeparin');
  }

  if (readMeasurement(input, 'FIBTEM.ct')?.isHigh) notes.push('flatFibtem');
  return notes;
}
