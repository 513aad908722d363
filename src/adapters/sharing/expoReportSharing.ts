import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ReportSharing } from '../../ports/ReportSharing';

/** On Android the receiving app reads the file after `shareAsync` has resolved. */
const IMAGE_RETENTION_MS = 10 * 60_000;

function getImageDirectory(): Directory {
  return new Directory(Paths.cache, 'reports');
}

export const expoReportSharing: ReportSharing = {
  async shareImage({ viewRef, fileName, dialogTitle }) {
    // On iOS the default strategy can return a blank image for a tall or off-screen view.
    const base64 = await captureRef(viewRef, { format: 'png', result: 'base64', useRenderInContext: true });

    await expoReportSharing.deleteExpiredImages();
    // One directory for each share, so that sharing again never overwrites a file that is being read.
    const shareDirectory = new Directory(getImageDirectory(), String(Date.now()));
    shareDirectory.create({ intermediates: true, idempotent: true });
    const imageFile = new File(shareDirectory, `${fileName}.png`);
    await imageFile.write(base64, { encoding: 'base64' });
    await shareAsync(imageFile.uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async deleteExpiredImages() {
    const imageDirectory = getImageDirectory();
    if (!imageDirectory.exists) return;
    for (const shareDirectory of imageDirectory.list()) {
      const ageMs = Math.abs(Date.now() - Number(shareDirectory.name));
      if (ageMs > IMAGE_RETENTION_MS) shareDirectory.delete();
    }
  },
};
