import { Characteristic as C, Service as S } from '@homebridge/hap-nodejs';
import { screen } from '@testing-library/react-native';
import {
  adjustable,
  control,
  controls,
  happen,
  holdSlider,
  labelOf,
  launchApp,
  longPress,
  pass,
  security,
  slide,
  tap,
} from '../support/app';
import { hapDevice, realHome, service, value } from '../support/hap';

// The whole app over the real gateway, with hap-nodejs as the device.

async function launchWith(Type, characteristics, unit = 'celsius') {
  const home = realHome(hapDevice('Unit', service(Type, characteristics)));
  await launchApp({ gateway: home.gateway, before: ({ phone }) => (phone.unit = unit) });
  return home;
}

async function step(button, times = 1) {
  for (let taps = 0; taps < times; taps++) await tap(button);
  await pass(300);
}

const target = (celsius, range) => [value(C.TargetTemperature, celsius, range)];
const lamp = (on, brightness) => [value(C.On, on), value(C.Brightness, brightness)];
const colorLamp = () => [
  ...lamp(true, 50),
  value(C.Hue, 0),
  value(C.Saturation, 0),
  value(C.ColorTemperature, 200),
];

test('a tap on a tile changes the accessory', async () => {
  const home = await launchWith(S.Outlet, [value(C.On, false)]);
  await tap('Unit');
  expect(home.hap(C.On).value).toBe(true);
});

test('a change on the accessory moves the tile', async () => {
  const home = await launchWith(S.Outlet, [value(C.On, false)]);
  await happen(() => home.hap(C.On).updateValue(true));
  expect(control('Unit')).toBeChecked();
});

describe('thermostats', () => {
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
});

describe('fans', () => {
  const fan = (speed, range) => [value(C.On, true), value(C.RotationSpeed, speed, range)];

  test.each([
    [33, 25],
    [67, 75],
    [3, 25],
  ])('on a four-speed fan, a drag to %d percent writes %d', async (dragged, written) => {
    const home = await launchWith(S.Fan, fan(50, [0, 100, 25]));
    await slide('Unit speed', dragged);
    expect(home.written()).toEqual([[C.RotationSpeed, written]]);
  });

  test('speed 2 of 3 reads 67 %', async () => {
    await launchWith(S.Fan, fan(2, [0, 3, 1]));
    expect(labelOf(control('Unit'))).toBe('Unit, 67 %');
  });

  test('a third of a three-speed fan is speed 1', async () => {
    const home = await launchWith(S.Fan, fan(2, [0, 3, 1]));
    await slide('Unit speed', 33);
    expect(home.written()).toEqual([[C.RotationSpeed, 1]]);
  });

  test('dragging to zero writes Active 0 and leaves the active count', async () => {
    const home = await launchWith(S.Fanv2, [value(C.Active, 1), value(C.RotationSpeed, 60)]);
    await slide('Unit speed', 0);
    expect(home.written()).toEqual([[C.Active, 0]]);
    expect(labelOf(control('Active'))).toBe('Active: 0');
  });
});

