import { DEFAULT_RANGE_SETS } from '../../src/config/defaultRangeSets';
import {
  DEFAULT_DOSE_CONSTANTS,
  DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM,
} from '../../src/config/defaultSettings';
import { CHANNELS, createChannelResult, type Channel, type Param } from '../../src/domain/entities/channel';
import type { ClinicalContext } from '../../src/domain/entities/evaluation';
import type { Interpretation } from '../../src/domain/entities/interpretation';
import type { RangeSetId } from '../../src/domain/entities/rangeSet';
import { evaluateCase } from '../../src/domain/interpretation/evaluateCase';

export type SampleValues = Partial<Record<Channel, Partial<Record<Param, number>>>>;

export interface SampleCase {
  id: string;
  createdAt: string;
  values: SampleValues;
  label?: string;
  weightKg?: number | null;
  context?: ClinicalContext;
  rangeSetId?: RangeSetId;
  earlierTestIds?: string[];
}

/** A fictional record, evaluated with the bundled defaults. */
export function createSampleRecord(sample: SampleCase): Interpretation {
  const {
    id,
    createdAt,
    values,
    label = '',
    weightKg = 70,
    context = 'other',
    rangeSetId = 'adult',
  } = sample;
  const caseFields = {
    weightKg,
    context,
    channels: CHANNELS.flatMap((channel) =>
      values[channel] ? createChannelResult(channel, values[channel]) : [],
    ),
    rangeSet: DEFAULT_RANGE_SETS[rangeSetId],
    doseConstants: DEFAULT_DOSE_CONSTANTS,
  };
  return {
    id,
    createdAt,
    updatedAt: createdAt,
    label,
    source: 'manual',
    rangeSetId,
    earlierTestIds: sample.earlierTestIds ?? [],
    ...caseFields,
    ...evaluateCase({ ...caseFields, fibrinogenTargetIncreaseMm: DEFAULT_FIBRINOGEN_TARGET_INCREASE_MM }),
  };
}
