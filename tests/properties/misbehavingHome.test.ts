import * as fc from 'fast-check';
import { summarize } from '../../src/domain/security';
import { isConnected } from '../../src/store/environment';
import { play, randomRun, RUNS } from './randomRuns';

const forEveryRun = (check) => fc.assert(fc.asyncProperty(randomRun, check), RUNS);

test('once all is quiet, every reachable tile equals its device and nothing is pending', () =>
  forEveryRun((run) =>
    play(run, {
      atRest({ app, devices }) {
        for (const { id, reachable, values } of devices()) {
          expect(app.accessories.get(id)).toMatchObject(
            reachable ? { reachable, values, checking: false } : { reachable },
          );
          expect(app.accessories.get(id).pending).toEqual({});
        }
      },
    }),
  ));

test('an older value is never written after a newer one', () =>
  forEveryRun(async (run) => {
    // Each brightness is its step's number, so a written value tells its own age.
    const steps = run.steps.map((step, index) =>
      step.change?.type === 'brightness'
        ? { ...step, change: { ...step.change, value: index + 1 } }
        : step,
    );
    const written = {};
    await play(
      { ...run, steps },
      {
        onCall: ({ name, id, type, value }) =>
          name === 'write' && type === 'brightness' && (written[id] ??= []).push(value),
      },
    );
    for (const values of Object.values(written))
      expect(values).toEqual(values.toSorted((a, b) => a - b));
  }));

test('nothing is written to a lock or garage door, or while offline, denied or past the free limit', () =>
  forEveryRun(async (run) => {
    const forbidden = [];
    await play(run, {
      onCall(call, { facts }) {
        if (call.name !== 'write') return;
        const isRoomAllowed = call.id.includes('Den') || (call.id.includes('Attic') && facts.pro);
        if (!isRoomAllowed || !facts.online || !facts.granted) forbidden.push({ call, ...facts });
      },
    });
    expect(forbidden).toEqual([]);
  }));

test('All secure shows only when it is true', () =>
  forEveryRun((run) =>
    play(run, {
      afterStep({ app, devices }) {
        const { level } = summarize(
          app.status.getState().security,
          isConnected(app.environment.getState()),
        );
        if (level !== 'secure') return;
        expect(devices().slice(0, 2)).toMatchObject([
          { reachable: true, values: { lockState: 'locked' } },
          { reachable: true, values: { doorState: 'closed' } },
        ]);
      },
    }),
  ));

test('nothing from the previous home shows in this one', () =>
  forEveryRun((run) =>
    play(run, {
      afterStep({ app, facts }) {
        expect(app.accessories.all().filter(({ id }) => !id.startsWith(facts.homeId))).toEqual([]);
      },
    }),
  ));
