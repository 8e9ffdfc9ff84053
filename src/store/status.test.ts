import { device } from '../../dev/buildHome';
import { launchStores } from '../../tests/support/world';
import { summarize } from '../domain/security';
import { securityTexts } from '../i18n/status';

const lock = (lockState, more) => device('lock', 'Lock', { lockState }, more);
const sensor = (values, more) => device('sensor', 'Sensor', values, more);
const offline = { reachable: false };

test.each([
  ['No locks', [sensor({ contact: 'closed' }), device('alarm', 'Alarm', { alarmState: 'away' })]],
  [
    'All secure',
    [lock('locked'), device('garage', 'Garage', { doorState: 'closed' }), sensor({ smoke: false })],
  ],
  [
    '2 unlocked, 1 jammed, 1 unknown',
    [lock('unlocked'), lock('unlocked'), lock('jammed'), lock(null)],
  ],
  ['1 offline', [lock('locked'), lock('locked', offline)]],
  ['1 offline', [lock('locked'), sensor({ contact: 'closed' }, offline)]],
  ['1 obstructed', [device('garage', 'Garage', { doorState: 'closed', obstructed: true })]],
  ['1 unknown', [device('garage', 'Garage', { doorState: null })]],
  ['1 open', [device('door', 'Gate', { doorState: 'closing' })]],
  ['1 open', [lock('locked'), sensor({ contact: 'open' })]],
  ['Smoke detected', [lock('unlocked'), sensor({ smoke: true })]],
  ['Carbon monoxide', [lock('locked'), sensor({ carbonMonoxide: true })]],
  ['Leak detected', [sensor({ leak: true })]],
  ['Alarm triggered', [lock('locked'), device('alarm', 'Alarm', { alarmState: 'triggered' })]],
])('the summary says "%s" (case %#)', async (text, devices) => {
  const { app } = await launchStores({ rooms: { Hall: devices } });
  expect(securityTexts(summarize(app.status.getState().security, true)).join(', ')).toBe(text);
});

test('power, an unlocked lock and an open door are active, and an offline device is not', async () => {
  const { app } = await launchStores({
    rooms: {
      Counted: [
        device('fan', 'Fan', { power: true }),
        lock('unlocked'),
        device('garage', 'Garage', { doorState: 'opening' }),
      ],
      Uncounted: [
        device('fan', 'Fan', { power: true }, offline),
        lock('locked'),
        device('garage', 'Garage', { doorState: null }),
      ],
    },
  });
  expect(app.status.getState().activeByRoom).toEqual({ 'home:Counted': 3 });
});
