import { listLineKeys, mergeLineEdits } from '../line-merge';

test.each([
  ['A2\nB\nC', 'A\nB2\nC', 'A2\nB2\nC'],
  ['A\nB2\nC', 'A2\nB\nC', 'A2\nB2\nC'],
  ['A\nB2\nC', 'A2\nB\nC2', 'A2\nB2\nC2'],
  ['A2\nB\nC2', 'A\nB2\nC', 'A2\nB2\nC2'],
])('edits of adjacent lines keep their order: %j and %j', (edited, latest, expected) => {
  expect(mergeLineEdits(listLineKeys('A\nB\nC'), edited, latest)).toBe(expected);
});
