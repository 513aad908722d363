import type { Recognition } from '../../src/domain/scan/scanTypes';
import type { TextRecognizer } from '../../src/ports/TextRecognizer';
import { getSamplePanels, layOutWords, type SamplePanel } from './samplePanels';
import { getScanState } from './scanScenario';

const READ_DURATION_MS = 600;
const SLOW_READ_DURATION_MS = 60_000;

function recognizePanels(panels: SamplePanel[]): Recognition {
  const boxes = panels
    .flatMap((panel, panelIndex) =>
      layOutWords(panel, panelIndex).map((word) => ({
        ...word,
        text: panel.misreads?.[word.text] ?? word.text,
      })),
    )
    .filter(({ text }) => text !== '');
  return { text: boxes.map(({ text }) => text).join(' '), boxes };
}

/** Ignores the photo, and answers with the sample of the current scenario. */
export const cannedTextRecognizer: TextRecognizer = {
  async read() {
    const { scenario } = getScanState();
    const durationMs = scenario === 'slow' ? SLOW_READ_DURATION_MS : READ_DURATION_MS;
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    if (scenario === 'failing') throw new Error('Simulated recognition fault.');

    const recognition = recognizePanels(getSamplePanels(scenario));
    return scenario === 'text' ? { ...recognition, boxes: [] } : recognition;
  },
};
