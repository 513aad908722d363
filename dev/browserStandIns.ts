import { captureRef } from 'react-native-view-shot';
import type { Connectivity } from '../src/ports/Connectivity';
import type { ReportSharing } from '../src/ports/ReportSharing';
import { getPreviewOption } from './previewOptions';

/** A browser blocks cross-origin HEAD requests. `?offline` simulates airplane mode. */
export const browserConnectivity: Connectivity = {
  isOnline: async () => navigator.onLine && getPreviewOption('offline') === null,
};

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** Downloads what a phone would share. `?share=fail` and `?share=hang` simulate a failed and a slow capture. */
export const browserReportSharing: ReportSharing = {
  async shareImage({ viewRef, fileName }) {
    if (getPreviewOption('share') === 'fail') throw new Error('Simulated sharing fault.');
    if (getPreviewOption('share') === 'hang') await new Promise(() => {});
    downloadFile(await captureRef(viewRef, { format: 'png', result: 'data-uri' }), `${fileName}.png`);
  },
  shareText: async (text) =>
    downloadFile(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, 'summary.txt'),
  deleteExpiredImages: async () => {},
};
