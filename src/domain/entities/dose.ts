export interface DoseConstants {
  fibrinogenDivisor: number;
  plateletMmPerUnit: number;
}

// Stored in records: add keys, never rename or remove one.
export const DOSE_NOTE_KEYS = [
  'fibrinogenNeedsWeight',
  'fibrinogenAboveUsualFirstDose',
  'plateletsNeedWeight',
  'plateletsAboveFirstDose',
  'plateletVolumeCapped',
] as const;
export type DoseNoteKey = (typeof DOSE_NOTE_KEYS)[number];

/** Each product's fields are `null` without that product's finding. */
export interface DoseResult {
  fibrinogenTargetIncreaseMm: number;
  fibrinogenGrams: number | null;
  /** Set only for a child dose, which is displayed in mg and mg/kg. */
  fibrinogenMilligramsPerKg: number | null;
  /** Set only for an adult dose. */
  cryoprecipitateUnits: number | null;
  /** FIBTEM A5 plus the target increase; `null` without a FIBTEM A5. */
  expectedFibtemA5Mm: number | null;
  /** Adult pooled or apheresis doses. */
  plateletUnits: number | null;
  /** Set instead of `plateletUnits` for a child dose. */
  plateletMilliliters: number | null;
  notes: DoseNoteKey[];
}
