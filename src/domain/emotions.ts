import type { Emotion } from '@/types/api';

/** In display order. */
export const EMOTIONS = [
  'joy',
  'sadness',
  'anger',
  'anxiety',
  'indifference',
] as const satisfies readonly Emotion[];

export const INTENSITIES = [1, 2, 3, 4, 5] as const;

export type Intensity = (typeof INTENSITIES)[number];

export function isEmotion(value: unknown): value is Emotion {
  return EMOTIONS.some((emotion) => emotion === value);
}

export function isIntensity(value: unknown): value is Intensity {
  return INTENSITIES.some((intensity) => intensity === value);
}
