import { buildHome, device } from '../../dev/buildHome';
import { ACCENTS } from './accents';
import { NO_PREFS } from './prefs';
import { reconcile } from './reconcile';
import { prefsFor } from './relink';

const lamp = (name) => device('light', name, { power: true });
const rooms = () => ({ Hall: [lamp('Lamp')], Den: [lamp('Lamp'), lamp('Spot')] });
const listing = (homeId = 'home', content = rooms()) =>
  buildHome('Flat', content, { Evening: {}, Night: {} }, homeId);
const sync = (prefs, listed) => reconcile(prefs, listed, 'now');
const names = (rows) => rows.map(({ name }) => name);
const targets = ({ favorites }) => favorites.map(({ targetId }) => targetId);

/** The den has a photo, its lamp is pinned and its spot hidden, and Evening is pinned. */
function customised() {
  const prefs = sync({ ...NO_PREFS, homeId: 'home' }, listing());
  const den = { roomId: 'home:Den', roomName: 'Den' };
  prefs.rooms[1].photoPath = 'photos/den.jpg';
  return {
    ...prefs,
    tiles: [{ accessoryId: 'home:Den:1', name: 'Spot', hidden: true, ...den }],
    favorites: [
      { id: 'a', targetType: 'accessory', targetId: 'home:Den:0', name: 'Lamp', ...den },
      {
        id: 'b',
        targetType: 'scene',
        targetId: 'home:scene:Evening',
        name: 'Evening',
        roomId: null,
        roomName: null,
      },
    ],
  };
}

function withDenEmptiedInto(roomId) {
  const listed = listing();
  listed.rooms = listed.rooms.filter(({ name }) => name !== 'Den');
  for (const one of listed.accessories.slice(1)) one.roomId = roomId;
  return listed;
}

describe('new rooms', () => {
  test('on a first sync, those with controls come first', () => {
    expect(names(sync(NO_PREFS, listing('home', { Attic: [], ...rooms() })).rooms)).toEqual([
      'Hall',
      'Den',
      'Attic',
    ]);
  });

  test('a later one goes last, in the first unused colour', () => {
    const prefs = customised();
    prefs.rooms[0].accentColor = ACCENTS.rose;
    const next = sync(prefs, listing('home', { Attic: [lamp('Bulb')], ...rooms() }));
    expect(next.rooms.at(-1)).toMatchObject({ name: 'Attic', accentColor: ACCENTS.amber });
  });

  test('past twelve, each takes the least used colour', () => {
    const many = Object.fromEntries(
      Array.from({ length: 24 }, (_, index) => [`Room ${index}`, []]),
    );
    const colors = sync(NO_PREFS, listing('home', many)).rooms.map(
      ({ accentColor }) => accentColor,
    );
    expect(colors).toEqual([...Object.values(ACCENTS), ...Object.values(ACCENTS)]);
  });

  test('the Default Room joins once it holds something', () => {
    expect(names(sync(NO_PREFS, withDenEmptiedInto('home:Default Room')).rooms)).toEqual([
      'Hall',
      'Default Room',
    ]);
  });
});

describe('pruning', () => {
  test('a deleted room loses its preferences', () => {
    expect(names(sync(customised(), withDenEmptiedInto('home:Hall')).rooms)).toEqual(['Hall']);
  });

  test('a favorite goes when its deleted room leaves it in the Default Room', () => {
    expect(names(sync(customised(), withDenEmptiedInto('home:Default Room')).favorites)).toEqual([
      'Evening',
    ]);
  });

  test('a favorite that was moved to another room stays', () => {
    expect(sync(customised(), withDenEmptiedInto('home:Hall')).favorites[0]).toMatchObject({
      name: 'Lamp',
      roomName: 'Hall',
    });
  });

  test('a favorite goes with its target, and no namesake inherits it', () => {
    const listed = listing();
    listed.accessories[1].id = 'another lamp';
    listed.scenes.shift();
    expect(sync(customised(), listed).favorites).toEqual([]);
  });

  test.each(['rooms', 'accessories', 'scenes'])('an empty list of %s removes nothing', (part) => {
    expect(sync(customised(), { ...listing(), [part]: [] })).toEqual(customised());
  });
});

describe('after a restore changes every id', () => {
  const restore = (listed, stored = [customised()]) =>
    sync(prefsFor(listed.home, [listed.home], stored), listed);

  test('rooms keep their photos', () => {
    expect(restore(listing('new')).rooms[1]).toMatchObject({
      roomId: 'new:Den',
      photoPath: 'photos/den.jpg',
    });
  });

  test('favorites find their targets by room and name', () => {
    expect(targets(restore(listing('new')))).toEqual(['new:Den:0', 'new:scene:Evening']);
  });

  test('hidden controls stay hidden', () => {
    expect(restore(listing('new')).tiles).toMatchObject([
      { accessoryId: 'new:Den:1', roomId: 'new:Den', hidden: true },
    ]);
  });

  test('controls that arrive after their rooms are still found', () => {
    const roomsOnly = restore({ ...listing('new'), accessories: [], scenes: [] });
    expect(targets(sync(roomsOnly, listing('new')))).toEqual(['new:Den:0', 'new:scene:Evening']);
  });

  test('a name that two controls share is not guessed at', () => {
    expect(targets(restore(listing('new', { Den: [lamp('Lamp'), lamp('Lamp')] })))).toEqual([
      'new:scene:Evening',
    ]);
  });

  test('a second restore starts from the first', () => {
    const first = { ...restore(listing('new')), favorites: [] };
    expect(restore(listing('newer'), [customised(), first])).toMatchObject({
      copiedFrom: 'new',
      favorites: [],
    });
  });

  test('a namesake of a home that is still there starts afresh', () => {
    const { home } = listing('new');
    expect(prefsFor(home, [listing().home, home], [customised()]).rooms).toEqual([]);
  });
});
