import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoGallery } from '../../ports/PhotoGallery';

/** The system photo picker, which needs no permission and copies the chosen image into the app's cache. */
export const expoPhotoGallery: PhotoGallery = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri ?? null;
  },
};
