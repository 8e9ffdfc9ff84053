import { fit, fitAboveZero, nudge } from './range';

test.each([
  ['is clamped', 140, { min: 0, max: 100, step: 1 }, 100],
  ['snaps to steps counted from the minimum', 21, { min: 4.5, max: 32, step: 2 }, 20.5],
  ['stays on a step when the maximum is not', 32, { min: 4.5, max: 32, step: 5 }, 29.5],
  ['carries no float dust', 0.3, { min: 0, max: 1, step: 0.1 }, 0.3],
  ['reaches the top through 32-bit steps', 38, { min: 10, max: 38, step: Math.fround(0.1) }, 38],
  ['takes the nearest listed stop', 60, { min: 0, max: 100, step: 1, stops: [0, 33, 67, 100] }, 67],
])('a value %s', (_, value, range, expected) => {
  expect(fit(value, range)).toBe(expected);
});

test('anything above zero takes at least the first step', () => {
  expect(fitAboveZero(1, { min: 0, max: 100, step: 10 })).toBe(10);
});

test('a VoiceOver swipe reaches the next step of a coarse device', () => {
  expect(nudge(50, -1, { min: 0, max: 100, step: 25 })).toBe(25);
});
