/** Type, spacing, shape and motion tokens. Colours are in colors.ts. */
import type { TextStyle } from 'react-native';

import { FIXED_COLORS } from './colors';

export const FONTS = {
  heading: 'Fraunces_600SemiBold',
  regular: 'Nunito_500Medium',
  bold: 'Nunito_700Bold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.heading, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: FONTS.heading, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: FONTS.heading, fontSize: 21, lineHeight: 27 },
  button: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  smallBold: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 2;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 14, card: 18, screen: 20 } as const;

export const RADIUS = { input: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const SIZES = { touchTarget: 48, button: 54 } as const;

export const DURATION_MS = { press: 120, transition: 220 } as const;

/** Only for elements that float above the page. */
export const FLOATING_SHADOW = `0 3px 12px ${FIXED_COLORS.shadow}`;
