import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageResult } from 'expo-image-manipulator';
import { expoPhotoFiles } from '../expoPhotoFiles';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SAVED_IMAGE: ImageResult = { uri: 'file:///cache/ImageManipulator/1.jpg', width: 1920, height: 2560 };

function mockManipulator() {
  const image = { saveAsync: jest.fn().mockResolvedValue(SAVED_IMAGE), release: jest.fn() };
  const context = { renderAsync: jest.fn().mockResolvedValue(image), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

function createCachedFile(directoryName) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'photo.jpg');
  file.create({ overwrite: true });
  return file;
}

test('saveUprightCopy bounds both sides and returns the saved file', async () => {
  mockManipulator();
  expect(await expoPhotoFiles.saveUprightCopy('file:///source.jpg')).toEqual(SAVED_IMAGE);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///source.jpg', {
    maxWidth: 2560,
    maxHeight: 2560,
  });
});

test('saveUprightCopy releases the native bitmaps when saving fails', async () => {
  const { image, context } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('Disk full.'));
  await expect(expoPhotoFiles.saveUprightCopy('file:///source.jpg')).rejects.toThrow('Disk full.');
  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});

test('deletePhoto deletes the file', async () => {
  const file = createCachedFile('Camera');
  await expoPhotoFiles.deletePhoto(file.uri);
  expect(file.exists).toBe(false);
});

test("deleteAllPhotos deletes the three libraries' files and no other", async () => {
  const files = ['Camera', 'ImagePicker', 'ImageManipulator', 'reports'].map(createCachedFile);
  await expoPhotoFiles.deleteAllPhotos();
  expect(files.map((file) => file.exists)).toEqual([false, false, false, true]);
});

test('deleteAllPhotos succeeds when the directories do not exist', async () => {
  await expoPhotoFiles.deleteAllPhotos();
  await expect(expoPhotoFiles.deleteAllPhotos()).resolves.toBeUndefined();
});
