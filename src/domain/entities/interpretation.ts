import type { ChannelResult } from './channel';
import type { DoseConstants } from './dose';
import type { ClinicalContext, Evaluation } from './evaluation';
import type { RangeSet, RangeSetId } from './rangeSet';

export const MAX_LABEL_LENGTH = 60;

export const ENTRY_SOURCES = ['manual', 'scan'] as const;
export type EntrySource = (typeof ENTRY_SOURCES)[number];

/** One test with its whole evaluation and the settings that produced it, so reopening never evaluates again. */
export interface Interpretation extends Evaluation {
  /** UUID. */
  id: string;
  /** ISO 8601, UTC. Never changes after the first save. */
  createdAt: string;
  updatedAt: string;
  label: string;
  weightKg: number | null;
  context: ClinicalContext;
  /** Only the channels that have a value, in `CHANNELS` order. */
  channels: ChannelResult[];
  source: EntrySource;
  rangeSetId: RangeSetId;
  rangeSet: RangeSet;
  doseConstants: DoseConstants;
  /** The ids of the tests that this one repeats, oldest first. Any of them may have been deleted. */
  earlierTestIds: string[];
}

/** All tests of one patient share the id of their first test. */
export function getCaseId(interpretation: Interpretation): string {
  return interpretation.earlierTestIds[0] ?? interpretation.id;
}
