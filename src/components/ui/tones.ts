/** The colour pairs that badges and notices share. */
import type { ColorName } from '@/constants/colors';

export const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  primary: { background: 'primaryContainer', foreground: 'primary' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
