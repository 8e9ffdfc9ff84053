import * as fc from 'fast-check';
import { buildHome, device } from '../../dev/buildHome';
import { PURCHASED } from '../../dev/fakeBilling';
import { elapse, launchStores } from '../support/world';

export const RUNS = {
  numRuns: Number(process.env.PROPERTY_RUNS ?? 60),
  seed: Number(process.env.PROPERTY_SEED ?? 1),
};

jest.setTimeout(60_000 + RUNS.numRuns * 200);

function home(id) {
  const lamp = (name) =>
    device('light', name, { power: true, brightness: 1, hue: 0, saturation: 0, colorTemp: 300 });
  return buildHome(
    id,
    {
      // These two claim to be switchable, so that only the app's own rule protects them.
      Hall: [
        device('lock', 'Lock', { lockState: 'locked', power: false }),
        device('garage', 'Garage', { doorState: 'closed', power: false }),
      ],
      Den: [lamp('Lamp'), device('thermostat', 'Heating', { hvacMode: 'heat', targetTemp: 20 })],
      Attic: [lamp('Paid Lamp')],
    },
    {},
    id,
  );
}

const delay = fc.constantFrom(0, 0, 0, 50, 700, 3000, 12_000);

/** Quick, slow, late, failed or hung. Unequal delays reorder the replies. */
const behaviour = fc.oneof(
  { weight: 6, arbitrary: fc.record({ latencyMs: delay, replyMs: delay }) },
  {
    weight: 2,
    arbitrary: fc.record({ latencyMs: delay, failure: fc.constantFrom('noAnswer', 'refused') }),
  },
  { weight: 1, arbitrary: fc.constant({ latencyMs: Infinity }) },
);

const anyName = fc.constantFrom('Lamp', 'Paid Lamp', 'Lock', 'Garage');
const setting = (name, type, value) => fc.record({ name, type: fc.constant(type), value });
const lampName = fc.constantFrom('Lamp', 'Lamp', 'Paid Lamp');

const change = fc.oneof(
  { weight: 3, arbitrary: setting(anyName, 'power', fc.boolean()) },
  { weight: 3, arbitrary: setting(lampName, 'brightness', fc.integer({ min: 0, max: 100 })) },
  setting(lampName, 'hue', fc.integer({ min: 0, max: 360 })),
  setting(lampName, 'colorTemp', fc.integer({ min: 153, max: 454 })),
  setting(fc.constant('Heating'), 'targetTemp', fc.integer({ min: 10, max: 32 })),
  setting(
    fc.constant('Lock'),
    'lockState',
    fc.constantFrom('locked', 'locked', 'unlocked', 'jammed', null),
  ),
  setting(fc.constant('Garage'), 'doorState', fc.constantFrom('closed', 'closed', 'opening', null)),
);

const stepOf = (weight, does, fields = {}) => ({
  weight,
  arbitrary: fc.record({ does: fc.constant(does), ...fields }),
});
const mostlyTrue = { yes: fc.constantFrom(true, true, false) };

const step = fc.oneof(
  stepOf(12, 'user', { change }),
  stepOf(6, 'outside', { change }),
  stepOf(10, 'wait', { ms: fc.constantFrom(10, 300, 1500, 2000, 11_000) }),
  stepOf(1, 'allOff'),
  stepOf(2, 'reachable', { name: anyName, ...mostlyTrue }),
  stepOf(1, 'granted', mostlyTrue),
  stepOf(1, 'online', mostlyTrue),
  stepOf(1, 'inFront', mostlyTrue),
  stepOf(1, 'pro', mostlyTrue),
  stepOf(1, 'edit'),
  stepOf(1, 'switchHome', { id: fc.constantFrom('home', 'other') }),
);

export const randomRun = fc.record({
  behaviours: fc.array(behaviour, { minLength: 1, maxLength: 12 }),
  steps: fc.array(step, { maxLength: 40, size: 'max' }),
});

/** Plays a run. `onCall` sees each call to a device, and `afterStep` the state after each step. */
export async function play({ behaviours, steps }, { onCall, afterStep, atRest }) {
  const world = await launchStores({
    homes: [home('home'), home('other')],
    settings: { selectedHomeId: 'home' },
  });
  const { app, billing, gateway, phone } = world;
  const facts = { granted: true, online: true, inFront: true, pro: true, homeId: 'home' };
  const devices = () => gateway.homes.find((one) => one.home.id === facts.homeId).accessories;
  const named = (name) => devices().find((one) => one.name === name);
  const view = { app, facts, devices };

  let calls = 0;
  gateway.behave = (call) => {
    onCall?.(call, view);
    const next = behaviours[calls++ % behaviours.length];
    return call.type ? next : { replyMs: Math.min(next.replyMs ?? 0, 700) };
  };

  const actions = {
    user: ({ change: { name, type, value } }) =>
      void app.writes.change(named(name).id, { [type]: value }),
    outside({ change: { name, type, value } }) {
      // HomeKit reports nothing to a phone that is offline or has the app in the background.
      if (facts.online && facts.inFront) gateway.change(named(name).id, type, value);
      else named(name).values = { ...named(name).values, [type]: value };
    },
    wait: ({ ms }) => elapse(ms),
    allOff: () => app.lights.allOff(),
    reachable: ({ name, yes }) => gateway.setReachable(named(name).id, yes),
    granted: ({ yes }) => gateway.setAccess(yes ? 'granted' : 'denied'),
    online: ({ yes }) => phone.setOnline(yes),
    inFront: ({ yes }) => phone.setPresence(yes ? 'active' : 'background'),
    pro: ({ yes }) => billing.announce(yes ? PURCHASED : { status: 'revoked' }),
    edit: () => gateway.edit(() => {}),
    switchHome({ id }) {
      facts.homeId = id;
      app.discovery.chooseHome(id);
    },
  };

  const reconnect = ['granted', 'online', 'inFront'].map((does) => ({ does, yes: true }));
  try {
    for (const next of [...steps, ...reconnect]) {
      if (next.does in facts) facts[next.does] = next.yes;
      await actions[next.does](next);
      await elapse();
      afterStep?.(view);
    }
    await elapse(5000);
    behaviours = [{}];
    await elapse(90_000);
    atRest?.(view);
  } finally {
    app.stop();
    world.database.close();
    jest.clearAllTimers();
  }
}
