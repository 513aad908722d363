import type { Score } from './scoreSamples';

interface ScoreTarget {
  minRecall: number;
  minIncludedRecall: number;
  maxIncludedErrorRate: number;
}

const PHONE_ENGINE_TARGET = { minRecall: 0.97, minIncludedRecall: 0.9, maxIncludedErrorRate: 0.002 };

const TARGETS_BY_ENGINE: Record<string, ScoreTarget> = {
  ppocr: PHONE_ENGINE_TARGET,
  generated: PHONE_ENGINE_TARGET,
  tesseract: { minRecall: 0, minIncludedRecall: 0, maxIncludedErrorRate: 0.02 },
};

/** One message for each figure of `score` that misses the target of `engine`. */
export function findMissedTargets(engine: string, score: Score): string[] {
  const { minRecall, minIncludedRecall, maxIncludedErrorRate } = TARGETS_BY_ENGINE[engine];
  const { recall, includedRecall, includedErrorRate } = score;
  return [
    recall < minRecall && `recall ${recall} is below ${minRecall}`,
    includedRecall < minIncludedRecall && `includedRecall ${includedRecall} is below ${minIncludedRecall}`,
    includedErrorRate > maxIncludedErrorRate &&
      `includedErrorRate ${includedErrorRate} is above ${maxIncludedErrorRate}`,
  ].filter((message) => message !== false);
}
