import { buildHome, device, type FakeHome } from './buildHome';

export function demoHome(): FakeHome {
  return buildHome(
    'Maple House',
    {
      'Living Room': [
        device('light', 'Ceiling Light', { power: true, brightness: 70, colorTemp: 370 }),
        device('light', 'Floor Lamp', {
          power: true,
          brightness: 20,
          hue: 275,
          saturation: 70,
          colorTemp: 300,
        }),
        device('light', 'Reading Lamp', { power: false, brightness: 40 }),
        device('outlet', 'Television', { power: true }),
        device('thermostat', 'Thermostat', {
          hvacMode: 'heat',
          hvacState: 'heating',
          currentTemp: 20.5,
          targetTemp: 21,
          heatThreshold: 19,
          coolThreshold: 24,
        }),
        device('fan', 'Ceiling Fan', { power: false, fanSpeed: 50 }),
        device('blind', 'Window Blinds', { position: 60, targetPosition: 60, movement: 'stopped' }),
        device('sensor', 'Patio Door', { contact: 'closed', lowBattery: true }),
        device('sensor', 'Air Monitor', { humidity: 46, airQuality: 'good' }),
      ],
      Entrance: [
        device('light', 'Hall Light', { power: true, brightness: 55 }),
        device('light', 'Porch Light', { power: false, brightness: 100 }, { reachable: false }),
        device('outlet', 'Boot Dryer', { power: false }),
        device('switch', 'Path Lights', { power: false }),
        device('lock', 'Front Door', { lockState: 'unlocked' }),
        device('garage', 'Garage Door', { doorState: 'closed', obstructed: false }),
        device('camera', 'Doorbell'),
      ],
      Kitchen: [
        device('light', 'Island Pendants', { power: true, brightness: 85, colorTemp: 250 }),
        device('light', 'Under Cabinet', { power: false }),
        device('outlet', 'Coffee Maker', { power: false }),
        device('lock', 'Back Door', { lockState: 'locked' }),
        device('sensor', 'Smoke Alarm', { smoke: false }),
        device('sensor', 'Sink Sensor', { leak: false }),
      ],
      Bedroom: [
        device('light', 'Bedside Lamp', { power: false, brightness: 30, hue: 30, saturation: 60 }),
        device('fan', 'Air Purifier', { power: true, fanSpeed: 40 }),
        device('blind', 'Shutters', {
          position: 0,
          targetPosition: 0,
          movement: 'stopped',
          tilt: 30,
        }),
        device('alarm', 'Alarm Panel', { alarmState: 'disarmed' }),
        device('sensor', 'Room Sensor', { currentTemp: 18.5, motion: false }),
      ],
      Office: [
        device('light', 'Desk Lamp', { power: false, brightness: 90, colorTemp: 200 }),
        device('thermostat', 'Heat Pump', {
          hvacMode: 'auto',
          hvacState: 'idle',
          currentTemp: 22,
          heatThreshold: 20,
          coolThreshold: 25,
        }),
      ],
      Garden: [
        device('light', 'String Lights', { power: true }),
        device('other', 'Sprinklers'),
        device('camera', 'Garden Camera'),
      ],
    },
    {
      Evening: {
        'Ceiling Light': { power: true, brightness: 35 },
        'Floor Lamp': { power: true, brightness: 60, hue: 30, saturation: 80 },
        'Reading Lamp': { power: true, brightness: 50 },
        'Path Lights': { power: true },
      },
      Film: {
        'Ceiling Light': { power: false },
        'Floor Lamp': { power: true, brightness: 10, hue: 230, saturation: 90 },
        'Reading Lamp': { power: false },
        Television: { power: true },
        'Window Blinds': { targetPosition: 0 },
      },
      'Lock Up': {
        'Hall Light': { power: false },
        'Front Door': { lockState: 'locked' },
        'Back Door': { lockState: 'locked' },
      },
      Arrive: {
        'Hall Light': { power: true, brightness: 100 },
        'Front Door': { lockState: 'unlocked' },
      },
    },
  );
}

export function cabin(): FakeHome {
  return buildHome(
    'Lake Cabin',
    {
      Lounge: [
        device('light', 'Lantern', { power: false, brightness: 60 }),
        device('lock', 'Cabin Door', { lockState: 'locked' }),
      ],
      Deck: [device('outlet', 'Patio Heater', { power: false })],
    },
    {},
    'cabin',
  );
}

/** Awkward names, unknown values and everything that can go wrong with a door. */
export function troubledHome(): FakeHome {
  const long = 'The one with the very long name '.repeat(6).trim();
  return buildHome(
    long,
    {
      [long]: [
        device(
          'light',
          long,
          { power: true, brightness: 45, lowBattery: true },
          { reachable: false },
        ),
        device('light', 'R&D <b>100%</b> {{name}}', { power: null, brightness: null }),
        device('thermostat', long, { hvacMode: null, currentTemp: null, targetTemp: null }),
        device('fan', long, { power: true, fanSpeed: 30 }),
        device('lock', 'باب المدخل', { lockState: 'jammed' }),
        device('lock', 'Shed 🔑', { lockState: 'locked' }, { reachable: false }),
        device('garage', 'Garage Door', { doorState: 'stopped', obstructed: true }),
        device('door', 'Gate', { doorState: null }),
        device('camera', 'Driveway', {}, { reachable: false }),
      ],
      Attic: [],
    },
    { [long]: { [long]: { power: false } } },
  );
}
