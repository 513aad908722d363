import { formatHeading, formatValue, generateReport, type Layout, type ReportLine } from './generateReport';
import { AMBIGUOUS_PANEL_LAYOUTS, PANEL_LAYOUTS } from './panelLayouts';
import { createRandom } from './random';
import type { Sample } from './samples';
import { typesetTable, typesetText } from './typeset';
import { joinWords, photographPage } from './variations';

function createRowLayout(
  header: string[],
  createRow: (line: ReportLine, channel: string, index: number) => string[],
): Layout {
  return ({ channels, style }) =>
    typesetTable(
      [
        header,
        ...channels.flatMap(({ channel, lines }) =>
          lines.map((line, index) => createRow(line, channel, index)),
        ),
      ],
      style,
    );
}

function createSectionLayout(header: string[], createRow: (line: ReportLine) => string[]): Layout {
  return ({ channels, style }) =>
    typesetTable(
      [header, ...channels.flatMap(({ channel, lines }) => [[channel], ...lines.map(createRow)])],
      style,
    );
}

/** Arrangements that the recorded samples do not show. */
export const LAYOUTS: Record<string, Layout> = {
  'channel rows': ({ channels, style }) =>
    typesetTable(
      [
        ['Test', ...channels[0].lines.map(formatHeading)],
        ...channels.map(({ channel, lines }) => [channel, ...lines.map(({ text }) => text)]),
      ],
      style,
    ),
  'channel rows, units in cells': ({ channels, style }) =>
    typesetTable(
      [
        ['', ...channels[0].lines.map(({ label }) => label)],
        ...channels.map(({ channel, lines }) => [channel, ...lines.map(formatValue)]),
      ],
      style,
    ),
  'channel rows, rows of units and ranges': ({ channels, style }) =>
    typesetTable(
      [
        ['', ...channels[0].lines.map(({ label }) => label)],
        ['', ...channels[0].lines.map(({ unit }) => unit)],
        ...channels.flatMap(({ channel, lines }) => [
          [channel, ...lines.map(({ text, flag }) => `${text} ${flag}`)],
          ['', ...lines.map(({ range }) => `(${range})`)],
        ]),
      ],
      style,
    ),
  'channel columns with ranges': ({ channels, style }) =>
    typesetTable(
      [
        ['', 'Unit', ...channels.flatMap(({ channel }) => [channel, 'Ref'])],
        ...channels[0].lines.map(({ name, unit }, index) => [
          name,
          unit,
          ...channels.flatMap(({ lines }) => [lines[index].text, lines[index].range]),
        ]),
      ],
      style,
    ),
  sections: createSectionLayout(['Test', 'Result', '', 'Unit', 'Range'], (line) => [
    `   ${line.label}`,
    line.text,
    line.flag,
    line.unit,
    line.range,
  ]),
  'sections, spelled out': createSectionLayout(['', '', ''], (line) => [
    line.name,
    formatValue(line),
    `(${line.range})`,
  ]),
  'sections, name and label': createSectionLayout(['', '', '', ''], (line) => [
    `${line.name} (${line.label})`,
    line.range,
    line.text,
    line.unit,
  ]),
  'sections, name and label columns': createSectionLayout(['', '', '', ''], (line) => [
    line.label,
    line.name,
    line.text,
    line.unit,
  ]),
  'sections by parameter': ({ channels, style }) =>
    typesetTable(
      channels[0].lines.flatMap((line, index) => [
        [formatHeading(line)],
        ...channels.map(({ channel, lines }) => [channel, lines[index].text, line.range]),
      ]),
      style,
    ),
  'rows, range before value': createRowLayout(['Test', 'Range', 'Unit', 'Result'], (line, channel) => [
    `${channel}-${line.label}`,
    line.range,
    line.unit,
    `${line.text} ${line.flag}`,
  ]),
  'rows, spelled out': createRowLayout(['', '', '', ''], (line, channel) => [
    `${line.name} ${channel}`,
    line.value === null ? '' : `${line.text},0`,
    line.unit,
    line.range,
  ]),
  'rows, channel column': createRowLayout(['Canal', 'Prueba', 'Fecha', 'Valor'], (line, channel) => [
    channel,
    line.label,
    '10/01/2027 09:41',
    formatValue(line),
  ]),
  'rows, limit columns': createRowLayout(['Test', 'Result', 'Min', 'Max'], (line, channel) => [
    `${channel} ${line.label}`,
    line.text,
    ...line.range.replace('<', '0 -').split(' - '),
  ]),
  'rows, two columns only': createRowLayout(['', ''], (line, channel) => [
    `${line.label} (${channel})`,
    line.text,
  ]),
  'rows, name on first row': createRowLayout(['', '', '', ''], (line, channel, index) => [
    index === 0 ? channel : '',
    line.label,
    line.text,
    line.unit,
  ]),
  'rows, name on middle row': createRowLayout(['', '', ''], (line, channel, index) => [
    index === 2 ? channel : '',
    line.label,
    formatValue(line),
  ]),
  'rows ordered by parameter': ({ channels, style }) =>
    typesetTable(
      channels[0].lines.flatMap((_, index) =>
        channels.map(({ channel, lines }) => [`${lines[index].label} ${channel}`, formatValue(lines[index])]),
      ),
      style,
    ),
  'one sentence for each channel': ({ channels, style }) =>
    typesetTable(
      channels.map(({ channel, lines }) => [
        `${channel}: ${lines.map((line) => `${line.label} ${formatValue(line)}`).join(', ')}`,
      ]),
      style,
    ),
  'one sentence for each parameter': ({ channels, style }) =>
    typesetTable(
      channels[0].lines.map(({ label }, index) => [
        `${label}: ${channels.map(({ channel, lines }) => `${channel} ${formatValue(lines[index])}`).join(', ')}`,
      ]),
      style,
    ),
  'narrow receipt': ({ channels, style }) =>
    typesetTable(
      channels.flatMap(({ channel, lines }) => [
        [`--- ${channel} ---`],
        ...lines.map((line) => [`${line.name} = ${formatValue(line)}`]),
      ]),
      style,
    ),
  ...PANEL_LAYOUTS,
};

