import type { WordBox } from '../../src/domain/scan/scanTypes';
import { formatHeading, formatValue, type Layout, type Report, type ReportChannel } from './generateReport';
import { arrangePanels, moveBoxes, typesetTable, typesetText } from './typeset';

function createPanelLayout(
  columnCount: number,
  typesetPanel: (channel: ReportChannel, report: Report) => WordBox[],
): Layout {
  return (report) =>
    arrangePanels(
      report.channels.map((channel) => typesetPanel(channel, report)),
      columnCount,
    );
}

function typesetList({ lines }: ReportChannel, { style }: Report): WordBox[] {
  return typesetTable(
    lines.map((line) => [line.label, formatValue(line)]),
    { ...style, headerAlignment: style.cellAlignment },
  );
}

function typesetAxes(): WordBox[] {
  return [
    ...['60', '40', '20', '', '20', '40', '60'].flatMap((text, index) =>
      typesetText(text, 0, 40 + index * 24, 'left', 0.7),
    ),
    ...['10', '20', '30', '40', 'min'].flatMap((text, index) =>
      typesetText(text, 50 + index * 50, 210, 'left', 0.7),
    ),
  ];
}

function createCardLayout(labelOffsetY: number, valueOffsetY: number): Layout {
  return createPanelLayout(2, ({ channel, lines }, { style }) => [
    ...typesetText(channel, 0, 0),
    ...lines.flatMap((line, index) => {
      const x = 60 + (index % 3) * 170;
      const y = 40 + Math.floor(index / 3) * 80;
      return [
        ...typesetText(line.label, x, y + labelOffsetY, style.cellAlignment),
        ...typesetText(formatValue(line), x, y + valueOffsetY, style.cellAlignment, 1.4),
      ];
    }),
  ]);
}

export const PANEL_LAYOUTS: Record<string, Layout> = {
  'cards, label above value': createCardLayout(0, 30),
  'cards, value above label': createCardLayout(30, 0),
  'one small table for each channel': createPanelLayout(1, ({ channel, lines }, { style }) => [
    ...typesetText(channel, 0, 0),
    ...moveBoxes(
      typesetTable(
        [lines.map(formatHeading), lines.map(({ text }) => text), lines.map(({ range }) => range)],
        style,
      ),
      0,
      40,
    ),
  ]),
  'panels, name over curve': createPanelLayout(2, (channel, report) => [
    ...typesetText(channel.channel, 0, 0),
    ...typesetAxes(),
    ...moveBoxes(typesetList(channel, report), 330, 40),
  ]),
  'panels, curve on the right': createPanelLayout(2, (channel, report) => [
    ...typesetText(channel.channel, 0, 0),
    ...moveBoxes(typesetList(channel, report), 0, 40),
    ...moveBoxes(typesetAxes(), report.style.columnGap + 130, 0),
  ]),
  'panels, two pairs a row': createPanelLayout(2, ({ channel, lines }) => [
    ...typesetText(channel, 210, 0, 'center'),
    ...lines.flatMap((line, index) => {
      const x = (index % 2) * 220;
      const y = 40 + Math.floor(index / 2) * 34;
      return [...typesetText(line.label, x, y), ...typesetText(formatValue(line), x + 190, y, 'right')];
    }),
  ]),
};

export const AMBIGUOUS_PANEL_LAYOUTS: Record<string, Layout> = {
  'panels, name as caption': createPanelLayout(2, (channel, report) => [
    ...typesetList(channel, report),
    ...typesetText(channel.channel, 0, channel.lines.length * report.style.rowPitch),
  ]),
};
