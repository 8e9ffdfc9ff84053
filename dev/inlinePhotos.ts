import { SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { ignore } from '../src/services/ignore';
import type { Photos } from '../src/services/photos/Photos';
import { resizePhoto } from '../src/services/photos/resize';

/** A browser has no file system, so here a photo's path is the photo itself, as a data URL. */
export const inlinePhotos: Photos = {
  async pick() {
    try {
      const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
      if (!asset) return { status: 'cancelled' };
      const image = await resizePhoto(asset.uri);
      const { base64 } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: 0.7,
        base64: true,
      });
      return { status: 'picked', path: `data:image/jpeg;base64,${base64}` };
    } catch {
      return { status: 'unreadable' };
    }
  },
  uriOf: (path) => path,
  list: () => [],
  remove: ignore,
};
