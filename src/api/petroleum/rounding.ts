const { round } = Math;

/** In units of the last digit: far above a double's noise, far below any figure that can be measured. */
const TIE = 0.5 - 1e-10;

/** 11.1.5.4: rounds to 1/`scale`. A decimal tie goes to the even digit, and zero has no sign. */
export function roundHalfEven(value: number, scale: number): number {
  const scaled = value * scale;
  const nearest = round(scaled);
  const rest = scaled - nearest;
  if ((rest > TIE || rest < -TIE) && nearest % 2 !== 0) return (nearest + (rest > 0 ? 1 : -1)) / scale;
  return nearest / scale + 0;
}
