import { Characteristic, Service } from '@homebridge/hap-nodejs';
import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createMemoryDatabase } from './dev/node/memoryDatabase';
import { happen, pass, setWindow, tap } from './tests/support/app';
import { hapDevice, realHome, service, value } from './tests/support/hap';

// Boots the production entry point, with only the native modules replaced.

const mockHome = realHome(
  hapDevice('Kettle', service(Service.Outlet, [value(Characteristic.On, false)])),
);
const mockTimelines = {};
const mockDatabase = createMemoryDatabase();

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const store = { addListener: () => ({ remove() {} }), latestTransaction: async () => null };
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule(name) {
      if (name === 'RoomfoldHome') return mockHome.native;
      return name === 'RoomfoldStore' ? store : expo.requireNativeModule(name);
    },
  };
});
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: () => mockDatabase }));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-widgets', () => ({
  createWidget: (name) => ({ updateTimeline: (entries) => (mockTimelines[name] = entries) }),
}));

async function boot() {
  const [Root] = registerRootComponent.mock.lastCall;
  render(createElement(Root));
  await pass(100);
}

beforeAll(async () => {
  await mockDatabase;
  jest.requireActual('./index');
  await setWindow();
  await boot();
  await tap('Allow home access');
  screen.unmount();
});

beforeEach(boot);

const reportNetwork = (state) => happen(() => NetInfo.addEventListener.mock.lastCall[0](state));

test('a tap reaches the native module', async () => {
  await tap('Kettle');
  expect(mockHome.hap(Characteristic.On).value).toBe(true);
});

test('each of the four widgets gets a timeline', async () => {
  await pass(2000);
  expect(Object.keys(mockTimelines)).toEqual(['Favorites', 'Scenes', 'Locks', 'GarageDoors']);
});

test("NetInfo's probe is off before NetInfo is first used", () => {
  const { calls, invocationCallOrder } = NetInfo.configure.mock;
  expect(calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(invocationCallOrder[0]).toBeLessThan(NetInfo.addEventListener.mock.invocationCallOrder[0]);
});

test.each([
  [{ isConnected: false }, 1],
  [{ isConnected: null }, 0],
  [{ isConnected: true, isInternetReachable: false }, 0],
])('the network state %j shows %d offline banners', async (state, banners) => {
  await reportNetwork(state);
  expect(screen.queryAllByText(/You're offline/)).toHaveLength(banners);
});
