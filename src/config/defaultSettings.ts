import type { DoseConstants } from '../domain/entities/dose';
import type { LocalProtocol, Preferences } from '../domain/entities/settings';

/** Increment when the disclaimer's meaning changes; the app then shows it again. */
export const DISCLAIMER_VERSION = 1;

export const DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM = 10;

export const DEFAULT_DOSE_CONSTANTS: DoseConstants = { fibrinogenDivisor: 140, plateletMmPerUnit: 8 };

export const DEFAULT_PROTOCOL: LocalProtocol = { editedRangeSets: {}, doseConstants: DEFAULT_DOSE_CONSTANTS };

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  theme: 'system',
  disclaimerAcceptedVersion: 0,
  activeRangeSetId: 'adult',
};
