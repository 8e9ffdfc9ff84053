import { buildHome, device, type Device, type FakeHome } from './buildHome';

interface Size {
  accessories: number;
  rooms: number;
  seed: number;
}

const ROOM_NAMES = [
  'Kitchen',
  'Bedroom',
  'Office',
  'Hall',
  'Bathroom',
  'Garden',
  'Garage',
  'Attic',
];

/** The same in every generated home, so that timings differ only by the home's size. */
function standardRoom(): Device[] {
  return [
    device('light', 'Main Light', { power: true, brightness: 70, colorTemp: 300 }),
    device('light', 'Side Lamp', { power: false, brightness: 40, hue: 30, saturation: 50 }),
    device('light', 'Wall Light', { power: true, brightness: 20 }),
    device('outlet', 'Socket', { power: false }),
    device('thermostat', 'Heating', { hvacMode: 'heat', currentTemp: 20, targetTemp: 21 }),
    device('fan', 'Table Fan', { power: true, fanSpeed: 50 }),
    device('lock', 'Main Door', { lockState: 'locked' }),
    device('sensor', 'Window', { contact: 'closed' }),
  ];
}

/** Numbers from 0 up to 1, the same for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

function randomDevice(random: () => number, number: number): Device {
  const power = random() < 0.4;
  const level = 1 + Math.floor(random() * 100);
  const pick = random();
  if (pick < 0.45) return device('light', `Lamp ${number}`, { power, brightness: level });
  if (pick < 0.62) return device('outlet', `Plug ${number}`, { power });
  if (pick < 0.7) return device('fan', `Fan ${number}`, { power, fanSpeed: level });
  if (pick < 0.84)
    return device('sensor', `Sensor ${number}`, { currentTemp: 18 + level / 20, motion: false });
  if (pick < 0.9) {
    return device('blind', `Blind ${number}`, {
      position: level,
      targetPosition: level,
      movement: 'stopped',
    });
  }
  if (pick < 0.95) {
    return device('thermostat', `Radiator ${number}`, {
      hvacMode: 'heat',
      currentTemp: 19,
      targetTemp: 20,
    });
  }
  if (pick < 0.98) return device('lock', `Lock ${number}`, { lockState: 'locked' });
  return device('camera', `Camera ${number}`);
}

/** A home whose first room, Lounge, holds eight standard tiles. The others share the rest. */
export function generateHome({ accessories, rooms, seed }: Size): FakeHome {
  const random = seededRandom(seed);
  const lounge = standardRoom();
  const rest = Array.from({ length: accessories - lounge.length }, (_, index) =>
    randomDevice(random, index + 1),
  );
  const others = Array.from({ length: rooms - 1 }, (_, room): [string, Device[]] => [
    `${ROOM_NAMES[room % ROOM_NAMES.length]} ${Math.floor(room / ROOM_NAMES.length) + 1}`,
    rest.filter((_, index) => index % (rooms - 1) === room),
  ]);

  return buildHome(
    'The Estate',
    { Lounge: lounge, ...Object.fromEntries(others) },
    { Evening: { 'Main Light': { power: true, brightness: 30 } } },
  );
}
