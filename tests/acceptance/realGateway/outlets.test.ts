import { Characteristic as C, Service as S } from '@homebridge/hap-nodejs';
import {
  control,
  controls,
  happen,
  labelOf,
  launchApp,
  launchWith,
  longPress,
  tap,
} from '../../support/app';
import { hapDevice, realHome, service, value } from '../../support/hap';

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
