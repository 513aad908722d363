import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ColorSchemeContext } from '../../../design-system';

/** Shows a full-screen camera or photo in the dark scheme, whatever the app's theme. */
export function DarkSurface({ children }: { children: ReactNode }) {
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      {children}
    </ColorSchemeContext>
  );
}
