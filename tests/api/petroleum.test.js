import * as fc from 'fast-check';
import { BASES, calculate, calculateUnrounded, limitOf, TABLE_BY_ID, TABLES } from '../../src/api/petroleum';
import { observedDensity, oracle } from '../reference/oracle';

/** Evenly spread, with four decimals. */
function anyWithin(table, input) {
  const { min, max } = limitOf(table, input).range;
  return fc
    .noBias(fc.integer({ min: Math.round(min * 1e4), max: Math.round(max * 1e4) }))
    .map((n) => n / 1e4);
}

describe.each(TABLES)('table $id', (table) => {
  const [values, temperatures] = [anyWithin(table, 'value'), anyWithin(table, 'temperature')];

  test('agrees with the independent implementation on random inputs', () => {
    const agrees = (value, t) => expect(calculate(table.id, value, t)).toEqual(oracle(table.id, value, t));
    fc.assert(fc.property(values, temperatures, agrees), { numRuns: 60 });
  });

  test('never throws or yields NaN', () => {
    const anything = fc.oneof(values, temperatures, fc.double(), fc.anything());
    fc.assert(
      fc.property(anything, anything, fc.boolean(), (value, t, glass) => {
        const { ok, problem, ...figures } = calculate(table.id, value, t, { glass });
        expect(ok ? Object.values(figures).every(Number.isFinite) : typeof problem.kind === 'string').toBe(
          true,
        );
      }),
    );
  });

  if (table.kind === 'vcf') {
    test('the VCF is 1 at base and falls as temperature rises', () => {
      fc.assert(
        fc.property(values, temperatures, temperatures, (value, a, b) => {
          fc.pre(Math.abs(a - b) > 0.1);
          const vcfAt = (t) => calculate(table.id, value, t).vcf;
          expect(vcfAt(BASES[table.base].degrees)).toBe(1);
          expect(vcfAt(Math.max(a, b))).toBeLessThan(vcfAt(Math.min(a, b)));
        }),
      );
    });
  }
});

describe.each(TABLES.filter(({ kind }) => kind === 'correction'))('correcting by table $id', (table) => {
  const asTyped = {
    api: (rho) => 141.5 / (rho / 999.016) - 131.5,
    rd: (rho) => rho / 999.016,
    density: (rho) => rho,
  };
  const edges = fc
    .tuple(
      fc.constantFrom(770.352, 787.5195, 838.3127),
      fc.constantFrom(0, 1e-9, -1e-9, 1e-5, -1e-5, 1e-3, -1e-3),
    )
    .map(([edge, offset]) => edge + offset);
  const densities = fc.oneof(
    edges,
    fc.constantFrom(610.6, 1163.5),
    fc.double({ min: 610.6, max: 1163.5, noNaN: true }),
  );

  test('gives back the base density, at the band edges too', () => {
    const roundTrip = (density60, t) => {
      const observed = observedDensity(table.commodity, density60, table.base === '15C' ? t * 1.8 + 32 : t);
      const answer = calculateUnrounded(table.id, asTyped[table.input](observed), t);
      expect(answer.ok).toBe(true);
      expect(Math.abs(answer.liquid.density60KgM3 - density60)).toBeLessThan(5e-4);
    };
    fc.assert(fc.property(densities, anyWithin(table, 'temperature'), roundTrip), { numRuns: 400 });
  });
});

test.each([
  ['6A', -10, 100],
  ['24B', 0.6113, 1.1646],
  ['54A', 611.2, 1163.7],
  ['54B', 611.2, 1163.8],
  ['54D', 801.3, 1163.8],
  ['6C', 230, 930],
  ['54C', 414, 1674],
  ['53A', 470.5, 1201.8],
  ['53B', 470.4, 1209.5],
])('table %s refuses with its range, %d to %d', (id, min, max) => {
  expect(calculate(id, 5000, 20).problem).toEqual({ kind: 'outOfRange', field: 'value', min, max });
});

test.each(TABLES)('both ends of the range that $id names are accepted', (table) => {
  const { range, accepts } = limitOf(table, 'value');
  expect([accepts(range.min), accepts(range.max)]).toEqual([true, true]);
});

test('a problem names its cause', () => {
  expect(calculate('54B', NaN, 20).problem).toEqual({ kind: 'notANumber', field: 'value' });
  expect(calculate('54B', 835, 151).problem).toEqual({
    kind: 'outOfRange',
    field: 'temperature',
    min: -50,
    max: 150,
  });
  expect(calculate('53B', 600, 15).problem).toEqual({ kind: 'noSolution' });
  expect(calculate('constructor', 835, 15).problem).toEqual({ kind: 'unknownTable' });
  expect(Object.keys(TABLE_BY_ID)).toHaveLength(16);
});

test('every reading in and around the widest jump between bands has an answer', () => {
  const belowJump = observedDensity('B', 787.519499999, 302);
  const bases = Array.from(
    { length: 200 },
    (_, i) => calculate('23B', (belowJump + (i - 50) * 1e-6) / 999.016, 302).base,
  );
  expect(new Set(bases)).toEqual(new Set([0.7883])); // 787.5195 / 999.016
});