describe('lamps', () => {
  async function dimTo70AndFade() {
    const home = await launchWith(S.Lightbulb, lamp(true, 1));
    await longPress('Unit');
    await slide('Brightness', 70);
    const seen = [];
    for (const stage of [5, 40, 70]) {
      await happen(() => home.hap(C.Brightness).updateValue(stage), 200);
      seen.push(adjustable('Brightness').props['aria-valuetext']);
    }
    return { home, seen };
  }

  test('the slider holds while the lamp reports its fade', async () => {
    const { seen } = await dimTo70AndFade();
    expect(seen).toEqual(['70 %', '70 %', '70 %']);
  });

  test('a change from elsewhere after the fade moves the slider', async () => {
    const { home } = await dimTo70AndFade();
    await happen(() => home.hap(C.Brightness).updateValue(15));
    expect(adjustable('Brightness')).toHaveAccessibilityValue({ text: '15 %' });
  });

  test('an event never causes a write', async () => {
    const { home } = await dimTo70AndFade();
    await pass(5000);
    expect(home.written()).toEqual([[C.Brightness, 70]]);
  });

  test('an echo does not move the slider under the finger', async () => {
    const home = await launchWith(S.Lightbulb, lamp(true, 10));
    await longPress('Unit');
    const finger = holdSlider('Brightness');
    await finger.move(60);
    await pass(5000);
    await happen(() => home.hap(C.Brightness).updateValue(20));
    expect(finger.value()).toBe(60);
  });

  test('a drag through every value is one write', async () => {
    const home = await launchWith(S.Lightbulb, lamp(true, 100));
    await longPress('Unit');
    await slide('Brightness', 99, 98, 97, 96, 95, 94, 93, 92, 91, 90);
    await pass(1000);
    expect(home.written()).toEqual([[C.Brightness, 90]]);
  });

  test('a tap writes only power, and the lamp reads its old brightness', async () => {
    const home = await launchWith(S.Lightbulb, lamp(false, 40));
    await tap('Unit');
    expect(home.written()).toEqual([[C.On, true]]);
    expect(labelOf(control('Unit'))).toBe('Unit, 40 %');
  });

  async function pickAfterFailed(first, second) {
    const home = await launchWith(S.Lightbulb, colorLamp());
    await longPress('Unit');
    home.home.devices[0].reachable = false;
    await tap(first);
    home.home.devices[0].reachable = true;
    await tap(second);
    await pass(3000);
    return home.written();
  }

  test('picking a colour drops a white that was due for retry', async () => {
    expect(await pickAfterFailed('Warm', 'Green')).toEqual([
      [C.Hue, 120],
      [C.Saturation, 100],
    ]);
  });

  test('picking a white drops a colour that was due for retry', async () => {
    expect(await pickAfterFailed('Green', 'Warm')).toEqual([[C.ColorTemperature, 370]]);
  });

  test('picking a colour drops a white that was waiting its turn', async () => {
    const home = await launchWith(S.Lightbulb, colorLamp());
    home.native.latencyMs = () => 500;
    await longPress('Unit');
    for (const preset of ['Warm', 'Cool', 'Green']) await tap(preset);
    await pass(3000);
    expect(home.written()).toEqual([
      [C.ColorTemperature, 370],
      [C.Hue, 120],
      [C.Saturation, 100],
    ]);
  });

  test('colour temperature is linear in mireds and labelled in kelvin', async () => {
    const home = await launchWith(S.Lightbulb, [
      value(C.On, true),
      value(C.ColorTemperature, 300, [50, 400]),
    ]);
    await longPress('Unit');
    const finger = holdSlider('Color temperature');
    await finger.release(finger.middle());
    expect(home.written()).toEqual([[C.ColorTemperature, 225]]);
    expect(adjustable('Color temperature')).toHaveAccessibilityValue({ text: '4450 K' });
  });

  test('a lamp without colour gets no colour controls', async () => {
    await launchWith(S.Lightbulb, lamp(true, 50));
    await longPress('Unit');
    expect(screen.getAllByRole('adjustable').map(labelOf)).toEqual(['Brightness']);
  });
});

describe('locks and doors', () => {
  const lock = (current) => [value(C.LockCurrentState, current), value(C.LockTargetState, 1)];

  test.each([
    [0, 'Unlocked', '1 unlocked'],
    [1, 'Locked', 'All secure'],
    [2, 'Jammed', '1 jammed'],
    [3, 'Unknown', '1 unknown'],
    [null, '–', '1 unknown'],
  ])('with its target at locked, a lock in state %s reads %s', async (state, tile, summary) => {
    await launchWith(S.LockMechanism, lock(state));
    expect([labelOf(control('Unit')), security()]).toEqual([`Unit, ${tile}`, summary]);
  });

  test('a stopped garage door counts as open', async () => {
    await launchWith(S.GarageDoorOpener, [value(C.CurrentDoorState, 4)]);
    expect([labelOf(control('Unit')), security()]).toEqual(['Unit, Stopped', '1 open']);
  });

  test('a locked lock and a closed door are not on', async () => {
    const both = hapDevice(
      'Unit',
      service(S.LockMechanism, lock(1)),
      service(S.GarageDoorOpener, [value(C.CurrentDoorState, 1)]),
    );
    await launchApp({ gateway: realHome(both).gateway });
    expect(screen.queryAllByRole('switch')).toEqual([]);
    expect(labelOf(control('Active'))).toBe('Active: 0');
  });
});

test('of four devices with one name, only the one touched changes', async () => {
  const plug = hapDevice('Plug', service(S.Outlet, [value(C.On, false)]));
  await launchApp({ gateway: realHome(plug, plug, plug, plug).gateway });
  await tap(controls('Plug')[2]);
  await longPress(controls('Plug')[2]);
  expect(controls('Plug').map(labelOf)).toEqual([
    'Plug, Off',
    'Plug, Off',
    'Plug, On, Pinned',
    'Plug, Off',
  ]);
});
