import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PhotoFiles } from '../../ports/PhotoFiles';

/** Keeps 10 pt print on a full A4 page about 30 px tall, and a decoded 4:3 image under 20 MB. */
const MAX_SIDE_PIXELS = 2560;

/** Where expo-camera, expo-image-picker and expo-image-manipulator write, on both platforms. */
const CACHE_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

export const expoPhotoFiles: PhotoFiles = {
  // Loading applies the EXIF orientation, without which the recognizer's iOS boxes are mis-scaled.
  async saveUprightCopy(sourceUri) {
    const context = ImageManipulator.manipulate(sourceUri, {
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
    });
    const image = await context.renderAsync().finally(() => context.release());
    const { uri, width, height } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: 0.92 })
      .finally(() => image.release());
    return { uri, width, height };
  },

  async deletePhoto(uri) {
    new File(uri).delete();
  },

  async deleteAllPhotos() {
    for (const directoryName of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
