import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../../useServices';

type LinkStatus = 'idle' | 'checking' | 'offline' | 'failed';

/** `openLink` opens `url` in the browser if its host answers. Nothing is requested until it is called. */
export function useSourceLink(url: string): { status: LinkStatus; openLink: () => Promise<void> } {
  const { connectivity, linkOpener } = useServices();
  const navigation = useNavigation();
  const [status, setStatus] = useState<LinkStatus>('idle');

  async function openLink() {
    setStatus('checking');
    const isOnline = await connectivity.isOnline(url);
    setStatus(isOnline ? 'idle' : 'offline');
    // The check can take seconds, and a browser must not cover the screen that the user has gone to since.
    if (!isOnline || !navigation.isFocused()) return;
    await linkOpener.open(url).catch(() => setStatus('failed'));
  }

  return { status, openLink };
}
