import { readReferenceJson } from '../../dev/testing/reference';
import { listWords, readPages } from './testing/readPages';

/** Decomposing separates a hamza from its seat, which the two sources encode differently once. */
const keepBaseLetters = text =>
  text.normalize('NFD').replace(/[^\u0621-\u063a\u0641-\u064a\u0671]/g, '');

test('all 8,820 lines have the base letters of the reference', async () => {
  const actual = (await readPages()).map(lines =>
    lines
      .filter(line => line.kind === 'ayat')
      .map(line => keepBaseLetters(line.segments.flatMap(listWords).join(''))),
  );
  const expected = readReferenceJson('mushaf-lines.json').pages.map(page =>
    page.lines.map(keepBaseLetters),
  );
  expect(actual.flat()).toHaveLength(8820);
  expect(actual).toEqual(expected);
});
