import type { CaseInput, CaseNoteKey } from '../entities/evaluation';
import { readMeasurement } from './measurement';
import { reachesProtamineRatio } from './reachesProtamineRatio';

function findHeptemNote(input: CaseInput): CaseNoteKey | null {
  if (!readMeasurement(input, 'HEPTEM.ct')?.isHigh) return null;

  // Without an INTEM CT there is no ratio, so heparin can be neither suggested nor excluded.
  const isPartlyCorrected = reachesProtamineRatio(input);
  if (isPartlyCorrected === null) return null;
  return isPartlyCorrected ? 'heparinPartlyCorrected' : 'heptemHighNotHeparin';
}

/** The notes that belong to the whole case and not to one finding. */
export function findCaseNotes(
  input: CaseInput,
  { hasHeparinEffect }: { hasHeparinEffect: boolean },
): CaseNoteKey[] {
  const notes: CaseNoteKey[] = [];
  if (input.context === 'trauma' || input.context === 'obstetric') notes.push('tranexamicAcidWithoutDelay');

  const heptemNote = findHeptemNote(input);
  if (heptemNote && !hasHeparinEffect) notes.push(heptemNote);

  if (readMeasurement(input, 'FIBTEM.ct')?.isHigh) notes.push('flatFibtem');
  return notes;
}
