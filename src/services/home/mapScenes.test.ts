import { Characteristic as C, Service as S } from '@homebridge/hap-nodejs';
import { mapScenes } from './mapScenes';
import { nativeScenes } from './nativeData';

const map = (scene) =>
  mapScenes(nativeScenes.parse([{ id: 's', name: 'Scene', ...scene }]), 'home');

test.each([
  ['unlocks a lock', true, S.LockMechanism, C.LockTargetState, 0],
  ['locks a lock', false, S.LockMechanism, C.LockTargetState, 1],
  ['sets a lock to nobody knows what', true, S.LockMechanism, C.LockTargetState, undefined],
  ['opens a garage door', true, S.GarageDoorOpener, C.TargetDoorState, 0],
  ['closes a garage door', false, S.GarageDoorOpener, C.TargetDoorState, 1],
  ['opens a motorised door', true, S.Door, C.TargetPosition, 10],
  ['opens a blind', false, S.WindowCovering, C.TargetPosition, 100],
  ['disarms an alarm', true, S.SecuritySystem, C.SecuritySystemTargetState, 3],
  ['arms an alarm', false, S.SecuritySystem, C.SecuritySystemTargetState, 1],
])('a scene that %s lowers security: %s', (_, lowersSecurity, Service, Type, value) => {
  const action = { roomId: 'hall', serviceType: Service.UUID, type: Type.UUID, value };
  expect(map({ actions: [action] })).toMatchObject([{ lowersSecurity }]);
});

test('a scene that only plays music is listed', () => {
  expect(map({ actions: [{}] })).toMatchObject([{ roomIds: [], lowersSecurity: false }]);
});

test('an empty scene is hidden', () => {
  expect(map({ actions: [] })).toEqual([]);
});

test("an automation's scene is hidden", () => {
  expect(map({ ownedByTrigger: true, actions: [{}] })).toEqual([]);
});
