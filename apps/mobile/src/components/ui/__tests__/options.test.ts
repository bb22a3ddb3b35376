import { expect, test } from 'vitest';
import { filterOptions } from '../options';

const LABELS = ['North gate', 'Café (rear)', 'Straße', 'Склад'];
const OPTIONS = LABELS.map((label) => ({ value: label, label }));

test.each([
  ['keeps every option for a blank query', '  ', LABELS],
  ['ignores case', 'склад', ['Склад']],
  ['ignores word order and spacing', ' gate  north ', ['North gate']],
  ['ignores diacritics', 'cafe', ['Café (rear)']],
  ['matches ß with ss', 'strasse', ['Straße']],
  ['treats punctuation literally', '(', ['Café (rear)']],
  ['requires every word', 'north dock', []],
])('filterOptions %s', (_name, query, expectedLabels) => {
  expect(filterOptions(OPTIONS, query).map((option) => option.label)).toEqual(expectedLabels);
});
