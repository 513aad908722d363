import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { expoReportSharing } from '../expoReportSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'UE5H' }));

const MINUTE_MS = 60_000;

async function shareImage() {
  await expoReportSharing.shareImage({
    viewRef: { current: null },
    fileName: 'report',
    dialogTitle: 'Share',
  });
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  const imageDirectory = new Directory(Paths.cache, 'reports');
  if (imageDirectory.exists) imageDirectory.delete();
});

test('shares the captured bytes as a PNG file with the given name', async () => {
  const imageFile = await shareImage();
  expect(imageFile.name).toBe('report.png');
  expect(await imageFile.text()).toBe('PNG');
});

test('keeps an image that the receiving app may still be reading', async () => {
  const imageFile = await shareImage();
  jest.advanceTimersByTime(MINUTE_MS);
  await shareImage();
  expect(imageFile.exists).toBe(true);
});

test('deletes an expired image', async () => {
  const imageFile = await shareImage();
  jest.advanceTimersByTime(11 * MINUTE_MS);
  await expoReportSharing.deleteExpiredImages();
  expect(imageFile.exists).toBe(false);
});

test('deleting expired images succeeds when nothing was ever shared', async () => {
  await expect(expoReportSharing.deleteExpiredImages()).resolves.toBeUndefined();
});
