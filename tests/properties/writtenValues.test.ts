import { Characteristic as C, Service as S } from '@homebridge/hap-nodejs';
import * as fc from 'fast-check';
import { stepTemperature, toDisplay } from '../../src/domain/temperature';
import { hapDevice, realHome, service, value } from '../support/hap';
import { elapse, launchStores } from '../support/world';
import { RUNS } from './randomRuns';

async function rawWrites(Service, characteristic, change) {
  const home = realHome(hapDevice('Unit', service(Service, [characteristic])));
  const { app, database } = await launchStores({ gateway: home.gateway });
  void app.writes.change(app.accessories.all()[0].id, change);
  await elapse();
  app.stop();
  database.close();
  return home.written().map(([, written]) => written);
}

const whole = fc.tuple(
  fc.nat(200),
  fc.integer({ min: 25, max: 400 }),
  fc.integer({ min: 1, max: 25 }),
);
const fractional = fc
  .tuple(
    fc.nat(300),
    fc.integer({ min: 340, max: 1000 }),
    fc.constantFrom(0.1, 0.25, 0.5, 1, 2, 5, 100 / 3),
  )
  .map(([min, span, step]) => [min / 10, span / 10, step]);

const numeric = fc.oneof(
  fc.tuple(
    fc.constantFrom(
      [S.Lightbulb, C.Brightness, 'brightness'],
      [S.Lightbulb, C.ColorTemperature, 'colorTemp'],
      [S.Window, C.TargetPosition, 'targetPosition'],
    ),
    whole,
  ),
  fc.tuple(
    fc.constantFrom(
      [S.Lightbulb, C.Hue, 'hue'],
      [S.Fan, C.RotationSpeed, 'fanSpeed'],
      [S.Thermostat, C.TargetTemperature, 'targetTemp'],
    ),
    fractional,
  ),
);

test('every written number is in range and on a step, for any metadata', () =>
  fc.assert(
    fc.asyncProperty(
      numeric,
      fc.integer({ min: 1, max: 60_000 }),
      async ([[Service, Type, type], [min, span, step]], hundredths) => {
        const [written] = await rawWrites(Service, value(Type, min, [min, min + span, step]), {
          [type]: hundredths / 100,
        });
        const steps = (written - min) / step;
        expect(written).toBeGreaterThanOrEqual(min);
        expect(written).toBeLessThanOrEqual(min + span);
        expect(steps).toBeCloseTo(Math.round(steps), 5);
      },
    ),
    RUNS,
  ));

test('every written mode is one that the device allows', () => {
  const modes = ['off', 'heat', 'cool', 'auto'];
  return fc.assert(
    fc.asyncProperty(
      fc.subarray([0, 1, 2, 3], { minLength: 1 }),
      fc.nat(3),
      async (allowed, code) => {
        const mode = value(C.TargetHeatingCoolingState, allowed[0], [], {
          'valid-values': allowed,
        });
        expect(await rawWrites(S.Thermostat, mode, { hvacMode: modes[code] })).toEqual(
          allowed.filter((one) => one === code),
        );
      },
    ),
    RUNS,
  );
});

test('short of a limit, every tap changes the temperature shown', () => {
  const units = fc.constantFrom('celsius', 'fahrenheit');
  fc.assert(
    fc.property(
      fc.integer({ min: 150, max: 250 }),
      fc.constantFrom(0.1, 0.5, 1, 2, 5),
      units,
      fc.constantFrom(1, -1),
      (tenths, step, unit, direction) => {
        const next = stepTemperature(tenths / 10, direction, { min: 4.5, max: 38, step }, unit);
        expect(next).not.toBeNull();
        expect(Math.sign(toDisplay(next, unit) - toDisplay(tenths / 10, unit))).toBe(direction);
      },
    ),
    RUNS,
  );
});
