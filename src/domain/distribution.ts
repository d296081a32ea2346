import type { Emotion } from '@/types/api';

import { EMOTIONS } from './emotions';

export interface EmotionShare {
  emotion: Emotion;
  count: number;
  /** Rounded half up on its own, so the shares may total 99 or 101. */
  percentage: number;
}

/** One share for each emotion, in display order, including those with a count of zero. */
export function computeDistribution(checkIns: readonly { emotion: Emotion }[]): EmotionShare[] {
  return EMOTIONS.map((emotion) => {
    const count = checkIns.filter((checkIn) => checkIn.emotion === emotion).length;
    const percentage = count === 0 ? 0 : Math.round((count * 100) / checkIns.length);
    return { emotion, count, percentage };
  });
}
