import { Characteristic as C, Service as S } from '@homebridge/hap-nodejs';
import { hapDevice, service, tilesOf, value } from '../../../tests/support/hap';
import { statusText } from '../../i18n/status';
import { mapDevice } from './mapDevice';
import { nativeDevices } from './nativeData';

const on = [value(C.On, true)];
const tiles = (...services) => tilesOf(hapDevice('Unit', ...services));
const summary = async (...services) =>
  (await tiles(...services)).map(
    (tile) => `${tile.kind}: ${statusText({ ...tile, pending: {} }, 'celsius')}`,
  );
const names = async (...services) => (await tiles(...services)).map(({ name }) => name);
const position = (percent, state = 2) => [
  value(C.CurrentPosition, percent),
  value(C.PositionState, state),
];

test.each([
  ['switch: On', service(S.Switch, on)],
  ['light: On', service(S.Outlet, on, { associatedType: S.Lightbulb.UUID })],
  ['fan: On', service(S.Switch, on, { associatedType: S.Fanv2.UUID })],
  ['fan: 40 %', service(S.AirPurifier, [value(C.Active, 1), value(C.RotationSpeed, 40)])],
  [
    'thermostat: Auto · 20°',
    service(S.HeaterCooler, [value(C.TargetHeaterCoolerState, 0), value(C.TargetTemperature, 20)]),
  ],
  [
    'garage: Closed · Obstructed',
    service(S.GarageDoorOpener, [value(C.CurrentDoorState, 1), value(C.ObstructionDetected, true)]),
  ],
  ['blind: 40 % open', service(S.Window, position(40))],
  ['blind: Opening', service(S.WindowCovering, position(0, 1))],
  ['door: Closed', service(S.Door, position(0))],
  ['door: Open', service(S.Door, position(5))],
  ['door: –', service(S.Door, position(null))],
  ['alarm: Triggered', service(S.SecuritySystem, [value(C.SecuritySystemCurrentState, 4)])],
  ['sensor: Open', service(S.ContactSensor, [value(C.ContactSensorState, 1)])],
  ['sensor: Leak detected', service(S.LeakSensor, [value(C.LeakDetected, 1)])],
  ['sensor: Smoke detected', service(S.SmokeSensor, [value(C.SmokeDetected, 1)])],
  [
    'sensor: No carbon monoxide',
    service(S.CarbonMonoxideSensor, [value(C.CarbonMonoxideDetected, 0)]),
  ],
  ['sensor: Occupied', service(S.OccupancySensor, [value(C.OccupancyDetected, 1)])],
  ['sensor: Poor air', service(S.AirQualitySensor, [value(C.AirQuality, 5)])],
  ['other: Not supported', service(S.Television, [value(C.Active, 1)])],
])('a service maps to "%s"', async (expected, one) => {
  expect(await summary(one)).toEqual([expected]);
});

test.each(['43', '00000043', '00000043-0000-1000-8000-0026bb765291'])(
  'the type %s is a lightbulb',
  async (UUID) => {
    expect(await summary(service({ UUID }, on))).toEqual(['light: On']);
  },
);

test("a maker's own type that starts like Apple's is not Apple's", async () => {
  expect(await summary(service({ UUID: '00000043-0000-1000-8000-001122334455' }, on))).toEqual([
    'other: Not supported',
  ]);
});

test.each([
  [1, 'On'],
  [0, 'Off'],
  [null, '–'],
  ['yes', '–'],
  [2, '–'],
])('power %p reads %s', async (raw, text) => {
  expect(await summary(service(S.Outlet, [value(C.On, raw)]))).toEqual([`outlet: ${text}`]);
});

test.each([250, -1, '50', NaN])('the brightness %p is unknown', async (raw) => {
  const [light] = await tiles(service(S.Lightbulb, [value(C.Brightness, raw)]));
  expect(light.values.brightness).toBeNull();
});

