import errata from './errata.json';
import { normalizeSpelling } from './orthography';
import { quoteRow } from './passages';
import { getRowText, readRows } from './rows';

function getCleanText(row, words) {
  return getRowText([[normalizeSpelling(row)]], quoteRow(0, 0, words));
}

test.each([
  ['tatweel and doubled brackets', '((كِتَـــابٌ جَدِيدٌ))', 'كِتَابٌ جَدِيدٌ'],
  ['a closing bracket between clauses', '[كِتَابٌ] [قَلَمٌ]', 'كِتَابٌ، قَلَمٌ'],
  ['an ellipsis and a Latin comma', 'كِتَابٌ... قَلَمٌ , بَابٌ', 'كِتَابٌ، قَلَمٌ، بَابٌ'],
  ['marks typed on an alif', 'كَلاَمَاً حُبَّاً', 'كَلَامًا حُبًّا'],
  [
    'vowels that the next letter implies',
    'الكَبير يَقول بَيتٌ باب',
    'الْكَبِير يَقُول بَيْتٌ بَاب',
  ],
  ['the silent alif of a plural', 'كَتَبُوا رُدُّوا', 'كَتَبُوا رُدُّوا'],
])('getRowText handles %s', (_, row, expected) => {
  expect(getCleanText(row)).toBe(expected.normalize('NFC'));
});

test('getRowText selects words counted from 1', () => {
  expect(getCleanText('كِتَابٌ (قَلَمٌ) بَابٌ', [2, 2])).toBe('قَلَمٌ');
});

test('getRowText refuses a missing row or a range outside the row', () => {
  expect(() => getRowText([], quoteRow(3, 1))).toThrow('azkar has no row 3/1');
  expect(() => getCleanText('كِتَابٌ قَلَمٌ', [2, 3])).toThrow(
    'range must be within 1..2, received 2..3',
  );
});

test('each word of the errata occurs in the package', () => {
  const words = new Set(
    readRows()
      .join(' ')
      .match(/[\p{L}\p{M}]+/gu),
  );
  expect(
    Object.keys({ ...errata.wrongAnywhere, ...errata.unmarkedAnywhere }).filter(
      word => !words.has(word),
    ),
  ).toEqual([]);
});
