import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

const LONG_EDGE = 1600;

/** The image upright, and no more than 1600 px on its long edge. */
export async function resizePhoto(uri: string): Promise<ImageRef> {
  // Rendering applies the EXIF orientation, so only then is it known which edge is the long one.
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const { width, height } = upright;
  if (Math.max(width, height) <= LONG_EDGE) return upright;
  return context
    .resize(width >= height ? { width: LONG_EDGE } : { height: LONG_EDGE })
    .renderAsync();
}