test.each([true, '1', 7])('the lock state %p is not Locked', async (raw) => {
  expect(await summary(service(S.LockMechanism, [value(C.LockCurrentState, raw)]))).toEqual([
    'lock: –',
  ]);
});

test.each([
  [[], { min: 140, max: 500, step: 1 }],
  [[153, 454], { min: 153, max: 454, step: 1 }],
  [[400, 100, 0], { min: 140, max: 500, step: 1 }],
])('the colour temperature range %j becomes %j', async (given, range) => {
  const [light] = await tiles(service(S.Lightbulb, [value(C.ColorTemperature, 200, given)]));
  expect(light.characteristics.colorTemp.range).toEqual(range);
});

test('a camera with several streams is one tile', async () => {
  const stream = service(S.CameraRTPStreamManagement);
  expect(await summary(stream, stream, service(S.Microphone))).toEqual(['camera: Camera']);
});

test("a device's sensors are one tile", async () => {
  expect(
    await summary(
      service(S.TemperatureSensor, [value(C.CurrentTemperature, 21.46)]),
      service(S.HumiditySensor, [value(C.CurrentRelativeHumidity, 40)]),
      service(S.MotionSensor, [value(C.MotionDetected, true)]),
    ),
  ).toEqual(['sensor: 21.5° · 40 % humidity · Motion']);
});

test('one open contact among several makes the tile open', async () => {
  const contacts = [0, 1, 0].map((state) =>
    service(S.ContactSensor, [value(C.ContactSensorState, state)]),
  );
  expect(await summary(...contacts)).toEqual(['sensor: Open']);
});

test("a low battery marks the device's tile", async () => {
  expect(
    await summary(service(S.Switch, on), service(S.Battery, [value(C.StatusLowBattery, 1)])),
  ).toEqual(['switch: On · Low battery']);
});

test('a bridge gets no tile', async () => {
  const bridge = hapDevice('Hub', service({ UUID: '9715BF53-AB63-4449-8DC7-2785D617390A' }));
  expect(await tilesOf(bridge, hapDevice('Plug', service(S.Outlet, on)))).toMatchObject([
    { name: 'Plug' },
  ]);
});

test('a device with only bookkeeping gets no tile', async () => {
  expect(await tiles(service(S.ProtocolInformation))).toEqual([]);
});

test('a heater-cooler beside valves is read-only', async () => {
  const heater = service(S.HeaterCooler, [
    value(C.Active, 1),
    value(C.TargetHeaterCoolerState, 1),
    value(C.HeatingThresholdTemperature, 20),
  ]);
  const [shower] = await tiles(heater, service(S.Valve));
  expect(Object.values(shower.characteristics).map(({ writable }) => writable)).toEqual([
    false,
    false,
  ]);
});

test('a malformed device, service or characteristic is dropped alone', () => {
  const outlet = {
    id: 'a',
    type: '47',
    characteristics: [{ type: 25 }, { id: 'b', type: '25', value: 1 }],
  };
  const devices = nativeDevices.parse([
    null,
    { id: '1', roomId: 'hall', name: 5, services: ['?', outlet] },
  ]);
  expect(devices.flatMap(mapDevice)).toMatchObject([
    { accessory: { name: 'Outlet', values: { power: true } } },
  ]);
});

describe('names', () => {
  test("a service's own is trimmed, and an empty one gives way to the device's", async () => {
    expect(
      await names(service(S.Outlet, on, { name: ' USB  ' }), service(S.Outlet, on, { name: ' ' })),
    ).toEqual(['USB', 'Unit']);
  });

  test('two kinds with one name gain their kinds', async () => {
    expect(await names(service(S.Lightbulb, on), service(S.Fan, on))).toEqual([
      'Unit Light',
      'Unit Fan',
    ]);
  });

  test('two of one kind with one name gain numbers', async () => {
    expect(await names(service(S.Outlet, on), service(S.Outlet, on))).toEqual(['Unit 1', 'Unit 2']);
  });
});
