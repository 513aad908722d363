import { recognizeText, type RecognitionResult, type TextElement, type TextLine } from 'expo-mlkit-ocr';
import { mlkitTextRecognizer } from '../mlkitTextRecognizer';

jest.mock('expo-mlkit-ocr', () => ({ recognizeText: jest.fn() }));

const OUTER_BOX = { x: 0, y: 0, width: 900, height: 600 };
const CT_BOX = { x: 10, y: 20, width: 40, height: 30 };
const VALUE_BOX = { x: 70, y: 21, width: 38, height: 29 };

function createResult(blocks: TextElement[][][]): RecognitionResult {
  const createLine = (elements: TextElement[]): TextLine => ({ text: '', boundingBox: OUTER_BOX, elements });
  return {
    text: 'CT 60',
    blocks: blocks.map((lines) => ({ text: '', boundingBox: OUTER_BOX, lines: lines.map(createLine) })),
  };
}

test('returns the text, and one box for each word of every block', async () => {
  jest
    .mocked(recognizeText)
    .mockResolvedValue(
      createResult([[[{ text: 'CT', boundingBox: CT_BOX }]], [[{ text: '60', boundingBox: VALUE_BOX }]]]),
    );
  expect(await mlkitTextRecognizer.read('file:///photo.jpg')).toEqual({
    text: 'CT 60',
    boxes: [
      { text: 'CT', ...CT_BOX },
      { text: '60', ...VALUE_BOX },
    ],
  });
  expect(recognizeText).toHaveBeenCalledWith('file:///photo.jpg');
});

test('drops a word with the empty box that Android can send', async () => {
  const emptyBox = {} as TextElement['boundingBox'];
  jest.mocked(recognizeText).mockResolvedValue(createResult([[[{ text: '60', boundingBox: emptyBox }]]]));
  expect((await mlkitTextRecognizer.read('file:///photo.jpg')).boxes).toEqual([]);
});

test('returns no box for the block without lines that iOS sends for a blank photo', async () => {
  jest.mocked(recognizeText).mockResolvedValue(createResult([[]]));
  expect((await mlkitTextRecognizer.read('file:///photo.jpg')).boxes).toEqual([]);
});