/** Arrangements whose values the parser cannot attribute with certainty, so none may be ticked. */
export const AMBIGUOUS_LAYOUTS: Record<string, Layout> = {
  'two runs': createRowLayout(['Test', '09:10', '09:55', 'Unit'], (line, channel) => [
    `${channel} ${line.label}`,
    line.text,
    line.value === null ? '' : String(line.value + 1),
    line.unit,
  ]),
  'two runs in sections': createSectionLayout(['', '09:10', '09:55'], (line) => [
    line.label,
    formatValue(line),
    line.value === null ? '' : `${line.value + 1} ${line.unit}`,
  ]),
  'reference ranges only': createRowLayout(['', ''], (line, channel) => [
    `${channel} ${line.label}`,
    `${line.range} ${line.unit}`,
  ]),
  ...AMBIGUOUS_PANEL_LAYOUTS,
};

/** `count` photographed pages of each layout. Every second page has its words joined. */
export function generateSamples(layouts: Record<string, Layout>, count: number, seed = 0): Sample[] {
  const random = createRandom(seed);
  return Object.entries(layouts).flatMap(([layout, typesetPage]) =>
    Array.from({ length: count }, (_, index) => {
      const report = generateReport(random);
      const page = [...typesetText('Sample 48213 10/01/2027 09:41', 0, -70), ...typesetPage(report)];
      const boxes = photographPage(index % 2 === 0 ? page : joinWords(page, random), random);
      const expected = report.channels.flatMap(({ channel, lines }) =>
        lines.flatMap(({ param, value }) =>
          param && value !== null ? [{ channel, param, value, isLegible: true }] : [],
        ),
      );
      return {
        name: `${layout} ${index}`,
        layout,
        engine: 'generated',
        expected,
        recognition: { text: '', boxes },
      };
    }),
  );
}
