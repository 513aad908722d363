import type { Recognition } from '../domain/scan/scanTypes';

export interface TextRecognizer {
  /** Runs on the device. `imageUri` is an upright local file; boxes are words, in its pixels from the top left. */
  read(imageUri: string): Promise<Recognition>;
}
