import { launchImageLibraryAsync, type ImagePickerResult } from 'expo-image-picker';
import { expoPhotoGallery } from '../expoPhotoGallery';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const COPY_URI = 'file:///cache/ImagePicker/1.heic';

test.each<[string, ImagePickerResult, string | null]>([
  [
    "the picker's copy",
    { canceled: false, assets: [{ uri: COPY_URI, width: 4032, height: 3024 }] },
    COPY_URI,
  ],
  ['null on cancel', { canceled: true, assets: null }, null],
])('resolves to %s', async (_description, result, expectedUri) => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(result);
  expect(await expoPhotoGallery.pickPhoto()).toBe(expectedUri);
});
