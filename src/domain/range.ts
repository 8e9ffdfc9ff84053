export interface Range {
  min: number;
  max: number;
  step: number;
  /** The only values allowed, ascending, where the steps alone don't say. */
  stops?: number[];
}

// Devices report limits as 32-bit floats, so the top can fall a hair short of the last step.
const STEP_TOLERANCE = 1e-3;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function stepCount({ min, max, step }: Range): number {
  return Math.floor((max - min) / step + STEP_TOLERANCE);
}

/** The nearest value that is inside the range, on a step and free of float dust. */
export function fit(value: number, range: Range): number {
  const { min, max, step, stops } = range;
  if (stops) {
    return stops.reduce((best, stop) =>
      Math.abs(stop - value) <= Math.abs(best - value) ? stop : best,
    );
  }
  const steps = clamp(Math.round((value - min) / step), 0, stepCount(range));
  return clamp(Math.round((min + steps * step) * 1e6) / 1e6, min, max);
}

/** As `fit`, but never zero: a slight drag must not read as "off". */
export function fitAboveZero(value: number, range: Range): number {
  const fitted = fit(value, range);
  if (fitted > 0) return fitted;
  return range.stops?.find((stop) => stop > 0) ?? fit(fitted + range.step, range);
}

/** One VoiceOver swipe: a tenth of the range, or as many tenths as it takes to reach a new step. */
export function nudge(value: number, direction: 1 | -1, range: Range): number {
  const tenth = (range.max - range.min) / 10;
  for (let tenths = 1; tenths <= 10; tenths++) {
    const next = fit(value + direction * tenths * tenth, range);
    if ((next - value) * direction > 0) return next;
  }
  return value;
}

export const PERCENT: Range = { min: 0, max: 100, step: 1 };
