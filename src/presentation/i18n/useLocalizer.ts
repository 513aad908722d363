import { createContext, useContext } from 'react';
import { createLocalizer, type Localizer } from './createLocalizer';

export const LocalizerContext = createContext<Localizer>(createLocalizer('en', []));

export function useLocalizer(): Localizer {
  return useContext(LocalizerContext);
}
