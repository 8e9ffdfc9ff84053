import { Characteristic as C, Service as S } from '@homebridge/hap-nodejs';
import { control, labelOf, launchWith, slide } from '../../support/app';
import { value } from '../../support/hap';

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
