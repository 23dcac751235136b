import { parseEntryId } from './parseEntryId';

test.each([
  '1234567',
  '  1234567\n',
  '1 234 567',
  '1,234,567',
  '001234567',
  '#1234567',
  '\u200e1234567\u200f',
  '１２３４５６７',
  '١٢٣٤٥٦٧',
  '۱۲۳۴۵۶۷',
  'https://fantasy.premierleague.com/entry/1234567/event/21',
  'fantasy.premierleague.com/en/Entry/1234567/history',
])('parseEntryId reads %j', (text) => {
  expect(parseEntryId(text)).toBe(1234567);
});

test.each([
  '',
  ' ',
  '0',
  '-5',
  '12.5',
  '1e3',
  '12a',
  '12345678901',
  'https://fantasy.premierleague.com/leagues/314',
])('parseEntryId rejects %j', (text) => {
  expect(parseEntryId(text)).toBeNull();
});
