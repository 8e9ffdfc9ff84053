import { Characteristic as C, Service as S } from '@homebridge/hap-nodejs';
import { adjustable, control, controls, labelOf, launchWith, pass, tap } from '../../support/app';
import { value } from '../../support/hap';

async function step(button, times = 1) {
  for (let taps = 0; taps < times; taps++) await tap(button);
  await pass(300);
}

const target = (celsius, range) => [value(C.TargetTemperature, celsius, range)];

test('73 °F on a half-degree device writes 23 and reads back as 73', async () => {
  const home = await launchWith(S.Thermostat, target(22, [10, 32, 0.5]), 'fahrenheit');
  await step('Raise Unit target');
  expect(home.written()).toEqual([[C.TargetTemperature, 23]]);
  expect(adjustable('Unit target')).toHaveTextContent('73°');
});

test('66 °F writes exactly 18.9', async () => {
  const home = await launchWith(S.Thermostat, target(18.3, [7.2, 33.3, 0.1]), 'fahrenheit');
  await step('Raise Unit target');
  expect(home.written()).toEqual([[C.TargetTemperature, 18.9]]);
});

test('stepping to the top writes exactly the maximum', async () => {
  const home = await launchWith(S.Thermostat, target(32.2, [7.2, 33.3, 0.1]), 'fahrenheit');
  await step('Raise Unit target', 4);
  expect(home.written()).toEqual([[C.TargetTemperature, 33.3]]);
});

test.each([
  [22, 1, 'Raise', 23],
  [22, 1, 'Lower', 21],
  [23.6, 0.1, 'Raise', 24],
  [23.6, 0.1, 'Lower', 23.5],
])('from %d in steps of %d, %s writes %d', async (from, size, button, expected) => {
  const home = await launchWith(S.Thermostat, target(from, [10, 32, size]));
  await step(`${button} Unit target`);
  expect(home.written()).toEqual([[C.TargetTemperature, expected]]);
});

test('only the modes that the device allows are offered', async () => {
  await launchWith(S.Thermostat, [
    value(C.TargetHeatingCoolingState, 1, [], { 'valid-values': [0, 1] }),
  ]);
  expect(['Off', 'Heat', 'Cool', 'Auto'].flatMap((mode) => controls(mode).map(labelOf))).toEqual([
    'Off',
    'Heat',
  ]);
});

const auto = (low, high) => [
  value(C.TargetHeatingCoolingState, 3),
  value(C.TargetTemperature, 21),
  value(C.HeatingThresholdTemperature, low),
  value(C.CoolingThresholdTemperature, high),
];

test('in Auto, raising the low end writes the heating threshold alone', async () => {
  const home = await launchWith(S.Thermostat, auto(21, 29.5));
  await step('Raise Unit heating target');
  expect(home.written()).toEqual([[C.HeatingThresholdTemperature, 21.5]]);
});

test('in Auto, the low end stops at the high one', async () => {
  const home = await launchWith(S.Thermostat, auto(21, 22));
  await step('Raise Unit heating target', 4);
  expect(home.written()).toEqual([[C.HeatingThresholdTemperature, 22]]);
});

const heaterCooler = (active) => [
  value(C.Active, active),
  value(C.TargetHeaterCoolerState, 2),
  value(C.HeatingThresholdTemperature, 20),
  value(C.CoolingThresholdTemperature, 24.5),
];

test('a heater-cooler in mode 2 reads Cool and moves its cooling threshold alone', async () => {
  const home = await launchWith(S.HeaterCooler, heaterCooler(1));
  await step('Raise Unit cooling target');
  expect(control('Cool')).toBeSelected();
  expect(home.written()).toEqual([[C.CoolingThresholdTemperature, 25]]);
});

test('choosing a mode turns a heater-cooler on', async () => {
  const home = await launchWith(S.HeaterCooler, heaterCooler(0));
  await tap('Heat');
  expect(home.written()).toEqual([
    [C.TargetHeaterCoolerState, 1],
    [C.Active, 1],
  ]);
});

test('null temperatures show a dash, and + writes nothing', async () => {
  const nulls = [C.TargetTemperature, C.CurrentTemperature, C.TargetHeatingCoolingState];
  const home = await launchWith(
    S.Thermostat,
    nulls.map((Type) => value(Type, null)),
    'fahrenheit',
  );
  await step('Raise Unit target');
  expect(labelOf(control('Unit'))).toBe('Unit, – · – now');
  expect(home.written()).toEqual([]);
});
