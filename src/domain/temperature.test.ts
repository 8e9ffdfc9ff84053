import { stepTemperature, toDisplay } from './temperature';

test.each([0.1, 0.5])('in steps of %d °C, every whole °F is reached and reads back', (step) => {
  const range = { min: 10, max: 32, step };
  const shown = [];
  for (
    let celsius = 10;
    celsius !== null;
    celsius = stepTemperature(celsius, 1, range, 'fahrenheit')
  ) {
    shown.push(toDisplay(celsius, 'fahrenheit'));
  }
  expect(shown).toEqual(Array.from({ length: 41 }, (_, index) => 50 + index));
});

test("a value between a coarse device's steps moves to the next one", () => {
  const range = { min: 4.5, max: 32, step: 5 };
  expect([1, -1].map((direction) => stepTemperature(21, direction, range, 'celsius'))).toEqual([
    24.5, 19.5,
  ]);
});
