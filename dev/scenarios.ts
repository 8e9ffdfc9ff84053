import type { TemperatureUnit } from '../src/domain/temperature';
import type { Access } from '../src/services/home/HomeGateway';
import type { FakeHome } from './buildHome';
import { cabin, demoHome, troubledHome } from './demoHomes';
import type { Behaviour, Call } from './fakeHomeGateway';
import { generateHome } from './generateHome';

interface Scenario {
  homes: FakeHome[];
  access: Access;
  behave: (call: Call) => Behaviour;
  /** Access was given and Pro bought before this launch. */
  isOwner: boolean;
  unit: TemperatureUnit;
}

function steady({ name }: Call): Behaviour {
  return { latencyMs: name === 'cameraStream' ? 1200 : 120 };
}

/** Discovery fails twice, no camera streams, and half of all writes get no answer. */
function flaky(): Scenario['behave'] {
  let listings = 0;
  return ({ name }) => {
    const fails =
      (name === 'listHomes' && ++listings <= 2) ||
      (name === 'write' && Math.random() < 0.5) ||
      name === 'cameraStream';
    return { latencyMs: 200 + Math.random() * 600, failure: fails ? 'noAnswer' : undefined };
  };
}

export function scenarioFor(query: URLSearchParams): Scenario {
  const fresh: Scenario = {
    homes: [demoHome()],
    access: 'granted',
    behave: steady,
    isOwner: false,
    unit: 'celsius',
  };
  const name = query.get('scenario');
  switch (name) {
    case null:
      return fresh;
    case 'pro':
      return { ...fresh, isOwner: true };
    case 'denied':
      return { ...fresh, access: 'denied' };
    case 'no-home':
      return { ...fresh, homes: [] };
    case 'two-homes':
      return { ...fresh, homes: [demoHome(), cabin()] };
    case 'flaky':
      return { ...fresh, behave: flaky() };
    case 'fahrenheit':
      return { ...fresh, isOwner: true, unit: 'fahrenheit' };
    case 'trouble':
      return { ...fresh, isOwner: true, homes: [troubledHome()] };
    case 'large': {
      const rooms = Number(query.get('rooms')) || 100;
      const homes = [generateHome({ accessories: rooms * 15, rooms, seed: 1 })];
      return { ...fresh, isOwner: true, homes };
    }
    default:
      console.warn(`There is no scenario "${name}", so this is a fresh install.`);
      return fresh;
  }
}
