import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

const INTENSITY_KEYS = ['veryMild', 'mild', 'moderate', 'strong', 'veryStrong'] as const;

/** Translates an intensity from 1 to 5 into a word. */
export function useIntensityName(): (intensity: number) => string {
  const { t } = useTranslation();
  return useCallback(
    (intensity) => {
      const key = INTENSITY_KEYS[intensity - 1];
      if (!key) throw new RangeError(`intensity must be 1 to 5, got ${intensity}`);
      return t(`emotions.intensities.${key}`);
    },
    [t],
  );
}
