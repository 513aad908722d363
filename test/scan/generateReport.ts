import { PARAM_UNITS, type Channel, type Param } from '../../src/domain/entities/channel';
import type { WordBox } from '../../src/domain/scan/scanTypes';
import { pickItem, pickNumber, shuffleItems, type Random } from './random';
import type { TableStyle } from './typeset';

/** One parameter of one channel, as printed. `param` is `null` for a parameter that the app does not use. */
export interface ReportLine {
  param: Param | null;
  value: number | null;
  label: string;
  name: string;
  text: string;
  unit: string;
  range: string;
  flag: string;
}

export interface ReportChannel {
  channel: Channel;
  lines: ReportLine[];
}

export interface Report {
  channels: ReportChannel[];
  style: TableStyle;
}

export type Layout = (report: Report) => WordBox[];

export const formatValue = ({ text, unit }: ReportLine) => `${text} ${unit}`;
export const formatHeading = ({ label, unit }: ReportLine) => `${label} (${unit})`;

// Label, reference range, and the name in English, Spanish and French.
const PARAMETERS = {
  ct: ['CT', '38 - 79', 'Clotting time', 'Tiempo de coagulación', 'Temps de coagulation'],
  cft: [
    'CFT',
    '34 - 159',
    'Clot formation time',
    'Tiempo de formación del coágulo',
    'Temps de formation du caillot',
  ],
  alpha: ['α', '63 - 83', 'Alpha angle', 'Ángulo alfa', 'Angle alpha'],
  a5: ['A5', '34 - 55', 'Amplitude at 5 min', 'Amplitud a los 5 minutos', 'Amplitude à 5 min'],
  a10: ['A10', '43 - 65', 'Amplitude 10 min after CT', 'Amplitud 10 min', 'Amplitude à 10 minutes'],
  a20: ['A20', '50 - 71', 'Amplitude at 20 min', 'Amplitud 20 min', 'Amplitude à 20 min'],
  mcf: [
    'MCF',
    '50 - 72',
    'Maximum clot firmness',
    'Firmeza máxima del coágulo',
    'Fermeté maximale du caillot',
  ],
  li30: ['LI30', '94 - 100', 'Lysis index at 30 min', 'Índice de lisis 30 min', 'Indice de lyse à 30 min'],
  ml: ['ML', '< 15', 'Maximum lysis', 'Lisis máxima', 'Lyse maximale'],
};
type ParameterKey = keyof typeof PARAMETERS;

const UNITS: Record<ParameterKey, string> = { ...PARAM_UNITS, alpha: '°', a20: 'mm', li30: '%' };
const OPTIONAL_KEYS = ['alpha', 'a20', 'li30', 'cft', 'a5'];

function generateValues(random: Random, channel: Channel): Record<ParameterKey, number | null> {
  const pickInteger = (min: number, max: number) => Math.round(pickNumber(random, min, max));
  const isFibtem = channel === 'FIBTEM';
  const mcf = isFibtem ? pickInteger(4, 19) : pickInteger(38, 75);
  const ml = pickInteger(0, random() < 0.7 ? 14 : 100);
  return {
    ct: channel === 'INTEM' || channel === 'HEPTEM' ? pickInteger(130, 420) : pickInteger(45, 130),
    cft: isFibtem ? null : pickInteger(45, 400),
    alpha: pickInteger(45, 80),
    a5: Math.round(mcf * pickNumber(random, 0.55, 0.7)),
    a10: Math.round(mcf * pickNumber(random, 0.75, 0.9)),
    a20: mcf - 1,
    mcf,
    li30: 100 - Math.round(ml / 3),
    ml,
  };
}

/** A random result, with a random choice of parameters, language and table style. */
export function generateReport(random: Random): Report {
  const languageIndex = pickItem(random, [0, 1, 2]);
  const keys = (Object.keys(PARAMETERS) as ParameterKey[]).filter(
    (key) => !OPTIONAL_KEYS.includes(key) || random() < 0.7,
  );
  const channelNames = shuffleItems<Channel>(random, [
    'EXTEM',
    'INTEM',
    'FIBTEM',
    pickItem(random, ['APTEM', 'HEPTEM']),
  ]);
  const channels = channelNames.map((channel) => {
    const values = generateValues(random, channel);
    const lines = keys.map((key) => {
      const [label, range, ...names] = PARAMETERS[key];
      const value = values[key];
      const flag = value === null ? '' : pickItem(random, ['', '', 'H', 'L']);
      const param = key in PARAM_UNITS ? (key as Param) : null;
      return {
        param,
        value,
        label,
        name: names[languageIndex],
        text: String(value ?? '---'),
        unit: UNITS[key],
        range,
        flag,
      };
    });
    return { channel, lines };
  });
  const cellAlignment = pickItem(random, ['left', 'center', 'right'] as const);
  const style = {
    rowPitch: pickNumber(random, 24, 52),
    columnGap: pickNumber(random, 30, 170),
    cellAlignment,
    headerAlignment: random() < 0.7 ? cellAlignment : 'left',
  } as const;
  return { channels, style };
}
