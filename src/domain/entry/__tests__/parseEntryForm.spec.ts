import { createChannelResult } from '../../entities/channel';
import { parseChannelTexts, parseEntryForm } from '../parseEntryForm';

test('parses only the fields of the requested channel', () => {
  const fieldTexts = { 'EXTEM.ct': '96', 'EXTEM.a5': '7,5', 'INTEM.mcf': '60' };

  expect(parseChannelTexts('EXTEM', fieldTexts)).toEqual(createChannelResult('EXTEM', { ct: 96, a5: 7.5 }));
});

test('a field with an error is blank', () => {
  expect(parseChannelTexts('EXTEM', { 'EXTEM.a5': '240' }).a5).toBeNull();
});

test('an empty form has no weight, channel or error', () => {
  expect(parseEntryForm({ weightText: '', fieldTexts: {} })).toEqual({
    weightKg: null,
    channels: [],
    errorFields: [],
  });
});

test('keeps the channels that have a value, in form order', () => {
  const fieldTexts = { 'FIBTEM.a5': '0', 'INTEM.ct': ' ', 'EXTEM.ct': '96' };

  expect(parseEntryForm({ weightText: '70,5', fieldTexts })).toEqual({
    weightKg: 70.5,
    channels: [createChannelResult('EXTEM', { ct: 96 }), createChannelResult('FIBTEM', { a5: 0 })],
    errorFields: [],
  });
});

test('lists the fields with an error in form order, the weight first', () => {
  const fieldTexts = { 'HEPTEM.ml': '101', 'EXTEM.mcf': '60', 'EXTEM.ct': '1,200' };

  expect(parseEntryForm({ weightText: '700', fieldTexts }).errorFields).toEqual([
    'weightKg',
    'EXTEM.ct',
    'HEPTEM.ml',
  ]);
});
