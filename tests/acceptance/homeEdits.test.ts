import { screen } from '@testing-library/react-native';
import { device } from '../../dev/buildHome';
import {
  control,
  controls,
  goToRoom,
  happen,
  inside,
  labelOf,
  launchApp,
  longPress,
  pass,
  shownRoom,
  tap,
  tileNames,
  title,
} from '../support/app';

// What the user does in Apple's Home app while Roomfold is open.

let world;
beforeEach(async () => {
  world = await launchApp();
});

async function edit(change) {
  await happen(() => world.gateway.edit((homes) => change(homes[0], homes)), 300);
  await pass(100);
}

const remove = (list, name) =>
  list.splice(
    list.findIndex((item) => item.name === name),
    1,
  );

function deleteLivingRoom({ rooms, accessories }) {
  const [room] = remove(rooms, 'Living Room');
  for (const one of accessories) if (one.roomId === room.id) one.roomId = 'home:Default Room';
}

test('a new room comes last', async () => {
  await edit(({ rooms }) =>
    rooms.unshift({ id: 'new', homeId: 'home', name: 'Attic', isDefault: false }),
  );
  expect(labelOf(inside('room-pills').getAllByRole('button').at(-1))).toBe('Attic');
});

test('a renamed room and home show their new names', async () => {
  await edit(({ home, rooms }) => {
    home.name = 'Oak House';
    rooms[0].name = 'Lounge';
  });
  expect([title(), shownRoom()]).toEqual(['Oak House', 'Lounge']);
});

test('a new device gets a tile', async () => {
  await edit(({ accessories }) =>
    accessories.push({
      ...device('light', 'Arc Lamp', { power: true }),
      id: 'new',
      roomId: 'home:Living Room',
    }),
  );
  expect(control('Arc Lamp')).toBeChecked();
});

test('a moved device shows in its new room alone', async () => {
  await edit(() => (world.device('Television').roomId = 'home:Kitchen'));
  expect(tileNames()).not.toContain('Television');
  await goToRoom('Kitchen');
  expect(tileNames()).toContain('Television');
});

test('a deleted scene loses its chip', async () => {
  await edit(({ scenes }) => remove(scenes, 'Evening'));
  expect(controls('Evening')).toEqual([]);
});

test('a sheet follows its renamed light', async () => {
  await longPress('Floor Lamp');
  await edit(() => (world.device('Floor Lamp').name = 'Arc Lamp'));
  expect(title()).toBe('Arc Lamp');
});

test('a sheet closes when its light is deleted', async () => {
  await longPress('Floor Lamp');
  await edit(({ accessories }) => remove(accessories, 'Floor Lamp'));
  expect(title()).toBe('Maple House');
});

test('Room Settings closes on another room when its own is deleted', async () => {
  await tap('Room Settings');
  await edit(deleteLivingRoom);
  expect(shownRoom()).toBe('Entrance');
});

test('Camera View closes and stops its stream when the camera is deleted', async () => {
  await tap('Cameras');
  await tap('Doorbell');
  await edit(({ accessories }) => remove(accessories, 'Doorbell'));
  expect([title(), world.gateway.streams.size]).toEqual(['Cameras', 0]);
});

test('a write that waits for a deleted device is dropped quietly', async () => {
  world.when({ name: 'write' }, { failure: 'noAnswer' });
  await tap('Television');
  await edit(({ accessories }) => remove(accessories, 'Television'));
  await pass(3000);
  expect(world.written()).toHaveLength(1);
  expect(screen.queryByText(/Couldn't reach/)).toBeNull();
});

test('deleting the home under an open sheet leads to No home found', async () => {
  await longPress('Floor Lamp');
  await edit((_, homes) => homes.pop());
  expect(screen.getByText(/^No home found/)).toBeVisible();
});

test('an edit that cannot be listed ends in a banner', async () => {
  world.when({ name: 'listRooms' }, { failure: 'noAnswer' });
  await edit(deleteLivingRoom);
  await pass(14_000);
  expect(screen.getByText("Couldn't check your home for changes.")).toBeVisible();
});
