import { Characteristic as C, Service as S } from '@homebridge/hap-nodejs';
import { screen } from '@testing-library/react-native';
import { control, labelOf, launchApp, launchWith, security } from '../../support/app';
import { hapDevice, realHome, service, value } from '../../support/hap';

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
