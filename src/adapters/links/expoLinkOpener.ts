import { openBrowserAsync } from 'expo-web-browser';
import type { LinkOpener } from '../../ports/LinkOpener';

export const expoLinkOpener: LinkOpener = {
  async open(url) {
    await openBrowserAsync(url);
  },
};
