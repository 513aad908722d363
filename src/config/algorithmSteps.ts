import { FINDING_CODES } from '../domain/entities/finding';
import type { AlgorithmStep } from '../domain/algorithm/algorithmStep';

/** The flowchart from top to bottom. The patterns follow the treatment order of the findings. */
export const ALGORITHM_STEPS: AlgorithmStep[] = [
  { id: 'bleeding', branch: { answer: 'no', rejoins: false } },
  { id: 'preconditions', branch: null },
  ...FINDING_CODES.map((id): AlgorithmStep => ({ id, branch: { answer: 'yes', rejoins: true } })),
  { id: 'anyFinding', branch: { answer: 'no', rejoins: false } },
  { id: 'repeatTest', branch: null },
];

/** Lower bounds for effective clotting, from Görlinger et al., Korean J Anesthesiol 2019;72(4). */
export const PRECONDITION_LIMITS = {
  temperatureCelsius: 35,
  ph: 7.3,
  ionizedCalciumMmolPerLiter: 1,
  hemoglobinGramsPerDeciliter: 7,
};
