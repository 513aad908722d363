// The only import of expo-mlkit-ocr, which throws on import without its native module (Expo Go, Jest).
import { recognizeText } from 'expo-mlkit-ocr';
import type { TextRecognizer } from '../../ports/TextRecognizer';

/** Apple Vision on iOS, and ML Kit's bundled Latin model on Android. */
export const mlkitTextRecognizer: TextRecognizer = {
  async read(imageUri) {
    const { text, blocks } = await recognizeText(imageUri);
    const boxes = blocks
      .flatMap((block) => block.lines)
      .flatMap((line) => line.elements)
      .map((word) => ({ text: word.text, ...word.boundingBox }))
      // Despite its type, `boundingBox` is an empty object on Android when ML Kit gives none.
      .filter(({ width, height }) => width > 0 && height > 0);
    return { text, boxes };
  },
};
