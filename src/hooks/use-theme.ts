import { createContext, use } from 'react';

import { LIGHT_PALETTE, type Palette } from '@/constants/colors';

/** The root provides it, so the app holds one appearance subscription instead of one per text. */
export const ThemeContext = createContext<Palette>(LIGHT_PALETTE);

/** The palette for the phone's light or dark setting. */
export function useTheme(): Palette {
  return use(ThemeContext);
}
