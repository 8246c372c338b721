// ASTM D1250-08 (API MPMS 11.1-2004) at atmospheric pressure. Section numbers are the standard's.

// Hermes interprets, so a lookup on `Math` in the inner loop costs as much as the arithmetic.
const { exp } = Math;

/** 11.1.6.1: the temperature shift δ₆₀. */
const SHIFT_F = 0.01374979547;
const MAX_KG_M3 = 1163.5;

/** 11.1.6.1: constants that hold from `fromKgM3` (at 60 °F, inclusive) up to the next band. */
interface Constants {
  fromKgM3: number;
  k0: number;
  k1: number;
  k2: number;
  /** An estimate of how α varies with density, for Newton's step. */
  da: number;
}

interface Band extends Constants {
  toKgM3: number;
  alphaPerFAt: (density60KgM3: number) => number;
}

export interface Group {
  /** Densest first. */
  bands: readonly Band[];
  minKgM3: number;
  maxKgM3: number;
}

/** 11.1.6.1 */
function prepareAlpha({ k0, k1, k2 }: Constants): Band['alphaPerFAt'] {
  return (rho) => {
    const fitted = k0 + (k1 + k2 * rho) * rho;
    const a = ((SHIFT_F / 2) * fitted) / (rho * rho);
    const b = (2 * k0 + k1 * rho) / fitted;
    const x = a * (1 + 0.8 * a);
    // x is below 7e-6, so two terms give exp(x) − 1 more exactly than a double `exp` can.
    const rho68 = rho * (1 + (x * (1 + x / 2)) / (1 + a * (1 + 1.6 * a) * b));
    return (k0 / rho68 + k1) / rho68 + k2;
  };
}

function group(...rows: Constants[]): Group {
  const bands = rows.map((row, i) => ({
    ...row,
    toKgM3: rows[i - 1]?.fromKgM3 ?? MAX_KG_M3,
    alphaPerFAt: prepareAlpha(row),
  }));
  return { bands, minKgM3: rows[rows.length - 1].fromKgM3, maxKgM3: MAX_KG_M3 };
}

export const GROUPS = {
  A: group({ fromKgM3: 610.6, k0: 341.0957, k1: 0, k2: 0, da: 2.0 }),
  B: group(
    { fromKgM3: 838.3127, k0: 103.872, k1: 0.2701, k2: 0, da: 1.3 }, // fuel oils
    { fromKgM3: 787.5195, k0: 330.301, k1: 0, k2: 0, da: 2.0 }, // jet fuels
    { fromKgM3: 770.352, k0: 1489.067, k1: 0, k2: -0.0018684, da: 8.5 }, // transition zone
    { fromKgM3: 610.6, k0: 192.4571, k1: 0.2438, k2: 0, da: 1.5 }, // gasolines
  ),
  D: group({ fromKgM3: 800.9, k0: 0, k1: 0.34878, k2: 0, da: 1.0 }),
};

/** 11.1.5.3: a₁ to a₈. */
const IPTS68 = [-0.148759, -0.267408, 1.08076, 1.269056, -4.089591, -1.871251, 7.438081, -3.536296];
const BASE_IPTS68_F = 60.0068749;

const CONVERGED_KG_M3 = 1e-6;
const STRICT_STEPS = 50;
/** α jumps slightly at band edges, so a density that falls in the jump bounces across it for ever. */
const BAND_EDGE_MISS_KG_M3 = 1e-4;
/** Above 275 °F one side of that bounce misses by more, so a few more steps wait for the near side. */
const MAX_STEPS = 60;

export interface Temperature {
  /** t − 60 °F on today's scale, ITS-90. */
  riseF: number;
  /** The same on IPTS-68, on which the constants were fitted. */
  rise68F: number;
}

/** 11.1.5.3 */
export function prepareTemperature(degrees: number, unit: 'F' | 'C'): Temperature {
  const celsius = unit === 'C' ? degrees : (degrees - 32) / 1.8;
  const tau = celsius / 630;
  let offsetC = 0;
  for (let i = IPTS68.length - 1; i >= 0; i--) offsetC = (offsetC + IPTS68[i]) * tau;
  return {
    riseF: (unit === 'F' ? degrees : degrees * 1.8 + 32) - 60,
    rise68F: (celsius - offsetC) * 1.8 + 32 - BASE_IPTS68_F,
  };
}

/** 11.1.6.1: the factor from a temperature to 60 °F. */
export function ctl(alphaPerF: number, rise68F: number): number {
  return exp(-alphaPerF * rise68F * (1 + 0.8 * alphaPerF * (rise68F + SHIFT_F)));
}

export interface Liquid {
  density60KgM3: number;
  alphaPerF: number;
  band: Band;
}

/** The liquid of a density at 60 °F, which is first clamped to the group's range. */
export function liquidAt({ bands, minKgM3, maxKgM3 }: Group, density60KgM3: number): Liquid {
  const rho = density60KgM3 < minKgM3 ? minKgM3 : density60KgM3 > maxKgM3 ? maxKgM3 : density60KgM3;
  let band = bands[0];
  for (let i = 1; rho < band.fromKgM3; i++) band = bands[i];
  return { density60KgM3: rho, alphaPerF: band.alphaPerFAt(rho), band };
}

/**
 * 11.1.6.2: the liquid that has an observed density at a temperature, or null if the group has none.
 * `start` is `liquidAt` the observed density; a table reuses it for every temperature.
 */
export function solveLiquid(
  group: Group,
  start: Liquid,
  observedKgM3: number,
  { riseF, rise68F }: Temperature,
): Liquid | null {
  let { density60KgM3: rho, alphaPerF, band } = start;
  for (let step = 0; ; step++) {
    const factor = ctl(alphaPerF, rise68F);
    const missKgM3 = observedKgM3 - rho * factor;
    const allowedKgM3 = step < STRICT_STEPS ? CONVERGED_KG_M3 : BAND_EDGE_MISS_KG_M3;
    if (missKgM3 < allowedKgM3 && missKgM3 > -allowedKgM3) return { density60KgM3: rho, alphaPerF, band };
    if (step === MAX_STEPS) return null;
    const expansion = alphaPerF * riseF;
    const next = rho + (observedKgM3 / factor - rho) / (1 + band.da * expansion * (1 + 1.6 * expansion));
    // Most steps stay in their band, and need no clamp, search or allocation.
    if (next >= band.fromKgM3 && next < band.toKgM3) {
      rho = next;
      alphaPerF = band.alphaPerFAt(rho);
    } else {
      const moved = liquidAt(group, next);
      // Held at a limit, where every further step would end too.
      if (moved.density60KgM3 === rho) return null;
      ({ density60KgM3: rho, alphaPerF, band } = moved);
    }
  }
}
