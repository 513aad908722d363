import { FIELD_KEYS } from '../entities/channel';
import type { AssessedValue } from './confidence/assessValues';
import { computeConfidence, resolveFields, type ResolvedFields } from './confidence/resolveFields';
import { getLikelihood, selectHypothesis } from './confidence/selectHypothesis';
import { rectifyWords, selectUsableBoxes } from './geometry/rectifyWords';
import { createPage } from './layout/createPage';
import { isProtocol } from './layout/detectReferencePage';
import { findRowChannels } from './layout/findRowChannels';
import { getParams, groupLabels, type LabelLayout } from './layout/groupLabels';
import type { Page } from './layout/page';
import type { Reading } from './layout/reading';
import { readLines } from './layout/readLines';
import { readSentences } from './layout/readSentences';
import { readStackedValues } from './layout/readStackedValues';
import { readValuesBesideLabels } from './layout/readValuesBesideLabels';
import { scoreLabelOrder } from './layout/scoreLabelOrder';
import {
  getConfidenceLevel,
  SCAN_REASONS,
  type Recognition,
  type ScanRefusal,
  type ScanResult,
  type ScanRow,
  type WordBox,
} from './scanTypes';
import { detectOtherAnalyzer } from './text/detectOtherAnalyzer';
import { createCachedTokenizer, normalizeText } from './text/tokenizeText';

export const MAX_WORD_COUNT = 5000;
// Relative to the most likely geometry. Reading a less likely one costs time and finds only chance alignments.
const MIN_LIKELIHOOD_RATIO = 0.5;

function findRefusal({ text, boxes }: Recognition): ScanRefusal | null {
  const wordCount = boxes.length > 0 ? boxes.length : text.trim().split(/\s+/, MAX_WORD_COUNT + 1).length;
  if (wordCount > MAX_WORD_COUNT) return 'tooManyWords';
  return detectOtherAnalyzer(normalizeText([text, ...boxes.map((box) => box.text)].join(' ')));
}

/** The alternative readings of one rectified page. */
function readPage(page: Page, layout: LabelLayout): Reading[][] {
  const sentenceReadings = readSentences(page);
  if (sentenceReadings) return [sentenceReadings];
  const rowChannels = findRowChannels(page, layout.blocks);
  return [readValuesBesideLabels(page, layout, rowChannels), readStackedValues(page, layout, rowChannels)];
}

/** Reads the page under each plausible geometry, and keeps the most coherent result. */
function readBoxes(boxes: readonly WordBox[]): ResolvedFields {
  const tokenize = createCachedTokenizer();
  const geometries = rectifyWords(boxes).map(({ words, support }) => {
    const page = createPage(words, tokenize);
    const layout = groupLabels(page);
    return { page, layout, support, orderScore: scoreLabelOrder(page, layout) };
  });
  if (geometries.some(({ page }) => isProtocol(page))) return new Map();
  const maxLikelihood = Math.max(...geometries.map(getLikelihood));
  const hypotheses = geometries
    .filter((geometry) => getLikelihood(geometry) >= MIN_LIKELIHOOD_RATIO * maxLikelihood)
    .flatMap(({ page, layout, support, orderScore }) =>
      readPage(page, layout).map((readings) => ({
        fields: resolveFields(readings),
        support,
        orderScore,
        labelCount: getParams(page.labels).length,
      })),
    );
  return selectHypothesis(hypotheses);
}

function createRow({ channel, param, value, box, doubts }: AssessedValue): ScanRow {
  const confidence = computeConfidence(doubts);
  const reasons = SCAN_REASONS.filter((reason) => doubts.some((doubt) => doubt.reason === reason));
  return {
    channel,
    param,
    value,
    confidence,
    include: getConfidenceLevel(confidence) !== 'unsure',
    reasons,
    box,
  };
}

/** Extracts ROTEM values from recognized text. docs/scanner.md describes the method. */
export function parseRecognizedText(recognition: Recognition): ScanResult {
  const refusal = findRefusal(recognition);
  if (refusal) return { rows: [], fieldsWithoutValue: [], refusal };

  const boxes = selectUsableBoxes(recognition.boxes);
  const fields = boxes.length > 0 ? readBoxes(boxes) : resolveFields(readLines(recognition.text));
  return {
    rows: FIELD_KEYS.flatMap((fieldKey) => fields.get(fieldKey) ?? []).map(createRow),
    fieldsWithoutValue: FIELD_KEYS.filter((fieldKey) => fields.get(fieldKey) === null),
    refusal: null,
  };
}
