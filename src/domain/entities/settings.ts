import type { DoseConstants } from './dose';
import type { RangeSet, RangeSetId } from './rangeSet';

export const LANGUAGES = ['es', 'en', 'fr'] as const;
export type LanguageCode = (typeof LANGUAGES)[number];

export const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;
export const THEME_OPTIONS = ['system', 'light', 'dark'] as const;

export interface Preferences {
  language: (typeof LANGUAGE_OPTIONS)[number];
  theme: (typeof THEME_OPTIONS)[number];
  /** 0 until a disclaimer is accepted. */
  disclaimerAcceptedVersion: number;
  activeRangeSetId: RangeSetId;
}

/** The hospital's changes to the bundled clinical defaults. */
export interface LocalProtocol {
  /** A set that is absent here uses its bundled limits. */
  editedRangeSets: Partial<Record<RangeSetId, RangeSet>>;
  doseConstants: DoseConstants;
}
