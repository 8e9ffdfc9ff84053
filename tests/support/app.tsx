import Slider from '@react-native-community/slider';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { App } from '../../App';
import { FakeCameraView } from '../../dev/FakeCameraView';
import { hapDevice, realHome, service } from './hap';
import { createWorld, elapse } from './world';

/** Does something outside React, and lets the app catch up. */
export async function happen(event, ms = 0) {
  await act(async () => {
    event();
    await elapse();
  });
  if (ms > 0) await pass(ms);
}

export const pass = (ms = 0) => act(() => elapse(ms));

/** Long enough for lists to lay themselves out, and far short of any debounce. */
async function frames() {
  for (let frame = 0; frame < 3; frame++) await pass(17);
}

export function setWindow({ width = 393, height = 852, fontScale = 1 } = {}) {
  const window = { width, height, fontScale, scale: 3 };
  return happen(() => Dimensions.set({ window, screen: window }));
}

export async function mount(world) {
  render(<App services={{ ...world, CameraView: world.cameraView ?? FakeCameraView }} />);
  await frames();
}

/** Mounts the whole app. Takes `createWorld`'s options, and a `window`. */
export async function launchApp(options = {}) {
  const world = await createWorld(options);
  await setWindow(options.window);
  await mount(world);
  return world;
}

/** Mounts the whole app on the real gateway, with one hap-nodejs device named Unit. */
export async function launchWith(Type, characteristics, unit = 'celsius') {
  const home = realHome(hapDevice('Unit', service(Type, characteristics)));
  await launchApp({ gateway: home.gateway, before: ({ phone }) => (phone.unit = unit) });
  return home;
}

export async function relaunch(world) {
  screen.unmount();
  await mount(world);
}

/** Matches a label that is the name alone, or the name and then its state. */
const named = (name) => new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}($|[,:] )`);

const TAPPABLE = /button|switch|radio/;
export const control = (name, scope = screen) => scope.getByRole(TAPPABLE, { name: named(name) });
export const controls = (name, scope = screen) =>
  scope.queryAllByRole(TAPPABLE, { name: named(name) });
export const adjustable = (name) => screen.getByRole('adjustable', { name });
export const inside = (testID) => within(screen.getByTestId(testID));
export const labelOf = (element) => element.props.accessibilityLabel ?? element.props['aria-label'];
export const shownRoom = () => inside('controls-panel').getAllByRole('heading')[0].props.children;
export const title = () => screen.getAllByRole('heading')[0].props.children;
export const security = () => labelOf(control('Security')).replace('Security: ', '');
export const card = (name) =>
  screen.getAllByTestId('room-card').find((one) => named(name).test(labelOf(one)));

/** The names on the tiles, in order. */
export const tileNames = () =>
  screen
    .queryAllByTestId(/^cell /)
    .map((cell) => labelOf(within(cell).getAllByRole(TAPPABLE)[0]).split(', ')[0]);

async function fire(target, event, ...args) {
  fireEvent(typeof target === 'string' ? control(target) : target, event, ...args);
  await frames();
}

export const tap = (target) => fire(target, 'press');
export const longPress = (target) => fire(target, 'longPress');
export const flip = (name, value) => fire(screen.getByLabelText(name), 'valueChange', value);
export const type = (text) =>
  fire(screen.getByLabelText('Rooms and accessories'), 'changeText', text);
export const goToRoom = (name) => tap(control(name, inside('room-pills')));
export const voiceOver = (target, actionName) =>
  fire(target, 'accessibilityAction', { nativeEvent: { actionName } });

/** Puts a finger on a slider. */
export function holdSlider(name) {
  const slider = () => within(adjustable(name)).UNSAFE_getByType(Slider).props;
  slider().onSlidingStart();
  return {
    move: (value) => happen(() => slider().onValueChange(value)),
    release: (value) => happen(() => slider().onSlidingComplete(value)),
    value: () => slider().value,
    middle: () => (slider().minimumValue + slider().maximumValue) / 2,
  };
}

export async function slide(name, ...values) {
  const finger = holdSlider(name);
  for (const value of values) await finger.move(value);
  await finger.release(values.at(-1));
}

/** Starts a pan gesture, which unlike with `fireGestureHandler` can be looked at halfway. */
export async function holdPan(testId) {
  const send = (step, event) =>
    happen(
      () =>
        getByGestureTestId(testId).handlers[step]({
          translationX: 0,
          translationY: 0,
          velocityX: 0,
          velocityY: 0,
          ...event,
        }),
      17,
    );
  await send('onStart');
  return { move: (event) => send('onUpdate', event), release: (event) => send('onEnd', event) };
}

export async function drag(testId, event) {
  const finger = await holdPan(testId);
  await finger.move(event);
  await finger.release(event);
  await pass(1000);
  await frames();
}
