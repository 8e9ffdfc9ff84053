import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { requestPermissionsAsync } from 'expo-media-library';
import { libraryPhotos } from './libraryPhotos';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'new' }));
jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: {} }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.join('/');
    }
    create() {}
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } };
});

function givenImage(width, height) {
  const context = {
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => ({
      width,
      height,
      saveAsync: async () => ({ uri: 'file:///cache/a.jpg' }),
    })),
  };
  ImageManipulator.manipulate = () => context;
  return context;
}

beforeEach(() => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///picked.heic' }] });
  File.prototype.move = jest.fn();
  givenImage(800, 600);
});

test('a photo is stored under a path relative to the documents', async () => {
  expect(await libraryPhotos.pick()).toEqual({ status: 'picked', path: 'photos/new.jpg' });
  expect(File.prototype.move).toHaveBeenCalledWith({ uri: libraryPhotos.uriOf('photos/new.jpg') });
});

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1600, 900, []],
])('a %d by %d photo is resized to %j', async (width, height, resizes) => {
  const context = givenImage(width, height);
  await libraryPhotos.pick();
  expect(context.resize.mock.calls).toEqual(resizes);
});

test.each([
  ['limited', 'picked'],
  ['none', 'denied'],
])('access to "%s" ends as %s', async (accessPrivileges, status) => {
  requestPermissionsAsync.mockResolvedValue({ granted: false, accessPrivileges });
  expect(await libraryPhotos.pick()).toMatchObject({ status });
});

test('closing the picker cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await libraryPhotos.pick()).toEqual({ status: 'cancelled' });
});

test('an image that will not decode is unreadable', async () => {
  givenImage(800, 600).renderAsync.mockRejectedValue(new Error('corrupt'));
  expect(await libraryPhotos.pick()).toEqual({ status: 'unreadable' });
});

test('a full disk leaves the photo not stored', async () => {
  File.prototype.move.mockRejectedValue(new Error('no space'));
  expect(await libraryPhotos.pick()).toEqual({ status: 'notStored' });
});
