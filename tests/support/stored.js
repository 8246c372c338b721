// Stored text in format version 1, as docs/stored-data.md gives it, without the app's encoder.
import { HEADER, RUNS } from '../reference/proving';

export const entry = (data) => JSON.stringify({ version: 1, data, unreadable: [] });

export const PREMIUM = { entitlement: entry({ status: 'premium', productId: 'premium' }) };

const DATE = '2027-01-05T09:30:00.000Z';
const uuid = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

export const calculationRow = (n) =>
  n % 2 === 0
    ? [uuid(n), DATE, '54B', 835, 30, 12500, false, 0.98716, null, 12339.5, `Tank ${n}`]
    : [uuid(n), DATE, '53B', 835, 30, null, false, 0.98741, 845.6, null, `Sample ${n}`];

export const calibrationRecord = (n, runCount = 3) => ({
  id: uuid(n),
  status: 'finished',
  createdAt: DATE,
  updatedAt: DATE,
  header: { ...HEADER, meterTag: `FT-${n}` },
  runs: Array.from({ length: runCount }, (_, i) => Object.values(RUNS[i % RUNS.length])),
});

export const listOf = (count, make) => entry(Array.from({ length: count }, (_, n) => make(n)));
