import type { WordBox } from '../../src/domain/scan/scanTypes';
import {
  FONT_SIZE,
  getPanelOrigin,
  layOutWords,
  PANEL_SIZE,
  PHOTO_SIZE,
  SCREEN_BOX,
  type SamplePanel,
} from './samplePanels';

const TRACE_COLORS = ['#E0679B', '#5B9BEA', '#D9A441', '#9B82E8'];
const TRACE_PIXELS_PER_MM = 2;
const BEZEL_WIDTH = 36;

function drawTrace({ amplitudeMm }: SamplePanel, panelIndex: number): string {
  const { x, y } = getPanelOrigin(panelIndex);
  const amplitude = amplitudeMm * TRACE_PIXELS_PER_MM;
  const outline = `h16 q20 ${-amplitude} 80 ${-amplitude} l70 4 v${2 * amplitude - 8} l-70 4 q-60 0 -80 ${-amplitude}`;
  const color = TRACE_COLORS[panelIndex];
  return `<rect x="${x}" y="${y}" width="${PANEL_SIZE.width}" height="${PANEL_SIZE.height}" fill="none" stroke="#39475A" stroke-width="2"/>
    <path d="M${x + 24} ${y + PANEL_SIZE.height / 2} ${outline}" fill="${color}" stroke="${color}" stroke-width="2" opacity="0.8"/>`;
}

function drawWord({ text, x, y, width }: WordBox, hasGlare: boolean): string {
  const glare = hasGlare ? 'filter="url(#glare)"' : '';
  return `<text x="${x}" y="${y + 0.86 * FONT_SIZE}" textLength="${width}" ${glare}>${text}</text>`;
}

function drawPanel(panel: SamplePanel, panelIndex: number): string {
  const words = layOutWords(panel, panelIndex).map((word) =>
    drawWord(word, panel.misreads?.[word.text] === ''),
  );
  return drawTrace(panel, panelIndex) + words.join('');
}

/** Returns an analyzer's screen as an SVG data URI, which only a browser's `Image` can show. */
export function drawSamplePhoto(panels: SamplePanel[]): string {
  const { x, y, width, height } = SCREEN_BOX;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIZE.width}" height="${PHOTO_SIZE.height}">
    <filter id="glare"><feGaussianBlur stdDeviation="2"/></filter>
    <linearGradient id="wall" x2="0.4" y2="1"><stop stop-color="#7C8794"/><stop offset="1" stop-color="#4A535F"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#wall)"/>
    <rect x="${x + width / 2 - 110}" y="${y + height}" width="220" height="${PHOTO_SIZE.height}" fill="#39414C"/>
    <rect x="${x - BEZEL_WIDTH}" y="${y - BEZEL_WIDTH}" width="${width + 2 * BEZEL_WIDTH}" height="${height + 2 * BEZEL_WIDTH}" rx="28" fill="#11161D"/>
    <rect x="${x}" y="${y}" width="${width}" height="${height}" fill="#1E2835"/>
    <g font-family="monospace" font-size="${FONT_SIZE}" fill="#E8EEF6">${panels.map(drawPanel).join('')}</g>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
