import { CHECKS } from '../reference/checks';
import { COMPUTED_CASES, PUBLISHED_CELLS, PUBLISHED_EXAMPLES } from '../reference/rows';

test('the reference files are read whole', () => {
  expect([PUBLISHED_CELLS.length, PUBLISHED_EXAMPLES.length, COMPUTED_CASES.length]).toEqual([48, 13, 45]);
});

test.each(CHECKS.filter(({ within }) => !within))('$name', ({ actual, expected }) => {
  expect(actual()).toEqual(expected);
});

test.each(CHECKS.filter(({ within }) => within))('$name', ({ actual, expected, within }) => {
  expect(Math.abs(actual() - expected)).toBeLessThanOrEqual(within);
});
