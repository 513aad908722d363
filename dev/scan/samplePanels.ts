import type { WordBox } from '../../src/domain/scan/scanTypes';
import type { ScanScenario } from './scanScenario';

/** In pixels. */
export const PHOTO_SIZE = { width: 1200, height: 2000 };
export const SCREEN_BOX = { x: 110, y: 620, width: 980, height: 760 };
export const PANEL_SIZE = { width: SCREEN_BOX.width / 2, height: SCREEN_BOX.height / 2 };
export const FONT_SIZE = 30;
const CHARACTER_WIDTH = 0.6 * FONT_SIZE;
const LINE_HEIGHT = 46;
const TEXT_OFFSET = { x: 240, y: 32 };

/** One quarter of an analyzer's screen: a trace beside lines of monospaced text. */
export interface SamplePanel {
  lines: string[];
  amplitudeMm: number;
  /** The words that glare hides from the recognizer, each with the text that is read in its place. */
  misreads?: Record<string, string>;
}

const FULL_PANELS: SamplePanel[] = [
  {
    lines: ['EXTEM C', 'CT :  96 s', 'CFT: 232 s', 'A5 :  24 mm', 'A10:  33 mm', 'MCF:  44 mm', 'ML :   6 %'],
    amplitudeMm: 44,
  },
  {
    lines: ['INTEM C', 'CT : 205 s', 'CFT: 196 s', 'A5 :  26 mm', 'A10:  35 mm', 'MCF:  45 mm', 'ML :   4 %'],
    amplitudeMm: 45,
  },
  {
    lines: ['FIBTEM C', 'CT : 104 s', 'A5 :   5 mm', 'A10:   6 mm', 'MCF:   7 mm', 'ML :   0 %'],
    amplitudeMm: 7,
  },
  {
    lines: ['APTEM C', 'CT :  88 s', 'CFT: 208 s', 'A5 :  26 mm', 'A10:  36 mm', 'MCF:  46 mm', 'ML :   3 %'],
    amplitudeMm: 46,
  },
];

const DOUBTFUL_PANELS: SamplePanel[] = [
  { lines: ['EXTEM C', 'CT :  96 s', 'A5 :  24 mm', 'A10:  33 mm', 'ML : 12* %'], amplitudeMm: 44 },
  {
    lines: ['FIBTEM C', 'CT :  69 s', 'A5 :   5 mm', 'A10:   6 mm', 'MCF:   7 mm'],
    amplitudeMm: 7,
    misreads: { '69': '695', s: '', '5': '' },
  },
  { lines: ['INTEM C', 'CT : 205 s', 'A5 :  26 mm'], amplitudeMm: 45 },
  { lines: ['HEPTEM C', 'CT : 198 s', 'A5 :  27 mm'], amplitudeMm: 45 },
];

const TEG_PANELS: SamplePanel[] = [
  { lines: ['TEG 6s CK', 'R  : 7.2 min', 'MA :  55 mm'], amplitudeMm: 55 },
  { lines: ['CRT', 'A10:  48 mm', 'MA :  57 mm'], amplitudeMm: 57 },
  { lines: ['CKH', 'R  : 6.9 min'], amplitudeMm: 55 },
  { lines: ['CFF', 'A10:  17 mm', 'MA :  19 mm'], amplitudeMm: 19 },
];

const PANELS_BY_SCENARIO: Partial<Record<ScanScenario, SamplePanel[]>> = {
  doubtful: DOUBTFUL_PANELS,
  text: [{ lines: ['EXTEM', 'CT   60', 'CFT 100', 'MCF  60'], amplitudeMm: 60 }],
  teg: TEG_PANELS,
  empty: [],
};

export function getSamplePanels(scenario: ScanScenario): SamplePanel[] {
  return PANELS_BY_SCENARIO[scenario] ?? FULL_PANELS;
}

export function getPanelOrigin(panelIndex: number) {
  return {
    x: SCREEN_BOX.x + (panelIndex % 2) * PANEL_SIZE.width,
    y: SCREEN_BOX.y + Math.floor(panelIndex / 2) * PANEL_SIZE.height,
  };
}

/** The printed words of a panel. Both the drawn photo and the canned recognition come from these boxes. */
export function layOutWords({ lines }: SamplePanel, panelIndex: number): WordBox[] {
  const origin = getPanelOrigin(panelIndex);
  return lines.flatMap((line, lineIndex) =>
    [...line.matchAll(/\S+/g)].map(({ 0: text, index: columnIndex }) => ({
      text,
      x: origin.x + TEXT_OFFSET.x + columnIndex * CHARACTER_WIDTH,
      y: origin.y + TEXT_OFFSET.y + lineIndex * LINE_HEIGHT,
      width: text.length * CHARACTER_WIDTH,
      height: FONT_SIZE,
    })),
  );
}
