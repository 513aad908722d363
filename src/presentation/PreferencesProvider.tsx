import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { ColorSchemeContext, PALETTES } from '../design-system';
import { createLocalizer } from './i18n/createLocalizer';
import { LocalizerContext } from './i18n/useLocalizer';
import { useAppSelector } from './store/hooks';
import { selectPreferences } from './store/settingsSlice';

/** Provides the language and color scheme, and follows the system when either is set to "system". */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { language, theme } = useAppSelector(selectPreferences);
  const systemLocales = useLocales();
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemColorScheme : theme;
  const localizer = useMemo(() => createLocalizer(language, systemLocales), [language, systemLocales]);

  // The keyboard, the share sheet and the navigation bar follow the native appearance.
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme), [theme]);
  // The root view shows behind screens during a transition or a rotation.
  useEffect(() => void setBackgroundColorAsync(PALETTES[colorScheme].canvas), [colorScheme]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <LocalizerContext value={localizer}>{children}</LocalizerContext>
    </ColorSchemeContext>
  );
}
