import { getIncludedValues, parseText } from '../../../../test/scan/summarizeResult';

describe('parameter names', () => {
  it.each([
    ['TC', 'ct'],
    ['TFC', 'cft'],
    ['FMC', 'mcf'],
    ['LM', 'ml'],
    ['Clotting time (CT)', 'ct'],
    ['CT (clotting time)', 'ct'],
    ['Tiempodecoagulacion', 'ct'],
    ['Temps de formation du caillot', 'cft'],
    ['Amplitude 10 min after CT', 'a10'],
    ['Amplitude (5 min)', 'a5'],
    ['Amplitude 4 5 min', 'a5'],
    ['Amplitud a los 5 minutos', 'a5'],
    ['Clot firmness at 10 minutes', 'a10'],
    ['Firmeza máxima del coágulo', 'mcf'],
    ['Max. clot firmness', 'mcf'],
    ['Lyse maximale', 'ml'],
    ['Maxmum clot frmness', 'mcf'],
    ['Cloting time', 'ct'],
    ['AS', 'a5'],
    ['Al0', 'a10'],
    ['A1O', 'a10'],
    ['ＣＴ：', 'ct'],
  ])('reads %s as %s', (label, param) => {
    expect(getIncludedValues(parseText(`EXTEM ${label} 45`))).toEqual({ [`EXTEM.${param}`]: 45 });
  });

  it.each([
    'A15',
    'A20',
    'A30',
    'A50',
    'LI30',
    'LI60',
    'L130',
    'MCE',
    'MCF-t',
    'ML60',
    'α',
    'ST:',
    'RT',
    'ACT',
    'mL',
    'Activated clotting time',
    'Lysis index 30 min after CT',
    'Amplitude at 20 min',
    'Class',
    'Contact',
  ])('takes no value from %s', (label) => {
    expect(parseText(`EXTEM ${label} 45`).rows).toEqual([]);
  });
});

describe('channel names', () => {
  it.each([
    ['EXTEM C', 'EXTEM'],
    ['EXTEMS', 'EXTEM'],
    ['ex-tem', 'EXTEM'],
    ['ROTEMEXTEM', 'EXTEM'],
    ['EXTEMAssay', 'EXTEM'],
    ['HEPTEM (INTEM with heparinase)', 'HEPTEM'],
    ['EXTEN', 'EXTEM'],
    ['Fbtem', 'FIBTEM'],
    ['1NTEM', 'INTEM'],
  ])('reads %s as %s', (name, channel) => {
    expect(getIncludedValues(parseText(`${name} CT 160`))).toEqual({ [`${channel}.ct`]: 160 });
  });

  it.each(['NATEM', 'EPTEM', 'PTEM', 'ENTEM', 'Item', 'September', 'extemporané', 'EXTEM/INTEM'])(
    'assigns no channel for %s',
    (name) => {
      expect(parseText(`${name} CT 160`).rows).toEqual([]);
    },
  );
});

describe('values', () => {
  it.each([
    ['EXTEM CT:73sA5:40mm', { 'EXTEM.ct': 73, 'EXTEM.a5': 40 }],
    ['CTEXTEM 46,0 seg', { 'EXTEM.ct': 46 }],
    ['EXTEMA1045mm', { 'EXTEM.a10': 45 }],
    ['A5EXTEM 33,5L', { 'EXTEM.a5': 33.5 }],
    ['EXTEM CT 127Hsec', { 'EXTEM.ct': 127 }],
    ['EXTEM A5 31 L mm 34 - 55', { 'EXTEM.a5': 31 }],
    ['FIBTEM A5 7Lmm', { 'FIBTEM.a5': 7 }],
    ['EXTEM ML o%', { 'EXTEM.ml': 0 }],
    ['EXTEM ML 11 96', { 'EXTEM.ml': 11 }],
    ['EXTEM CT 61A10 45', { 'EXTEM.ct': 61, 'EXTEM.a10': 45 }],
    ['EXTEM CT [38-79] 60 s', { 'EXTEM.ct': 60 }],
    ['EXTEM CT 10/01/2027 09:41 60 s', { 'EXTEM.ct': 60 }],
    ['EXTEM ML 4 % < 15', { 'EXTEM.ml': 4 }],
    ['EXTEM CT ......... 60 s', { 'EXTEM.ct': 60 }],
  ])('reads %s', (text, expected) => {
    expect(getIncludedValues(parseText(text))).toEqual(expected);
  });

  it.each([
    '---',
    '- s',
    '__s',
    '> 80 s',
    '≥80',
    'above 80 s',
    '38 - 79 s',
    '38 to 79',
    '38à79',
    '[38 79]',
    '2027-01-10',
    '22:08:35',
    '4 min',
    '45 mm',
  ])('lists CT without a value when it is followed by %s', (text) => {
    expect(parseText(`EXTEM CT ${text}`)).toEqual({
      rows: [],
      fieldsWithoutValue: ['EXTEM.ct'],
      refusal: null,
    });
  });
});
