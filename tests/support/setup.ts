import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
// Reanimated finishes setting itself up on a timer.
jest.runOnlyPendingTimers();

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out in Node, so every list is given a phone-sized window and 100 pt rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

let errors = [];

beforeEach(() => {
  errors = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => errors.push(format(...parts)));
});

afterEach(() => {
  jest.clearAllTimers();
  if (errors.length > 0) throw new Error(`Unexpected console.error: ${errors[0]}`);
});
