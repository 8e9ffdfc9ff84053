import { Characteristic as C, Service as S } from '@homebridge/hap-nodejs';
import { screen } from '@testing-library/react-native';
import {
  adjustable,
  control,
  happen,
  holdSlider,
  labelOf,
  launchWith,
  longPress,
  pass,
  slide,
  tap,
} from '../../support/app';
import { value } from '../../support/hap';

const lamp = (on, brightness) => [value(C.On, on), value(C.Brightness, brightness)];
const colorLamp = () => [
  ...lamp(true, 50),
  value(C.Hue, 0),
  value(C.Saturation, 0),
  value(C.ColorTemperature, 200),
];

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
