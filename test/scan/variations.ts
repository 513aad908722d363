import type { WordBox } from '../../src/domain/scan/scanTypes';
import { createRandom, pickItem, pickNumber, shuffleItems, type Random } from './random';
import type { Sample } from './samples';

export type Variation = (boxes: WordBox[], random: Random) => WordBox[];

type MapPoint = (x: number, y: number) => [number, number];

/** Maps each box's corners and returns their bounding box, as a recognizer reports it. */
function transformBoxes(boxes: WordBox[], mapPoint: MapPoint): WordBox[] {
  return boxes.map(({ text, x, y, width, height }) => {
    const corners = [x, x + width].flatMap((cornerX) => [
      mapPoint(cornerX, y),
      mapPoint(cornerX, y + height),
    ]);
    const xValues = corners.map(([cornerX]) => cornerX);
    const yValues = corners.map(([, cornerY]) => cornerY);
    const left = Math.min(...xValues);
    const top = Math.min(...yValues);
    return { text, x: left, y: top, width: Math.max(...xValues) - left, height: Math.max(...yValues) - top };
  });
}

export function rotateBoxes(boxes: WordBox[], degrees: number): WordBox[] {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return transformBoxes(boxes, (x, y) => [x * cosine - y * sine, x * sine + y * cosine]);
}

const scaleBoxes: Variation = (boxes, random) => {
  const factor = pickItem(random, [0.001, 0.3, 2.7]);
  return transformBoxes(boxes, (x, y) => [x * factor, y * factor]);
};

const tiltBoxes: Variation = (boxes, random) => rotateBoxes(boxes, pickNumber(random, -10, 10));

/** Changes the scale by up to 16% from one edge of the page to the other, on both axes. */
const addPerspective: Variation = (boxes, random) => {
  const size = Math.max(...boxes.flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]));
  const horizontalRate = pickNumber(random, -0.16, 0.16) / size;
  const verticalRate = pickNumber(random, -0.16, 0.16) / size;
  return transformBoxes(boxes, (x, y) => {
    const depth = 1 + horizontalRate * x + verticalRate * y;
    return [x / depth, y / depth];
  });
};

const jitterBoxes: Variation = (boxes, random) =>
  boxes.map((box) => {
    const pickOffset = () => pickNumber(random, -0.1, 0.1) * box.height;
    return { ...box, x: box.x + pickOffset(), y: box.y + pickOffset() };
  });

/** Removes most spaces between consecutive words of a row, as some engines do. Two numbers stay apart. */
export const joinWords: Variation = (boxes, random) => {
  const joinedBoxes: WordBox[] = [];
  for (const box of boxes) {
    const last = joinedBoxes[joinedBoxes.length - 1];
    const gap = last ? box.x - last.x - last.width : Infinity;
    const isAdjacent = gap >= 0 && gap < box.height / 2 && Math.abs(box.y - last.y) < box.height / 4;
    if (isAdjacent && !/\d \d/.test(`${last.text} ${box.text}`) && random() < 0.7) {
      Object.assign(last, { text: last.text + box.text, width: box.x + box.width - last.x });
    } else {
      joinedBoxes.push({ ...box });
    }
  }
  return joinedBoxes;
};

/** Separates units, flags and punctuation from the word before them. */
const splitWords: Variation = (boxes) =>
  boxes.flatMap((box) => {
    const [, head, tail] = /^(.*\d)(s|mm|%|[HL])$/.exec(box.text) ?? /^(.+)(:)$/.exec(box.text) ?? [];
    if (!head) return [box];
    const headWidth = (box.width * head.length) / box.text.length;
    return [
      { ...box, text: head, width: headWidth },
      { ...box, text: tail, x: box.x + headWidth, width: box.width - headWidth },
    ];
  });

/** Adds the margin that some engines leave around a word. */
const padBoxes: Variation = (boxes) =>
  boxes.map(({ text, x, y, width, height }) => {
    const margin = 0.12 * height;
    return { text, x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
  });

/** A handheld photo of a flat page. */
export const photographPage: Variation = (boxes, random) =>
  [jitterBoxes, addPerspective, tiltBoxes].reduce((result, vary) => vary(result, random), boxes);

/** These keep every word, so they should not change the result. */
export const LOSSLESS_VARIATIONS: Record<string, Variation> = {
  scaled: scaleBoxes,
  'rotated up to 10°': tiltBoxes,
  'in perspective': addPerspective,
  'turned by 90°': (boxes) => rotateBoxes(boxes, 90),
  'turned by 180°': (boxes) => rotateBoxes(boxes, 180),
  'turned by 270°': (boxes) => rotateBoxes(boxes, 270),
  shuffled: (boxes, random) => shuffleItems(random, boxes),
  padded: padBoxes,
  'words split': splitWords,
};

export const LOSSY_VARIATIONS: Record<string, Variation> = {
  '10% of words dropped': (boxes, random) => boxes.filter(() => random() >= 0.1),
  '30% of words dropped': (boxes, random) => boxes.filter(() => random() >= 0.3),
  'half of channel names dropped': (boxes, random) =>
    boxes.filter(({ text }) => !/tem/i.test(text) || random() >= 0.5),
};

export function varySamples(samples: Sample[], vary: Variation, seed = 0): Sample[] {
  const random = createRandom(seed);
  return samples.map((sample) => {
    const boxes = vary(sample.recognition.boxes, random);
    return { ...sample, recognition: { text: boxes.map(({ text }) => text).join(' '), boxes } };
  });
}
