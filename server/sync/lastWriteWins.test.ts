import { createRecord } from '../testing/records';
import { removeDuplicates } from './lastWriteWins';

test('a large version is not serialised once for each duplicate that ties with it', () => {
  const toJSON = jest.fn(() => ({ z: 'x'.repeat(1000) }));
  const winner = createRecord('a', { data: { toJSON } });
  const [result] = removeDuplicates([
    winner,
    ...Array(999).fill(createRecord('a')),
  ]);
  expect(result).toBe(winner);
  expect(toJSON).toHaveBeenCalledTimes(2);
});
