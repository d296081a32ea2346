/** The light and dark palettes. No other file of the app holds a colour literal. */
import type { Emotion } from '@/types/api';

/** One colour per intensity, 1 to 5. */
type IntensityScale = readonly [string, string, string, string, string];

interface EmotionColors {
  base: string;
  fills: IntensityScale;
  onFills: IntensityScale;
}

export type ColorName =
  | 'background'
  | 'surface'
  | 'surfaceMuted'
  | 'border'
  | 'inputBorder'
  | 'text'
  | 'textSecondary'
  | 'primary'
  | 'onPrimary'
  | 'primaryContainer'
  | 'help'
  | 'helpContainer'
  | 'warning'
  | 'warningContainer'
  | 'error'
  | 'scrim'
  | 'onHelp'
  | 'errorContainer'
  | 'onError'
  | 'segmentSelected';

export type Palette = Record<ColorName, string> & { emotions: Record<Emotion, EmotionColors> };

export const LIGHT_PALETTE: Palette = {
  background: '#F6F1EA',
  surface: '#FFFFFF',
  surfaceMuted: '#EFE8DE',
  border: '#E4DBCE',
  inputBorder: '#8E8376',
  text: '#2B2723',
  textSecondary: '#675C50',
  primary: '#44664A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1EBDD',
  help: '#954A30',
  helpContainer: '#F7E4DA',
  warning: '#75540F',
  warningContainer: '#FAEDCB',
  error: '#A63A3A',
  scrim: '#2B272399',
  onHelp: '#FFFFFF',
  errorContainer: '#FBE6E4',
  onError: '#FFFFFF',
  segmentSelected: '#FFFFFF',
  emotions: {
    joy: {
      base: '#F0B93B',
      fills: ['#FCF1D8', '#F9E4B5', '#F6D68D', '#F3C864', '#F0B93B'],
      onFills: ['#2B2723', '#2B2723', '#2B2723', '#2B2723', '#2B2723'],
    },
    sadness: {
      base: '#6FA3D6',
      fills: ['#E2EDF7', '#C8DCEF', '#ABCAE7', '#8DB6DF', '#6FA3D6'],
      onFills: ['#2B2723', '#2B2723', '#2B2723', '#2B2723', '#2B2723'],
    },
    anger: {
      base: '#E57F63',
      fills: ['#FAE5E0', '#F5CEC4', '#F0B5A5', '#EA9A84', '#E57F63'],
      onFills: ['#2B2723', '#2B2723', '#2B2723', '#2B2723', '#2B2723'],
    },
    anxiety: {
      base: '#A992D8',
      fills: ['#EEE9F7', '#DED6F0', '#CDC0E8', '#BBA9E0', '#A992D8'],
      onFills: ['#2B2723', '#2B2723', '#2B2723', '#2B2723', '#2B2723'],
    },
    indifference: {
      base: '#A3ADA0',
      fills: ['#EDEFEC', '#DCE0DB', '#CACFC8', '#B6BEB4', '#A3ADA0'],
      onFills: ['#2B2723', '#2B2723', '#2B2723', '#2B2723', '#2B2723'],
    },
  },
};

export const DARK_PALETTE: Palette = {
  background: '#1B1917',
  surface: '#292522',
  surfaceMuted: '#35302C',
  border: '#3E3833',
  inputBorder: '#8E8376',
  text: '#F6F1EA',
  textSecondary: '#BFB3A5',
  primary: '#A3C4A0',
  onPrimary: '#17231A',
  primaryContainer: '#2C3A2E',
  help: '#EBAE96',
  helpContainer: '#43291F',
  warning: '#EBCB7E',
  warningContainer: '#3E3317',
  error: '#F09A9A',
  scrim: '#000000B3',
  onHelp: '#2A140B',
  errorContainer: '#432424',
  onError: '#2B1010',
  segmentSelected: '#4A443E',
  emotions: {
    joy: {
      base: '#F0B93B',
      fills: ['#4D4027', '#6D572B', '#90722F', '#C89B36', '#F0B93B'],
      onFills: ['#FFFFFF', '#FFFFFF', '#FFFFFF', '#14110F', '#14110F'],
    },
    sadness: {
      base: '#6FA3D6',
      fills: ['#363C42', '#41505F', '#4D6780', '#618AB2', '#6FA3D6'],
      onFills: ['#FFFFFF', '#FFFFFF', '#FFFFFF', '#14110F', '#14110F'],
    },
    anger: {
      base: '#E57F63',
      fills: ['#4B352E', '#694438', '#8B5444', '#BF6D56', '#E57F63'],
      onFills: ['#FFFFFF', '#FFFFFF', '#FFFFFF', '#14110F', '#14110F'],
    },
    anxiety: {
      base: '#A992D8',
      fills: ['#403943', '#554A60', '#6C5E81', '#8F7CB4', '#A992D8'],
      onFills: ['#FFFFFF', '#FFFFFF', '#FFFFFF', '#14110F', '#14110F'],
    },
    indifference: {
      base: '#A3ADA0',
      fills: ['#3F3D39', '#52534D', '#686C64', '#8B9287', '#A3ADA0'],
      onFills: ['#FFFFFF', '#FFFFFF', '#FFFFFF', '#14110F', '#14110F'],
    },
  },
};

/** Colours that are the same in both palettes. */
export const FIXED_COLORS = {
  ink: '#2B2723',
  white: '#FFFFFF',
  shadow: '#00000033',
  transparent: 'transparent',
} as const;
