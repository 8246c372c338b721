// The standard's formulas as printed, in 30-digit decimals. It shares no code or shortcut with src/.
import { Decimal } from 'decimal.js';

const D = Decimal.clone({ precision: 30, rounding: Decimal.ROUND_HALF_EVEN });
const DELTA = D('0.01374979547');
const WATER = D('999.016');
const A_N = [-0.148759, -0.267408, 1.08076, 1.269056, -4.089591, -1.871251, 7.438081, -3.536296];
const BANDS = {
  A: [[610.6, 341.0957, 0, 0, 2]],
  B: [
    [610.6, 192.4571, 0.2438, 0, 1.5],
    [770.352, 1489.067, 0, -0.0018684, 8.5],
    [787.5195, 330.301, 0, 0, 2],
    [838.3127, 103.872, 0.2701, 0, 1.3],
  ],
  D: [[800.9, 0, 0.34878, 0, 1]],
};

const bandOf = (group, rho) => BANDS[group].filter(([from]) => rho.gte(from)).pop();

function alphaOf(group, rho) {
  const [, k0, k1, k2] = bandOf(group, rho).map((n) => D(n));
  const fit = (r) => k0.div(r.pow(2)).plus(k1.div(r)).plus(k2);
  const a = DELTA.div(2).times(fit(rho));
  const b = k0
    .times(2)
    .plus(k1.times(rho))
    .div(k0.plus(k1.plus(k2.times(rho)).times(rho)));
  const grown = a.times(a.times(0.8).plus(1)).exp().minus(1);
  return fit(rho.times(grown.div(a.times(a.times(1.6).plus(1)).times(b).plus(1)).plus(1)));
}

function ctlOf(alpha, fahrenheit) {
  const celsius = fahrenheit.minus(32).div(1.8);
  const offset = D.sum(
    ...A_N.map((a, i) =>
      celsius
        .div(630)
        .pow(i + 1)
        .times(a),
    ),
  );
  const dt = celsius.minus(offset).times(1.8).plus(32).minus('60.0068749');
  return alpha
    .neg()
    .times(dt)
    .times(alpha.times(0.8).times(dt.plus(DELTA)).plus(1))
    .exp();
}

function solve(group, observed, fahrenheit) {
  const clamp = (rho) => rho.clamp(BANDS[group][0][0], 1163.5);
  const d = fahrenheit.minus(60);
  let rho = clamp(observed);
  for (let step = 0; step < 15; step++) {
    const alpha = alphaOf(group, rho);
    const ctl = ctlOf(alpha, fahrenheit);
    if (observed.minus(rho.times(ctl)).abs().lt(1e-6)) return rho;
    const slope = alpha
      .times(d)
      .times(alpha.times(d).times(1.6).plus(1))
      .times(bandOf(group, rho)[4])
      .plus(1);
    rho = clamp(rho.plus(observed.div(ctl).minus(rho).div(slope)));
  }
  return null;
}

const round = (value, decimals) => value.toDecimalPlaces(decimals).toNumber() + 0;

/** Unrounded density at a temperature, of a density at 60 °F. */
export function observedDensity(group, density60, fahrenheit) {
  return ctlOf(alphaOf(group, D(density60)), D(fahrenheit))
    .times(density60)
    .toNumber();
}

/** What `calculate` must give for inputs within the table's limits. */
export function oracle(id, value, temperature) {
  const [number, group] = [parseInt(id, 10), id.at(-1)];
  const metric = number > 50;
  const fahrenheit = metric ? D(temperature).times(1.8).plus(32) : D(temperature);
  const vcfOf = (alpha) => round(ctlOf(alpha, fahrenheit).div(metric ? ctlOf(alpha, D(59)) : 1), 5);
  if (group === 'C') return { ok: true, vcf: vcfOf(D(value).div(metric ? 1.8e6 : 1e6)) };

  const density = metric
    ? D(value)
    : (number < 10 ? D(141.5).div(D(value).plus(131.5)) : D(value)).times(WATER);
  if (number === 6 || number === 24) return { ok: true, vcf: vcfOf(alphaOf(group, density)) };
  const rho = solve(group, density, number === 54 ? D(59) : fahrenheit);
  if (!rho) return { ok: false, problem: { kind: 'noSolution' } };
  const alpha = alphaOf(group, rho);
  if (number === 54) return { ok: true, vcf: vcfOf(alpha) };
  const base = {
    5: () => round(D(141.5).div(rho.div(WATER)).minus(131.5), 1),
    23: () => round(rho.div(WATER), 4),
    53: () => round(rho.times(ctlOf(alpha, D(59))), 1),
  }[number]();
  return { ok: true, vcf: vcfOf(alpha), base };
}
