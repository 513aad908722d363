import { FIELD_KEYS } from '../entities/channel';
import type { AssessedValue } from './confidence/assessValues';
import { computeConfidence, resolveFields, type ResolvedFields } from './confidence/resolveFields';
import { selectHypothesis } from './confidence/selectHypothesis';
import { rectifyWords, selectUsableBoxes } from './geometry/rectifyWords';
import { createPage } from './layout/createPage';
import { findRowChannels } from './layout/findRowChannels';
import { getParams, groupLabels } from './layout/groupLabels';

import { readLines } from './layout/readLines';
import { readValuesBelowLabels } from './layout/readValuesBelowLabels';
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

function findRefusal({ text, boxes }: Recognition): ScanRefusal | null {
  const wordCount = boxes.length > 0 ? boxes.length : text.trim().split(/\s+/, MAX_WORD_COUNT + 1).length;
  if (wordCount > MAX_WORD_COUNT) return 'tooManyWords';
  return detectOtherAnalyzer(normalizeText([text, ...boxes.map((box) => box.text)].join(' ')));
}

/** Reads the page under each plausible geometry and in both directions, and keeps the most coherent result. */
function readBoxes(boxes: readonly WordBox[]): ResolvedFields {
  const tokenize = createCachedTokenizer();
  const hypotheses = rectifyWords(boxes).flatMap(({ words, support }) => {
    const page = createPage(words, tokenize);
    const layout = groupLabels(page);
    const rowChannels = findRowChannels(page, layout.blocks);
    const orderScore = scoreLabelOrder(page, layout);
    return [readValuesBesideLabels, readValuesBelowLabels].map((readValues) => ({
      fields: resolveFields(readValues(page, layout, rowChannels)),
      support,
      orderScore,
      labelCount: getParams(page.labels).length,
    }));
  });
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
