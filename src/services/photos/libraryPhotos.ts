import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { requestPermissionsAsync } from 'expo-media-library';
import type { PhotoPick, Photos } from './Photos';
import { resizePhoto } from './resize';

const FOLDER = 'photos';

async function store(image: ImageRef): Promise<PhotoPick> {
  try {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    const path = `${FOLDER}/${randomUUID()}.jpg`;
    new Directory(Paths.document, FOLDER).create({ idempotent: true });
    await new File(saved.uri).move(new File(Paths.document, path));
    return { status: 'picked', path };
  } catch {
    return { status: 'notStored' };
  }
}

export const libraryPhotos: Photos = {
  async pick() {
    try {
      const { granted, accessPrivileges } = await requestPermissionsAsync();
      if (!granted && accessPrivileges !== 'limited') return { status: 'denied' };
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      if (!assets?.[0]) return { status: 'cancelled' };
      return await store(await resizePhoto(assets[0].uri));
    } catch {
      return { status: 'unreadable' };
    }
  },

  uriOf: (path) => new File(Paths.document, path).uri,

  list() {
    const folder = new Directory(Paths.document, FOLDER);
    return folder.exists ? folder.list().map(({ name }) => `${FOLDER}/${name}`) : [];
  },

  remove: (path) => new File(Paths.document, path).delete(),
};
