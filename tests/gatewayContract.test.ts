import { Characteristic } from '@homebridge/hap-nodejs';
import { buildHome, device } from '../dev/buildHome';
import { createFakeHomeGateway } from '../dev/fakeHomeGateway';
import { createHapHomeKit } from '../dev/node/hapHomeKit';
import { toHapHome } from '../dev/node/toHapHome';
import { createHomeKitGateway } from '../src/services/home/homeKitGateway';

// One suite for the fake and the real gateway, so that the fake can't drift.

const home = () =>
  buildHome(
    'Flat',
    {
      Hall: [
        device('light', 'Lamp', { power: false, brightness: 40 }),
        device('lock', 'Door', { lockState: 'locked' }),
        device('camera', 'Peephole'),
      ],
    },
    { Bright: { Lamp: { brightness: 100 } } },
  );

function fake() {
  const gateway = createFakeHomeGateway({ homes: [home()] });
  const lampId = gateway.homes[0].accessories[0].id;
  return {
    gateway,
    switchLampOn: () => gateway.change(lampId, 'power', true),
    unplugLamp: () => gateway.setReachable(lampId, false),
    revoke: () => gateway.setAccess('denied'),
    editHome: () => gateway.edit(() => {}),
    endStream: () => gateway.streams.forEach((end) => end()),
  };
}

function real() {
  const hapHome = toHapHome(home());
  const native = createHapHomeKit(hapHome);
  return {
    gateway: createHomeKitGateway(native),
    switchLampOn: () =>
      [...native.values.values()]
        .find(({ hap }) => hap instanceof Characteristic.On)
        .hap.updateValue(true),
    unplugLamp() {
      hapHome.devices[0].reachable = false;
      native.events.emit('onReachability', { id: '1', reachable: false });
    },
    revoke() {
      native.authorized = false;
      native.events.emit('onAccess', { authorized: false });
    },
    editHome: () => native.events.emit('onStructure'),
    endStream: () => native.events.emit('onStreamEnd', { id: '3' }),
  };
}

describe.each([
  ['fake', fake],
  ['real', real],
])('the %s gateway', (_, create) => {
  let outside, gateway, lamp, door, camera, listener;

  beforeEach(async () => {
    outside = create();
    gateway = outside.gateway;
    listener = jest.fn();
    [lamp, door, camera] = await gateway.listAccessories('home');
  });

  test('grants access', async () => {
    expect(await gateway.requestAccess()).toBe('granted');
  });

  test('lists homes', async () => {
    expect(await gateway.listHomes()).toEqual([{ id: 'home', name: 'Flat', isPrimary: true }]);
  });

  test('lists rooms, the Default Room among them', async () => {
    expect(await gateway.listRooms('home')).toEqual(home().rooms);
  });

  test('lists an accessory with its cached values and its ranges', () => {
    expect(lamp).toMatchObject({
      name: 'Lamp',
      kind: 'light',
      roomId: 'home:Hall',
      reachable: true,
      values: { power: false, brightness: 40 },
      characteristics: { brightness: { writable: true, range: { min: 0, max: 100, step: 1 } } },
    });
  });

  test('reads back what was written', async () => {
    await gateway.write(lamp.id, 'brightness', 75);
    expect(await gateway.read(lamp.id, 'brightness')).toBe(75);
  });

  test('refuses a value out of range', async () => {
    await expect(gateway.write(lamp.id, 'brightness', 101)).rejects.toMatchObject({
      failure: 'refused',
    });
  });

  test('refuses to write to a lock', async () => {
    await expect(gateway.write(door.id, 'lockState', 'unlocked')).rejects.toMatchObject({
      failure: 'refused',
    });
  });

  test('refuses an accessory that it does not have', async () => {
    await expect(gateway.read('gone', 'power')).rejects.toMatchObject({ failure: 'refused' });
  });

  test('reports a change from outside, and not its own', async () => {
    gateway.onChange(listener);
    await Promise.all([gateway.read(lamp.id, 'power'), gateway.read(lamp.id, 'brightness')]);
    await gateway.write(lamp.id, 'brightness', 75);
    outside.switchLampOn();
    expect(listener.mock.calls).toEqual([[lamp.id, 'power', true]]);
  });

  test('reports nothing to a listener that has left', () => {
    gateway.onReachability(listener)();
    outside.unplugLamp();
    expect(listener).not.toHaveBeenCalled();
  });

  test('reports lost reachability', () => {
    gateway.onReachability(listener);
    outside.unplugLamp();
    expect(listener.mock.calls).toEqual([[lamp.id, false]]);
  });

  test('gets no answer from an unreachable accessory', async () => {
    outside.unplugLamp();
    await expect(gateway.write(lamp.id, 'power', true)).rejects.toMatchObject({
      failure: 'noAnswer',
    });
  });

  test('reports an edit to the home', () => {
    gateway.onStructureChange(listener);
    outside.editHome();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports revoked access', () => {
    gateway.onAccessChange(listener);
    outside.revoke();
    expect(listener.mock.calls).toEqual([['denied']]);
  });

  test('lists nothing once access is revoked', async () => {
    outside.revoke();
    await expect(gateway.listHomes()).rejects.toMatchObject({ failure: 'denied' });
  });

  test('lists a scene with the rooms that it touches', async () => {
    expect(await gateway.listScenes('home')).toMatchObject([
      { name: 'Bright', roomIds: ['home:Hall'], lowersSecurity: false },
    ]);
  });

  test('runs a scene', async () => {
    await gateway.runScene('home:scene:Bright');
    expect(await gateway.read(lamp.id, 'brightness')).toBe(100);
  });

  test('says when a scene did not reach everything', async () => {
    outside.unplugLamp();
    await expect(gateway.runScene('home:scene:Bright')).rejects.toMatchObject({
      failure: 'partial',
    });
  });

  test('dates a snapshot', async () => {
    expect(await gateway.snapshot(camera.id)).toEqual({
      handle: expect.any(String),
      takenAt: Date.now(),
    });
  });

  test('reports the end of a stream', async () => {
    await gateway.cameraStream(camera.id, listener).started;
    outside.endStream();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
