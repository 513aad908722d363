import type { Evaluation } from '../../../domain/entities/evaluation';
import type { Interpretation } from '../../../domain/entities/interpretation';

/** An evaluation with the inputs that its texts quote. A record and a practice case both fit. */
export type EvaluatedCase = Evaluation &
  Pick<Interpretation, 'weightKg' | 'channels' | 'rangeSet' | 'doseConstants'>;
