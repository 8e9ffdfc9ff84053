import type { Photos } from '../services/photos/Photos';

export function deletePhotos(photos: Photos, isUnused: (path: string) => boolean): void {
  try {
    for (const path of photos.list().filter(isUnused)) photos.remove(path);
  } catch {
    // A leftover file costs only space, and the next launch tries again.
  }
}
